// Each function changes an attendance document and its event's count in one batch with a precondition,
// so call it inside retryOnConflict with fresh snapshots.
import { FieldValue, getFirestore } from "firebase-admin/firestore";

/** Moves `updatedAt` too, so that the count reaches the clients' incremental sync. */
function addCountChange(batch, eventSnapshot, countDelta) {
  batch.update(eventSnapshot.ref, {
    attendeeCount: FieldValue.increment(countDelta),
    updatedAt: FieldValue.serverTimestamp(),
  });
}

export async function createAttendance({
  user,
  eventSnapshot,
  attendanceSnapshot,
  isListed,
}) {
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

export async function deleteAttendance({ eventSnapshot, attendanceSnapshot }) {
  const batch = getFirestore().batch();
  batch.delete(attendanceSnapshot.ref, { exists: true });
  if (eventSnapshot.exists && !eventSnapshot.get("deletedAt")) {
    addCountChange(batch, eventSnapshot, -1);
  }
  await batch.commit();
}
