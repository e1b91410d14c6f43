// Applies the mutation outbox to the server's data, so that a change shows before it is confirmed.

function getPendingItems(items, type) {
  return items.filter((item) => item.type === type && item.status !== "failed");
}

function getPendingPayloads(items, type) {
  return getPendingItems(items, type).map((item) => item.payload);
}

/** Returns `profile` itself when no edit is pending. */
export function applyProfileEdits(profile, items) {
  const edits = getPendingPayloads(items, "updateProfile");
  return edits.length === 0 ? profile : Object.assign({}, profile, ...edits);
}

/** Returns the latest pending setAttendance item for `eventId`, or undefined. */
export function findPendingAttendance(items, eventId) {
  return getPendingItems(items, "setAttendance").findLast(
    (item) => item.payload.eventId === eventId,
  );
}

/**
 * Returns the count of `event` without the user. The event and the user's attendance arrive in separate
 * snapshots, so until both show the pending change, the count comes from the item's `baseline`.
 */
export function countOtherAttendees(
  event,
  { hasServerAttendance, pendingItem },
) {
  const baseline = pendingItem?.baseline;
  if (
    baseline &&
    (pendingItem.payload.isAttending !== hasServerAttendance ||
      baseline.eventUpdatedAt === event.updatedAt)
  ) {
    return baseline.otherAttendeeCount;
  }
  return Math.max(event.attendeeCount - Number(hasServerAttendance), 0);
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
