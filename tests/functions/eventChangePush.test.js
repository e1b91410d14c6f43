import { deleteContent } from "../../functions/content/deleteContent";
import { setEventStatus } from "../../functions/content/setEventStatus";
import { setAttendance } from "../../functions/events/setAttendance";
import { sendEventChangePush } from "../../functions/notifications/sendEventChangePush";
import { callHandler } from "../support/callHandler";
import { updateDocument, writeDocument } from "../support/database";
import {
  createPushRecipient,
  readPushes,
  waitForPushes,
} from "../support/pushInbox";
import {
  createTestEvent,
  createTestUser,
  createTestVenue,
} from "../support/testData";
import { captureTriggerEvent } from "../support/triggerEvents";

let editor;
let attendee;
let event;

beforeEach(async () => {
  [editor, attendee, event] = await Promise.all([
    createTestUser({ role: "editor" }),
    createPushRecipient(),
    // Friday, 23:00 to 03:00 in resort time.
    createTestEvent({
      title: "Foam Party",
      startsAt: Date.parse("2077-07-09T20:00Z"),
    }),
  ]);
  await callHandler(setAttendance, attendee, {
    eventId: event.id,
    isAttending: true,
  });
});

function cancelEvent() {
  return callHandler(setEventStatus, editor, {
    eventId: event.id,
    status: "cancelled",
    cancellationReason: "High winds",
  });
}

test("tells attendees, and nobody else, of a cancellation and its reason", async () => {
  const otherUser = await createPushRecipient();

  await cancelEvent();

  const [visiblePush, dataOnlyPush] = await waitForPushes(
    attendee.pushToken,
    2,
  );
  expect(visiblePush).toMatchObject({
    title: "Cancelled: Foam Party",
    message: "Fri 9 Jul, 23:00–03:00 · High winds",
    data: { body: { type: "event-change", eventId: event.id } },
  });
  expect(dataOnlyPush.data.body).toMatchObject({
    type: "reminder-update",
    eventId: event.id,
    reminder: null,
  });
  expect(await readPushes(otherUser.pushToken)).toEqual([]);
});

test("announces a deletion as a cancellation", async () => {
  await callHandler(deleteContent, editor, {
    collectionName: "events",
    id: event.id,
  });

  const [visiblePush] = await waitForPushes(attendee.pushToken, 2);
  expect(visiblePush).toMatchObject({
    title: "Cancelled: Foam Party",
    data: { body: { type: "event-deletion" } },
  });
});

test("sends a reminder for 20:00 when the event moves to 21:00", async () => {
  await updateDocument(`events/${event.id}`, {
    startsAt: Date.parse("2077-07-09T18:00Z"),
  });

  const [visiblePush, dataOnlyPush] = await waitForPushes(
    attendee.pushToken,
    2,
  );
  expect(visiblePush.title).toBe("New time: Foam Party");
  expect(dataOnlyPush.data.body.reminder).toEqual({
    eventId: event.id,
    remindAt: Date.parse("2077-07-09T17:00Z"),
    title: "Foam Party",
    body: "Starts at 21:00",
  });
});

test("names the new venue", async () => {
  const venue = await createTestVenue({ name: "Blue Bar" });

  await updateDocument(`events/${event.id}`, { venueId: venue.id });

  const [visiblePush] = await waitForPushes(attendee.pushToken, 2);
  expect(visiblePush).toMatchObject({
    title: "New venue: Foam Party",
    message: "Fri 9 Jul, 23:00–03:00 · Blue Bar",
  });
});

test("sends nothing more when the trigger repeats", async () => {
  const triggerEvent = await captureTriggerEvent(
    `events/${event.id}`,
    cancelEvent,
  );
  await waitForPushes(attendee.pushToken, 2);

  await sendEventChangePush.run(triggerEvent);

  expect(await readPushes(attendee.pushToken)).toHaveLength(2);
});

test("sends nothing for a cancellation that was undone before its trigger ran", async () => {
  // A copy outside `events` provides the stale snapshots, while the event itself stays scheduled.
  const copyPath = `eventSnapshots/${event.id}`;
  await writeDocument(copyPath, event);
  const triggerEvent = await captureTriggerEvent(copyPath, () =>
    updateDocument(copyPath, { status: "cancelled" }),
  );

  await sendEventChangePush.run(triggerEvent);

  expect(await readPushes(attendee.pushToken)).toEqual([]);
});
