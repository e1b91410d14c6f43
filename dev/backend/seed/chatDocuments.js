import { buildMemberProfile } from "../../../functions/chat/chatDocuments.js";
import {
  buildDirectConversationId,
  ROOM_CONVERSATION_ID,
} from "../../../functions/domain/conversationId.js";
import { MINUTE_MS } from "../../../functions/domain/durations.js";
import { DIRECT_CONVERSATIONS, ROOM_MESSAGES } from "./content/messages.js";
import { buildSeedId } from "./seededRandom.js";

function findUser(users, displayName) {
  return users.find(({ profile }) => profile.displayName === displayName);
}

function buildMessageDocuments(conversationId, messages, { users, nowMs }) {
  return messages.map(({ senderDisplayName, ageMinutes, body }) => {
    const sender = findUser(users, senderDisplayName);
    const clientId = buildSeedId("messages", body);
    return {
      path: `conversations/${conversationId}/messages/${clientId}`,
      fields: {
        conversationId,
        clientId,
        senderId: sender.userId,
        senderDisplayName,
        senderRole: sender.profile.role,
        body,
        hidden: false,
        createdAt: nowMs - ageMinutes * MINUTE_MS,
      },
    };
  });
}

function buildDirectConversationDocuments(
  { memberNames, unreadCount, messages },
  { users, nowMs },
) {
  const members = memberNames.map((displayName) =>
    findUser(users, displayName),
  );
  const memberIds = members.map(({ userId }) => userId).sort();
  const conversationId = buildDirectConversationId(...memberIds);
  const messageDocuments = buildMessageDocuments(conversationId, messages, {
    users,
    nowMs,
  });
  const lastMessage = messageDocuments.at(-1).fields;

  const fields = {
    type: "direct",
    memberIds,
    memberProfiles: {},
    unreadCountByUserId: {},
    sentCountByUserId: {},
    lastMessageAt: lastMessage.createdAt,
    lastMessageId: lastMessage.clientId,
    lastMessageSenderId: lastMessage.senderId,
    lastMessagePreview: lastMessage.body,
  };
  for (const { userId, profile } of members) {
    fields.memberProfiles[userId] = buildMemberProfile(profile);
    fields.unreadCountByUserId[userId] =
      userId === lastMessage.senderId ? 0 : unreadCount;
    fields.sentCountByUserId[userId] = messages.filter(
      ({ senderDisplayName }) => senderDisplayName === profile.displayName,
    ).length;
  }
  return [
    { path: `conversations/${conversationId}`, fields },
    ...messageDocuments,
  ];
}

export function buildChatDocuments({ users, nowMs }) {
  return [
    ...buildMessageDocuments(ROOM_CONVERSATION_ID, ROOM_MESSAGES, {
      users,
      nowMs,
    }),
    ...DIRECT_CONVERSATIONS.flatMap((conversation) =>
      buildDirectConversationDocuments(conversation, { users, nowMs }),
    ),
  ];
}
