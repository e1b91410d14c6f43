import { randomUUID } from "node:crypto";
import { addCalendarDays } from "../../functions/domain/calendarDate";
import {
  getResortDate,
  getResortEpochMs,
} from "../../functions/domain/resortTime";
import { callFunction } from "../../lib/api/callFunction";
import { selectPickerValue } from "../support/dateTimePicker";
import {
  openTab,
  selectFilterChip,
  waitForButtonLabels,
} from "../support/guideScreens";
import { renderApp } from "../support/renderApp";
import { createTestClient } from "../support/testClient";
import { createTestUser } from "../support/testData";
import { pressButton } from "../support/userActions";

function saveEvent(firebase, title, calendarDate) {
  return callFunction(firebase, "saveContent", {
    collectionName: "events",
    id: randomUUID(),
    fields: {
      title,
      startsAt: getResortEpochMs(calendarDate, "20:00"),
      endsAt: getResortEpochMs(calendarDate, "23:00"),
    },
  });
}

test("a stay of days 1 to 5 lists only the day-1 event, and the upcoming scope lists both", async () => {
  const firstDate = addCalendarDays(getResortDate(Date.now()), 1);
  const { firebase } = await createTestClient(
    await createTestUser({ role: "editor" }),
  );
  await saveEvent(firebase, "Day 1 Party", firstDate);
  await saveEvent(firebase, "Day 10 Party", addCalendarDays(firstDate, 9));
  await renderApp({ needsOnboarding: true });

  await pressButton("Get started");
  await selectPickerValue("Arrive", firstDate);
  await selectPickerValue("Leave", addCalendarDays(firstDate, 4));
  await pressButton("Show me what's on");
  await openTab("events");

  await waitForButtonLabels("event-list", ["Day 1 Party"]);

  await selectFilterChip("All upcoming");

  await waitForButtonLabels("event-list", ["Day 1 Party", "Day 10 Party"]);
});
