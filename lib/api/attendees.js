import { callFunction } from "./callFunction";

/** Resolves to `{ attendees, nextCursor }`. `cursor` is null for the first page. */
export function listAttendees(firebase, { eventId, cursor }) {
  return callFunction(firebase, "listAttendees", { eventId, cursor });
}
