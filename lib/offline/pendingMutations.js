// Applies the mutation outbox to the server's data, so that a change shows before it is confirmed.

function getPendingPayloads(items, type) {
  return items
    .filter((item) => item.type === type && item.status !== "failed")
    .map((item) => item.payload);
}

/** Returns `profile` itself when no edit is pending. */
export function applyProfileEdits(profile, items) {
  const edits = getPendingPayloads(items, "updateProfile");
  return edits.length === 0 ? profile : Object.assign({}, profile, ...edits);
}

/** Returns the arguments of the latest pending setAttendance for `eventId`, or undefined. */
export function findPendingAttendance(items, eventId) {
  return getPendingPayloads(items, "setAttendance").findLast(
    (payload) => payload.eventId === eventId,
  );
}

export function getAttendedEventIds(attendanceDocuments, items) {
  const eventIds = new Set(
    attendanceDocuments.map((attendance) => attendance.eventId),
  );
  for (const { eventId, isAttending } of getPendingPayloads(
    items,
    "setAttendance",
  )) {
    if (isAttending) {
      eventIds.add(eventId);
    } else {
      eventIds.delete(eventId);
    }
  }
  return [...eventIds].sort();
}

/** Returns `[{ blockedId, blockedName }]`, ordered by name. */
export function applyBlockChanges(blockDocuments, items) {
  const namesByUserId = new Map(
    blockDocuments.map((block) => [block.blockedId, block.blockedName]),
  );
  for (const { type, payload } of items.filter(
    (item) => item.status !== "failed",
  )) {
    if (type === "createBlock") {
      namesByUserId.set(payload.blockedId, payload.blockedName);
    } else if (type === "deleteBlock") {
      namesByUserId.delete(payload.blockedId);
    }
  }
  return [...namesByUserId]
    .map(([blockedId, blockedName]) => ({ blockedId, blockedName }))
    .sort((first, second) =>
      first.blockedName.localeCompare(second.blockedName),
    );
}
