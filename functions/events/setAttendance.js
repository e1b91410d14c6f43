import { FieldValue, getFirestore } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { requireSignedInUser } from "../common/callers.js";
import { retryOnConflict } from "../common/conflicts.js";
import { convertSnapshot } from "../common/documents.js";
import { createPermissionError } from "../common/errors.js";
import { parseArguments } from "../common/parseArguments.js";
import { idSchema } from "../domain/fieldSchemas.js";

const argumentsSchema = v.object({
  eventId: idSchema,
  isAttending: v.boolean(),
  isListed: v.nullish(v.boolean(), true),
});

function assertEventAcceptsAttendees(eventId, event) {
  if (!event || event.deletedAt) {
    throw createPermissionError(
      "event-not-found",
      `eventId ${eventId} does not exist`,
    );
  }
  if (event.status === "cancelled") {
    throw createPermissionError(
      "event-cancelled",
      `eventId ${eventId} is cancelled`,
    );
  }
}

/** Moves `updatedAt` too, so that the count reaches the clients' incremental sync. */
function addCountChange(batch, eventSnapshot, countDelta) {
  batch.update(eventSnapshot.ref, {
    attendeeCount: FieldValue.increment(countDelta),
    updatedAt: FieldValue.serverTimestamp(),
  });
}

async function createAttendance({
  user,
  eventSnapshot,
  attendanceSnapshot,
  isListed,
}) {
  assertEventAcceptsAttendees(eventSnapshot.id, convertSnapshot(eventSnapshot));
  const batch = getFirestore().batch();
  batch.create(attendanceSnapshot.ref, {
    userId: user.id,
    eventId: eventSnapshot.id,
    createdAt: FieldValue.serverTimestamp(),
    allowContact: user.allowContact,
    isListed,
  });
  addCountChange(batch, eventSnapshot, 1);
  await batch.commit();
}

async function deleteAttendance({ eventSnapshot, attendanceSnapshot }) {
  const batch = getFirestore().batch();
  batch.delete(attendanceSnapshot.ref, { exists: true });
  if (eventSnapshot.exists && !eventSnapshot.get("deletedAt")) {
    addCountChange(batch, eventSnapshot, -1);
  }
  await batch.commit();
}

/** Sets the caller's attendance. Leaving a cancelled event is allowed; joining one is not. */
export const setAttendance = onCall(async (request) => {
  const { eventId, isAttending, isListed } = parseArguments(
    argumentsSchema,
    request.data,
  );
  const user = await requireSignedInUser(request);
  const firestore = getFirestore();

  await retryOnConflict(async () => {
    const [eventSnapshot, attendanceSnapshot] = await firestore.getAll(
      firestore.collection("events").doc(eventId),
      firestore.collection("attendance").doc(`${eventId}_${user.id}`),
    );
    if (isAttending && attendanceSnapshot.exists) {
      await attendanceSnapshot.ref.update({ isListed });
    } else if (isAttending) {
      await createAttendance({
        user,
        eventSnapshot,
        attendanceSnapshot,
        isListed,
      });
    } else if (attendanceSnapshot.exists) {
      await deleteAttendance({ eventSnapshot, attendanceSnapshot });
    }
  });
});
