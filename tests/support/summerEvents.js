/** Parses "MM-DDTHH:mm" in 2027 at the resort's summer offset. */
export function parseSummerTime(dateTime) {
  return Date.parse(`2027-${dateTime}+03:00`);
}

/** Returns the fields of a scheduled event. `start` and `end` are arguments of parseSummerTime. */
export function buildSummerEvent(title, start, end, overrides) {
  return {
    id: title.toLowerCase().replaceAll(" ", "-"),
    title,
    startsAt: parseSummerTime(start),
    endsAt: parseSummerTime(end),
    status: "scheduled",
    ...overrides,
  };
}
