// One valid call of every callable. `access` is the least that it requires: "guest", "user" or "editor".
// `optionalPaths` lists the arguments that may be missing or null.
import { randomUUID } from "node:crypto";

export const CALLER_ID = "caller";

const EMAIL = "ana@example.com";
const URL_TEXT = "https://example.com/file";
const STARTS_AT = Date.UTC(2099, 6, 9, 20);
const UPLOAD_KEY = `uploads/${CALLER_ID}/upload-1.jpg`;

function defineCase(access, name, data, optionalPaths = []) {
  return { access, name, data, optionalPaths };
}

function listFieldPaths(fields) {
  return Object.keys(fields).map((fieldName) => `fields.${fieldName}`);
}

function defineContentCase(
  collectionName,
  requiredFields,
  optionalFields = {},
) {
  const data = {
    collectionName,
    id: "content-1",
    fields: { ...requiredFields, ...optionalFields },
  };
  return defineCase(
    "editor",
    "saveContent",
    data,
    listFieldPaths(optionalFields),
  );
}

const EVENT_TIMES = { startsAt: STARTS_AT, endsAt: STARTS_AT + 3_600_000 };
const EVENT_DETAILS = {
  venueId: "venue-1",
  description: "Text",
  imageUrl: URL_TEXT,
  priceText: "€10",
  bookingUrl: URL_TEXT,
};
const SERIES_SCHEDULE = {
  firstDate: "2099-07-01",
  lastDate: "2099-07-14",
  isoWeekdays: [5],
  startTime: "23:00",
  endTime: "04:00",
};

const GUEST_CASES = [
  ["requestSignInCode", { email: EMAIL }],
  [
    "verifySignInCode",
    { email: EMAIL, code: "123456", clientId: randomUUID() },
    ["clientId"],
  ],
  ["verifySignInCode", { email: EMAIL, linkToken: "a".repeat(64) }],
  ["deletePushToken", { pushToken: "token" }],
];

const USER_CASES = [
  [
    "createUserProfile",
    {
      displayName: "Ana",
      hasAcceptedTerms: true,
      stayStart: "2027-07-09",
      stayEnd: "2027-07-16",
    },
  ],
  [
    "deleteUserAccount",
    { shouldDeleteMessages: false },
    ["shouldDeleteMessages"],
  ],
  [
    "setAttendance",
    { eventId: "event-1", isAttending: true, isListed: true },
    ["isListed"],
  ],
  ["listAttendees", { eventId: "event-1", cursor: "user-1" }, ["cursor"]],
  [
    "createChatMessage",
    { conversationId: "resort", clientId: "message-1", body: "Hello" },
  ],
  [
    "markConversationRead",
    { conversationId: `${CALLER_ID}_user-1`, lastReadMessageAt: STARTS_AT },
  ],
  [
    "reportMessage",
    { conversationId: "resort", messageId: "message-1", reason: "spam" },
  ],
  ["reportPhoto", { photoId: "photo-1", reason: "spam" }],
  ["reportUser", { userId: "user-1", reason: "spam" }],
  ["savePushToken", { pushToken: "token", pushPlatform: "ios" }],
  ["createUploadUrl", { key: UPLOAD_KEY, byteCount: 1000 }],
  ["deleteUpload", { key: UPLOAD_KEY }],
  ["submitPhoto", { clientId: "upload-1", caption: "Sunset" }, ["caption"]],
  ["deletePhoto", { photoId: "photo-1" }],
  ["saveAvatar", { clientId: "upload-1" }],
  ["deleteAvatar", {}],
];

const EDITOR_CASES = [
  [
    "deleteContent",
    { collectionName: "events", id: "event-1", includesFollowing: false },
    ["includesFollowing"],
  ],
  ["reorderContent", { collectionName: "tracks", orderedIds: ["track-1"] }],
  [
    "saveEventSeries",
    {
      seriesId: randomUUID(),
      fields: { title: "Party", ...EVENT_DETAILS },
      schedule: SERIES_SCHEDULE,
    },
    listFieldPaths(EVENT_DETAILS),
  ],
  [
    "updateEventSeries",
    {
      eventId: "event-1",
      fields: { title: "Party", ...EVENT_TIMES, ...EVENT_DETAILS },
    },
    listFieldPaths(EVENT_DETAILS),
  ],
  [
    "setEventStatus",
    {
      eventId: "event-1",
      status: "cancelled",
      cancellationReason: "Wind",
      includesFollowing: false,
    },
    ["cancellationReason", "includesFollowing"],
  ],
  ["saveContentImage", { clientId: "upload-1" }],
  [
    "reviewPhotos",
    {
      photos: [{ photoId: "photo-1", objectKey: "media/photo.jpg" }],
      status: "approved",
    },
  ],
  ["unpublishPhoto", { photoId: "photo-1" }],
  ["getUserProfiles", { userIds: ["user-1"] }],
  ["resolveReports", { targetKey: "user_user-1", status: "dismissed" }],
  ["removeRoomMessage", { messageId: "message-1" }],
  ["resetUserProfile", { userId: "user-1", fieldName: "avatar" }],
  ["suspendUser", { userId: "user-1", duration: "day" }],
  ["liftSuspension", { suspensionId: "suspension-1" }],
  ["addBlockedTerms", { termsText: "scam" }],
  ["removeBlockedTerm", { term: "scam" }],
];

export const CALLABLE_CASES = [
  ...GUEST_CASES.map((row) => defineCase("guest", ...row)),
  ...USER_CASES.map((row) => defineCase("user", ...row)),
  ...EDITOR_CASES.map((row) => defineCase("editor", ...row)),
  defineContentCase(
    "events",
    { title: "Party", ...EVENT_TIMES },
    { ...EVENT_DETAILS, status: "scheduled" },
  ),
  defineContentCase(
    "venues",
    { name: "Blue Bar", category: "bar", lat: 39.386, lon: 20.113 },
    {
      description: "Text",
      phone: "112",
      hours: "Late",
      imageUrls: [URL_TEXT],
      featured: true,
    },
  ),
  defineContentCase(
    "tracks",
    { title: "Song", artist: "Band", audioUrl: URL_TEXT, durationSec: 180 },
    { artworkUrl: URL_TEXT, position: 1 },
  ),
  defineContentCase(
    "videos",
    { title: "Clip", videoUrl: URL_TEXT, thumbnailUrl: URL_TEXT },
    { position: 1 },
  ),
  defineContentCase(
    "usefulNumbers",
    { label: "Police", group: "emergency", phone: "100" },
    { note: "Text" },
  ),
  defineContentCase("announcements", {
    text: "High winds",
    expiresAt: STARTS_AT,
  }),
];
