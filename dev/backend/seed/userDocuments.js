import { addCalendarDays } from "../../../functions/domain/calendarDate.js";
import { DAY_MS } from "../../../functions/domain/durations.js";
import { getNightDate } from "../../../functions/domain/resortTime.js";
import { isEventInStay } from "../../../functions/domain/stay.js";
import {
  AVATAR_IMAGE_NAMES,
  HOLIDAYMAKER_NAMES,
  REPORTED_USER_NAME,
  SUSPENDED_USER_NAME,
} from "./content/community.js";
import {
  getAvatarPath,
  getSeedMediaUrl,
  getSeedObjectKey,
} from "./mediaPaths.js";
import { buildSeedId, createSeededRandom } from "./seededRandom.js";
import { TEST_LOGINS } from "./testLogins.js";

function buildAvatarFields(displayName, mediaBaseUrl) {
  const imageName = AVATAR_IMAGE_NAMES[displayName];
  if (!imageName) {
    return { avatarKey: null, avatarUrl: null };
  }
  const avatarPath = getAvatarPath(imageName);
  return {
    avatarKey: getSeedObjectKey(avatarPath),
    avatarUrl: getSeedMediaUrl(mediaBaseUrl, avatarPath),
  };
}

/** Returns `{ userId, email, profile }` for each seeded account. Every stay includes tonight. */
export function buildUsers({ mediaBaseUrl, nowMs }) {
  const otherAccounts = [
    ...HOLIDAYMAKER_NAMES,
    REPORTED_USER_NAME,
    SUSPENDED_USER_NAME,
  ].map((displayName, index) => ({
    userId: buildSeedId("users", displayName),
    email: `holidaymaker${index + 1}@example.com`,
    displayName,
    role: "holidaymaker",
  }));
  const nightDate = getNightDate(nowMs);
  const createdAt = nowMs - 5 * DAY_MS;

  return [...TEST_LOGINS, ...otherAccounts].map(
    ({ userId, email, displayName, role }, index) => ({
      userId,
      email,
      profile: {
        displayName,
        role,
        ...buildAvatarFields(displayName, mediaBaseUrl),
        stayStart: addCalendarDays(nightDate, -2 + (index % 3)),
        stayEnd: addCalendarDays(nightDate, 6 + (index % 8) * 2),
        allowContact: index % 5 !== 2,
        pushToken: null,
        pushPlatform: null,
        suspendedUntil:
          displayName === SUSPENDED_USER_NAME ? nowMs + 6 * DAY_MS : null,
        termsAcceptedAt: createdAt,
        createdAt,
      },
    }),
  );
}

/** Each user attends an event of their stay with the probability `attendanceRate` of its series. */
export function buildAttendanceDocuments({ users, events, nowMs }) {
  const random = createSeededRandom("attendance");
  return users.flatMap(({ userId, profile }) =>
    events
      .filter(
        (event) =>
          isEventInStay(event, profile) &&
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
