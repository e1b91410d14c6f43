import { getFirestore } from "firebase-admin/firestore";
import { createPermissionError } from "../common/errors.js";
import { isDirectConversationMember } from "../domain/chat.js";

export function getConversationReference(conversationId) {
  return getFirestore().collection("conversations").doc(conversationId);
}

export function getMessageCollection(conversationId) {
  return getConversationReference(conversationId).collection("messages");
}

/** Returns the fields of `user` that the other member of a conversation may read. */
export function buildMemberProfile({ displayName, avatarUrl = null, role }) {
  return { displayName, avatarUrl, role };
}

/** Decides from `conversationId` alone, so that a refusal does not show whether the conversation exists. */
export function assertDirectConversationMember(conversationId, userId) {
  if (!isDirectConversationMember(conversationId, userId)) {
    throw createPermissionError(
      "membership-required",
      `userId ${userId} is not a member of direct conversationId ${conversationId}`,
    );
  }
}
