import { addCalendarDays } from "../../../functions/domain/calendarDate.js";
import { DAY_MS } from "../../../functions/domain/durations.js";
import { getNightDate } from "../../../functions/domain/resortTime.js";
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
import { buildSeedId } from "./seededRandom.js";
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
