import { MINUTE_MS } from "../../functions/domain/durations";
import { sendDeferredReportPush } from "../../functions/notifications/sendDeferredReportPush";
import { updateDocument, writeDocument } from "../support/database";
import {
  createPushRecipient,
  readPushes,
  waitForPushes,
} from "../support/pushInbox";
import { advanceClock } from "../support/testClock";

let editor;
let firstPushMs;

beforeEach(async () => {
  editor = await createPushRecipient({ role: "editor" });
  await writeOpenReport("first", Date.now() - 1);
  await waitForPushes(editor.pushToken);
  firstPushMs = Date.now();
});

function writeOpenReport(reportId, createdAt) {
  return writeDocument(`reports/${reportId}`, { status: "open", createdAt });
}

function runSchedule({ elapsedMinutes }) {
  advanceClock(elapsedMinutes * MINUTE_MS);
  return sendDeferredReportPush.run({});
}

test.each([
  { elapsedMinutes: 10, expectedCount: 1 },
  { elapsedMinutes: 16, expectedCount: 2 },
])(
  "a second report inside the interval gives $expectedCount pushes after $elapsedMinutes minutes",
  async ({ elapsedMinutes, expectedCount }) => {
    await writeOpenReport("second", firstPushMs + MINUTE_MS);

    await runSchedule({ elapsedMinutes });

    expect(await readPushes(editor.pushToken)).toHaveLength(expectedCount);
  },
);

test("sends no second push for the same report", async () => {
  await runSchedule({ elapsedMinutes: 16 });

  expect(await readPushes(editor.pushToken)).toHaveLength(1);
});

test("sends no push for a report that was resolved inside the interval", async () => {
  await writeOpenReport("second", firstPushMs + MINUTE_MS);
  await updateDocument("reports/second", { status: "dismissed" });

  await runSchedule({ elapsedMinutes: 16 });

  expect(await readPushes(editor.pushToken)).toHaveLength(1);
});
