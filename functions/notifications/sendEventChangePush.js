import { getFirestore } from "firebase-admin/firestore";
import { onDocumentUpdated } from "firebase-functions/firestore";
import { getUserDocument } from "../common/callers.js";
import { convertSnapshot } from "../common/documents.js";
import { buildEventReminder } from "../domain/eventReminder.js";
import {
  ANDROID_CHANNEL_ID,
  NOTIFICATION_TYPE,
} from "../domain/notifications.js";
import { describeEventChange } from "./eventChanges.js";
import { deliverPushesOnce, isTriggerExpired } from "./pushDelivery.js";

async function getVenueName(venueId) {
  if (!venueId) {
    return null;
  }
  const venue = await getFirestore().collection("venues").doc(venueId).get();
  return venue.get("name");
}

async function listAttendingUsers(eventId) {
  const attendance = await getFirestore()
    .collection("attendance")
    .where("eventId", "==", eventId)
    .get();
  return Promise.all(
    attendance.docs.map((record) => getUserDocument(record.get("userId"))),
  );
}

export const sendEventChangePush = onDocumentUpdated(
  { document: "events/{eventId}", retry: true },
  async (triggerEvent) => {
    const nowMs = Date.now();
    const before = convertSnapshot(triggerEvent.data.before);
    const after = convertSnapshot(triggerEvent.data.after);
    if (
      !describeEventChange({ before, after, nowMs }) ||
      isTriggerExpired(triggerEvent)
    ) {
      return;
    }

    // Triggers can arrive out of order, so the pushes describe the current document instead of `after`.
    const event = convertSnapshot(
      await getFirestore().collection("events").doc(after.id).get(),
    );
    if (!event) {
      return;
    }
    const venueName = await getVenueName(event.venueId);
    const change = describeEventChange({
      before,
      after: event,
      venueName,
      nowMs,
    });
    if (!change) {
      return;
    }

    const eventId = event.id;
    const visiblePush = {
      alert: {
        ...change,
        channelId: ANDROID_CHANNEL_ID.events,
        collapseId: eventId,
      },
      data: {
        type: event.deletedAt
          ? NOTIFICATION_TYPE.eventDeletion
          : NOTIFICATION_TYPE.eventChange,
        eventId,
      },
    };
    // A visible push runs no code while the app is closed, so a second one updates the local reminder.
    const dataOnlyPush = {
      data: {
        type: NOTIFICATION_TYPE.reminderUpdate,
        eventId,
        updatedAt: event.updatedAt,
        reminder: buildEventReminder(event, venueName),
      },
    };
    const recipients = await listAttendingUsers(eventId);
    await deliverPushesOnce(
      `event_${eventId}_${triggerEvent.data.after.updateTime.valueOf()}`,
      recipients.flatMap((recipient) => [
        { ...visiblePush, recipient },
        { ...dataOnlyPush, recipient },
      ]),
    );
  },
);
