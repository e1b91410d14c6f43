export function isEventCancelled(event) {
  return event.status === "cancelled";
}

export function hasEventEnded(event, nowMs) {
  return event.endsAt <= nowMs;
}

export function isEventInProgress(event, nowMs) {
  return (
    !isEventCancelled(event) &&
    event.startsAt <= nowMs &&
    !hasEventEnded(event, nowMs)
  );
}

/** True if `event` is in progress or will take place. */
export function isEventAttendable(event, nowMs) {
  return !isEventCancelled(event) && !hasEventEnded(event, nowMs);
}

/** Returns "cancelled", "ended", "inProgress" or "upcoming". Unlike `nowMs`, it is a stable prop for a memoized row. */
export function getEventPhase(event, nowMs) {
  if (isEventCancelled(event)) {
    return "cancelled";
  }
  if (hasEventEnded(event, nowMs)) {
    return "ended";
  }
  return isEventInProgress(event, nowMs) ? "inProgress" : "upcoming";
}
