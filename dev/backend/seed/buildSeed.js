import { buildAttendanceDocuments } from "./attendanceDocuments.js";
import { buildChatDocuments } from "./chatDocuments.js";
import { buildEventSchedule } from "./eventSchedule.js";
import { buildGuideDocuments } from "./guideDocuments.js";
import { buildModerationDocuments } from "./moderationDocuments.js";
import { buildPhotoDocuments } from "./photoDocuments.js";
import { buildUsers } from "./userDocuments.js";

/** Returns the seed's `users`, and its `documents` as `{ path, fields }` with instants in epoch milliseconds. */
export function buildSeed({ mediaBaseUrl, nowMs }) {
  const users = buildUsers({ mediaBaseUrl, nowMs });
  const events = buildEventSchedule(nowMs);
  const attendanceDocuments = buildAttendanceDocuments({
    users,
    events,
    nowMs,
  });
  const documents = [
    ...buildGuideDocuments({
      events,
      attendanceDocuments,
      mediaBaseUrl,
      nowMs,
    }),
    ...users.map(({ userId, profile }) => ({
      path: `users/${userId}`,
      fields: profile,
    })),
    ...attendanceDocuments,
    ...buildChatDocuments({ users, nowMs }),
    ...buildPhotoDocuments({ nowMs }),
    ...buildModerationDocuments({ users, nowMs }),
  ];
  return { users, documents };
}
