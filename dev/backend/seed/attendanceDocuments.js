import { DAY_MS } from "../../../functions/domain/durations.js";
import {
  getStayInterval,
  isEventInInterval,
} from "../../../functions/domain/stay.js";
import { createSeededRandom } from "./seededRandom.js";

/** Each user attends an event of their stay with the probability `attendanceRate` of its series. */
export function buildAttendanceDocuments({ users, events, nowMs }) {
  const random = createSeededRandom("attendance");
  return users.flatMap(({ userId, profile }) =>
    events
      .filter(
        (event) =>
          isEventInInterval(event, getStayInterval(profile)) &&
          random.getNumber(0, 1) < event.attendanceRate,
      )
      .map((event) => ({
        path: `attendance/${event.id}_${userId}`,
        fields: {
          userId,
          eventId: event.id,
          allowContact: profile.allowContact,
          isListed: true,
          createdAt: Math.round(nowMs - random.getNumber(3, 4) * DAY_MS),
        },
      })),
  );
}
