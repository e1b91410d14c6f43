import { getFirestore } from "firebase-admin/firestore";
import { convertSnapshot } from "../common/documents.js";
import { getRateLimitReference } from "../common/rateLimits.js";
import {
  getOtherMemberId,
  isDirectConversationId,
} from "../domain/conversationId.js";
import { getBlockedTermsReference } from "../moderation/blockedTerms.js";
import {
  getConversationReference,
  getMessageCollection,
} from "./chatDocuments.js";

function listDirectMessageReferences(conversationId, senderId) {
  const firestore = getFirestore();
  const recipientId = getOtherMemberId(conversationId, senderId);
  return [
    firestore.collection("users").doc(recipientId),
    getConversationReference(conversationId),
    firestore.collection("blocks").doc(`${senderId}_${recipientId}`),
    firestore.collection("blocks").doc(`${recipientId}_${senderId}`),
  ];
}

function convertDirectMessageSnapshots([
  recipientSnapshot,
  conversationSnapshot,
  ...blockSnapshots
]) {
  return {
    recipient: convertSnapshot(recipientSnapshot),
    conversation: convertSnapshot(conversationSnapshot),
    isBlocked: blockSnapshots.some((snapshot) => snapshot.exists),
  };
}

/** Reads every document that a send depends on, in one request. */
export async function readSendContext({ conversationId, clientId, senderId }) {
  const firestore = getFirestore();
  const isDirect = isDirectConversationId(conversationId);
  const [
    senderSnapshot,
    messageSnapshot,
    rateLimitSnapshot,
    blockedTermsSnapshot,
    ...directSnapshots
  ] = await firestore.getAll(
    firestore.collection("users").doc(senderId),
    getMessageCollection(conversationId).doc(clientId),
    getRateLimitReference(`messages_${senderId}`),
    getBlockedTermsReference(),
    ...(isDirect ? listDirectMessageReferences(conversationId, senderId) : []),
  );
  return {
    isDirect,
    sender: convertSnapshot(senderSnapshot),
    messageSnapshot,
    rateLimitSnapshot,
    blockedTermsSnapshot,
    ...(isDirect ? convertDirectMessageSnapshots(directSnapshots) : {}),
  };
}
