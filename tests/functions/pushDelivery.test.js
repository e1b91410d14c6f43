import { randomUUID } from "node:crypto";
import {
  deliverPushesOnce,
  isTriggerExpired,
} from "../../functions/notifications/pushDelivery";
import { sendNewReportPush } from "../../functions/notifications/sendNewReportPush";
import { readDocument, writeDocument } from "../support/database";
import {
  createReportableMessage,
  reportMessageByNewUsers,
} from "../support/moderationData";
import {
  createPushRecipient,
  readPushes,
  waitForPushes,
} from "../support/pushInbox";
import { createTestUser } from "../support/testData";
import { overrideSetting } from "../support/testSettings";
import { captureTriggerEvent } from "../support/triggerEvents";

describe("deliverPushesOnce", () => {
  test("sends once for five parallel deliveries with one key", async () => {
    const recipient = await createPushRecipient();

    await Promise.all(
      Array.from({ length: 5 }, () =>
        deliverPushesOnce("key", [{ recipient, data: {} }]),
      ),
    );

    expect(await readPushes(recipient.pushToken)).toHaveLength(1);
  });

  test("sends on a retry after the relay refused the first attempt", async () => {
    const recipient = await createPushRecipient();
    const restoreSetting = overrideSetting("PUSH_RELAY_TOKEN", "incorrect");
    await expect(
      deliverPushesOnce("key", [{ recipient, data: {} }]),
    ).rejects.toThrow("HTTP status 401");
    restoreSetting();

    await deliverPushesOnce("key", [{ recipient, data: {} }]);

    expect(await readPushes(recipient.pushToken)).toHaveLength(1);
  });

  test("removes a token that the relay reports as unregistered", async () => {
    const recipient = await createPushRecipient({
      pushToken: "unregistered-1",
    });

    await deliverPushesOnce("key", [{ recipient, data: {} }]);

    expect((await readDocument(`users/${recipient.id}`)).pushToken).toBeNull();
  });
});

describe("sendNewReportPush", () => {
  /** The snapshots come from a collection without triggers, so that only this call handles them. */
  async function runReportTrigger() {
    const path = `reportSnapshots/${randomUUID()}`;
    await sendNewReportPush.run(
      await captureTriggerEvent(path, () =>
        writeDocument(path, { status: "open" }),
      ),
    );
  }

  test("notifies editors, and no holidaymaker, of a new report", async () => {
    const editor = await createPushRecipient({ role: "editor" });
    const holidaymaker = await createPushRecipient();

    await reportMessageByNewUsers(
      await createReportableMessage(await createTestUser()),
      ["spam"],
    );

    expect(await waitForPushes(editor.pushToken)).toMatchObject([
      { title: "New report", data: { body: { type: "new-report" } } },
    ]);
    expect(await readPushes(holidaymaker.pushToken)).toEqual([]);
  });

  test("sends no second push for 15 minutes", async () => {
    const startMs = Date.now();
    const editor = await createPushRecipient({ role: "editor" });
    await runReportTrigger();
    await waitForPushes(editor.pushToken);

    await runReportTrigger();

    expect(await readPushes(editor.pushToken)).toHaveLength(1);
    const { expiresAt } = await readDocument(
      `pushDeliveries/reports_${editor.id}`,
    );
    expect(expiresAt).toBeGreaterThanOrEqual(startMs + 900_000);
    expect(expiresAt).toBeLessThanOrEqual(Date.now() + 900_000);
  });

  test("sends again once that interval has ended", async () => {
    const editor = await createPushRecipient({ role: "editor" });
    await writeDocument(`pushDeliveries/reports_${editor.id}`, {
      expiresAt: Date.now() - 1,
    });

    await runReportTrigger();

    expect((await waitForPushes(editor.pushToken))[0].title).toBe("New report");
  });
});

test.each([
  { ageMinutes: 59, expected: false },
  { ageMinutes: 61, expected: true },
])(
  "isTriggerExpired is $expected after $ageMinutes minutes",
  ({ ageMinutes, expected }) => {
    const time = new Date(Date.now() - ageMinutes * 60_000).toISOString();

    expect(isTriggerExpired({ time })).toBe(expected);
  },
);
