import { getFirestore } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { requireSignedInUser } from "../common/callers.js";
import { retryOnConflict } from "../common/conflicts.js";
import { convertSnapshot } from "../common/documents.js";
import { createPermissionError } from "../common/errors.js";
import { parseArguments } from "../common/parseArguments.js";
import { idSchema } from "../domain/fieldSchemas.js";
import { createAttendance, deleteAttendance } from "./attendance.js";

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
      assertEventAcceptsAttendees(eventId, convertSnapshot(eventSnapshot));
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
