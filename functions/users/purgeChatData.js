import { FieldValue, getFirestore } from "firebase-admin/firestore";
import { retryOnConflict } from "../common/conflicts.js";
import { getOtherMemberId } from "../domain/conversationId.js";
import { deleteDocuments, updateDocuments } from "./bulkWrites.js";

/** Deletes the messages of `userId`, or removes the sender's name from them. Returns the number changed. */
export async function purgeMessages(userId, { shouldDeleteMessages }) {
  const { docs: messages } = await getFirestore()
    .collectionGroup("messages")
    .where("senderId", "==", userId)
    .select("senderDisplayName")
    .get();
  if (shouldDeleteMessages) {
    return deleteDocuments(messages);
  }
  const namedMessages = messages.filter(
    (message) => message.get("senderDisplayName") !== null,
  );
  return updateDocuments(namedMessages, { senderDisplayName: null });
}

/** Returns only the fields that still need a change, so that a finished purge finds nothing. */
function buildConversationUpdate(
  conversation,
  userId,
  { shouldDeleteMessages },
) {
  const { memberProfiles, lastMessageSenderId, lastMessagePreview } =
    conversation.data();
  const unreadCountPath = `unreadCountByUserId.${getOtherMemberId(conversation.id, userId)}`;
  const fields = {};
  if (memberProfiles[userId]) {
    fields[`memberProfiles.${userId}`] = FieldValue.delete();
  }
  if (
    shouldDeleteMessages &&
    lastMessageSenderId === userId &&
    lastMessagePreview
  ) {
    fields.lastMessagePreview = "";
  }
  if (shouldDeleteMessages && conversation.get(unreadCountPath) > 0) {
    fields[unreadCountPath] = 0;
  }
  return fields;
}

/** Removes the data copied from `userId` into direct conversations. Returns the number changed. */
export function purgeConversations(userId, options) {
  return retryOnConflict(async () => {
    const { docs: conversations } = await getFirestore()
      .collection("conversations")
      .where("memberIds", "array-contains", userId)
      .get();
    let changeCount = 0;
    for (const conversation of conversations) {
      const fields = buildConversationUpdate(conversation, userId, options);
      if (Object.keys(fields).length > 0) {
        await conversation.ref.update(fields, {
          lastUpdateTime: conversation.updateTime,
        });
        changeCount += 1;
      }
    }
    return changeCount;
  });
}
