import { onDocumentWritten } from "firebase-functions/firestore";
import { getUserDocument } from "../common/callers.js";
import { convertSnapshot } from "../common/documents.js";
import { getOtherMemberId } from "../domain/conversationId.js";
import {
  ANDROID_CHANNEL_ID,
  NOTIFICATION_TYPE,
} from "../domain/notifications.js";
import { deliverPushesOnce, isTriggerExpired } from "./pushDelivery.js";

/** Observes conversations instead of messages: the room has no such document, so it runs no function. */
export const sendDirectMessagePush = onDocumentWritten(
  { document: "conversations/{conversationId}", retry: true },
  async (triggerEvent) => {
    const { before, after } = triggerEvent.data;
    const conversation = convertSnapshot(after);
    const messageId = conversation?.lastMessageId;
    if (
      !messageId ||
      messageId === before.get("lastMessageId") ||
      isTriggerExpired(triggerEvent)
    ) {
      return;
    }
    const senderId = conversation.lastMessageSenderId;
    const senderDisplayName =
      conversation.memberProfiles[senderId]?.displayName;
    if (!senderDisplayName) {
      return;
    }

    await deliverPushesOnce(`message_${conversation.id}_${messageId}`, [
      {
        recipient: await getUserDocument(
          getOtherMemberId(conversation.id, senderId),
        ),
        // The text is omitted: a push passes through third parties and appears on the lock screen.
        alert: {
          title: senderDisplayName,
          body: "Sent you a message",
          channelId: ANDROID_CHANNEL_ID.messages,
          collapseId: senderId,
        },
        data: {
          type: NOTIFICATION_TYPE.directMessage,
          conversationId: conversation.id,
        },
      },
    ]);
  },
);
