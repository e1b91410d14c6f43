import { Timestamp } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { requireSignedInUser } from "../common/callers.js";
import { retryOnConflict } from "../common/conflicts.js";
import { parseArguments } from "../common/parseArguments.js";
import {
  conversationIdSchema,
  getOtherMemberId,
} from "../domain/conversationId.js";
import { epochMsSchema } from "../domain/fieldSchemas.js";
import {
  assertDirectConversationMember,
  getConversationReference,
  getMessageCollection,
} from "./chatDocuments.js";

const argumentsSchema = v.object({
  conversationId: conversationIdSchema,
  lastReadMessageAt: epochMsSchema,
});

/** `lastMessageAt` cannot answer this, because the reader's own reply can arrive before their read mark. */
async function hasNewerReceivedMessage({
  conversationId,
  userId,
  lastReadMessageAt,
}) {
  const newerMessages = await getMessageCollection(conversationId)
    .where("senderId", "==", getOtherMemberId(conversationId, userId))
    // lastReadMessageAt is rounded down to a millisecond, and createdAt is not.
    .where("createdAt", ">=", Timestamp.fromMillis(lastReadMessageAt + 1))
    .limit(1)
    .get();
  return !newerMessages.empty;
}

/** Resets the caller's unread count, unless they received a message after `lastReadMessageAt`. */
export const markConversationRead = onCall(async (request) => {
  const { conversationId, lastReadMessageAt } = parseArguments(
    argumentsSchema,
    request.data,
  );
  const { id: userId } = await requireSignedInUser(request);
  assertDirectConversationMember(conversationId, userId);
  const unreadCountPath = `unreadCountByUserId.${userId}`;

  await retryOnConflict(async () => {
    const snapshot = await getConversationReference(conversationId).get();
    if (
      !snapshot.get(unreadCountPath) ||
      (await hasNewerReceivedMessage({
        conversationId,
        userId,
        lastReadMessageAt,
      }))
    ) {
      return;
    }
    await snapshot.ref.update(
      { [unreadCountPath]: 0 },
      { lastUpdateTime: snapshot.updateTime },
    );
  });
});
