import { BLOCKED_TERMS_PATH } from "../../../functions/domain/blockedTerms.js";
import { ROOM_CONVERSATION_ID } from "../../../functions/domain/conversationId.js";
import { DAY_MS, MINUTE_MS } from "../../../functions/domain/durations.js";
import {
  computeMailboxHash,
  getSuspensionReference,
} from "../../../functions/moderation/suspensions.js";
import { PHOTOS, REPORTED_USER_NAME } from "./content/community.js";
import { REPORTED_MESSAGE } from "./content/messages.js";
import { buildSeedId } from "./seededRandom.js";

function buildReportDocuments(nowMs) {
  const reportedUserId = buildSeedId("users", REPORTED_USER_NAME);
  const messageId = buildSeedId("messages", REPORTED_MESSAGE.body);
  const photo = PHOTOS.find(({ imageName }) => imageName === "foam-crimson");
  const photoId = buildSeedId("photos", photo.imageName);

  const messageTarget = {
    targetType: "message",
    targetKey: `${ROOM_CONVERSATION_ID}_${messageId}`,
    senderId: reportedUserId,
    conversationId: ROOM_CONVERSATION_ID,
    messageId,
    messageBody: REPORTED_MESSAGE.body,
  };
  const photoTarget = {
    targetType: "photo",
    targetKey: `photo_${photoId}`,
    senderId: buildSeedId("users", photo.ownerName),
    photoId,
  };
  const userTarget = {
    targetType: "user",
    targetKey: `user_${reportedUserId}`,
    senderId: reportedUserId,
  };

  return [
    { target: messageTarget, reporterName: "Marcus Webb", reason: "spam" },
    { target: messageTarget, reporterName: "Lotte de Vries", reason: "spam" },
    { target: photoTarget, reporterName: "Chloe B", reason: "shows-me" },
    { target: userTarget, reporterName: "Callum", reason: "spam" },
  ].map(({ target, reporterName, reason }, index) => {
    const reporterId = buildSeedId("users", reporterName);
    return {
      path: `reports/${target.targetKey}_${reporterId}`,
      fields: {
        ...target,
        reporterId,
        reason,
        status: "open",
        createdAt: nowMs - (20 + index * 35) * MINUTE_MS,
      },
    };
  });
}

export function buildModerationDocuments({ users, nowMs }) {
  const suspensionDocuments = users
    .filter(({ profile }) => profile.suspendedUntil)
    .map(({ userId, email, profile }) => ({
      path: getSuspensionReference(email).path,
      fields: {
        userId,
        displayName: profile.displayName,
        mailboxHash: computeMailboxHash(email),
        suspendedUntil: profile.suspendedUntil,
        createdAt: nowMs - DAY_MS,
      },
    }));
  return [
    ...buildReportDocuments(nowMs),
    ...suspensionDocuments,
    {
      path: BLOCKED_TERMS_PATH,
      fields: { terms: ["fake id", "laughing gas"] },
    },
  ];
}
