import { randomUUID } from "node:crypto";
import { getFirestore, Timestamp } from "firebase-admin/firestore";
import {
  getConversationReference,
  getMessageCollection,
} from "../../functions/chat/chatDocuments";
import { createChatMessage } from "../../functions/chat/createChatMessage";
import {
  buildDirectConversationId,
  getMemberIds,
} from "../../functions/domain/conversationId";
import { MINUTE_MS } from "../../functions/domain/durations";
import { callHandler } from "./callHandler";
import { readCollection, readDocument, writeDocument } from "./database";
import { createTestUser } from "./testData";

async function sendTestMessage(
  sender,
  conversationId,
  { body = "Hello", clientId = randomUUID() } = {},
) {
  await callHandler(createChatMessage, sender, {
    conversationId,
    clientId,
    body,
  });
  return readDocument(`conversations/${conversationId}/messages/${clientId}`);
}

/** Sends through the real handler and returns the stored message. */
export function sendRoomMessage(sender, fields) {
  return sendTestMessage(sender, "resort", fields);
}

/** Sends through the real handler and returns the stored message. */
export function sendDirectMessage(sender, recipient, fields) {
  return sendTestMessage(
    sender,
    buildDirectConversationId(sender.id, recipient.id),
    fields,
  );
}

/** Creates Ana and Ben, who both allow contact and have no conversation yet. */
export async function createTestUserPair() {
  const [ana, ben] = await Promise.all([
    createTestUser({ displayName: "Ana", allowContact: true }),
    createTestUser({ displayName: "Ben", allowContact: true }),
  ]);
  return {
    ana,
    ben,
    conversationId: buildDirectConversationId(ana.id, ben.id),
  };
}

/** Writes "Message N" from `firstNumber` on, 1 ms apart and in one commit, bypassing the rate limit. */
export async function createTestMessages(
  sender,
  {
    conversationId = "resort",
    messageCount,
    firstNumber = 1,
    firstCreatedAt = Date.now() - messageCount,
    ...overrides
  },
) {
  const batch = getFirestore().batch();
  for (let index = 0; index < messageCount; index += 1) {
    const clientId = randomUUID();
    batch.create(getMessageCollection(conversationId).doc(clientId), {
      conversationId,
      clientId,
      senderId: sender.id,
      senderDisplayName: sender.displayName,
      senderRole: sender.role,
      body: `Message ${firstNumber + index}`,
      createdAt: Timestamp.fromMillis(firstCreatedAt + index),
      hidden: false,
      ...overrides,
    });
  }
  await batch.commit();
}

/** Writes conversations of `user` with "Contact 1" onwards, of which the first is the most recent. */
export async function createTestConversations(user, { conversationCount }) {
  const batch = getFirestore().batch();
  for (let number = 1; number <= conversationCount; number += 1) {
    const contactId = `contact-${number}`;
    const conversationId = buildDirectConversationId(user.id, contactId);
    batch.create(getConversationReference(conversationId), {
      type: "direct",
      memberIds: getMemberIds(conversationId),
      memberProfiles: { [contactId]: { displayName: `Contact ${number}` } },
      lastMessageAt: Timestamp.fromMillis(Date.now() - number * MINUTE_MS),
      lastMessageSenderId: contactId,
      lastMessagePreview: "Hello",
      unreadCountByUserId: {},
    });
  }
  await batch.commit();
}

/** Returns the stored bodies of `conversationId`, oldest first. */
export async function readMessageBodies(conversationId = "resort") {
  const messages = await readCollection(
    `conversations/${conversationId}/messages`,
  );
  return messages
    .sort((first, second) => first.createdAt - second.createdAt)
    .map((message) => message.body);
}

export function createTestBlock(blocker, blockedUser) {
  return writeDocument(`blocks/${blocker.id}_${blockedUser.id}`, {
    blockerId: blocker.id,
    blockedId: blockedUser.id,
    blockedName: blockedUser.displayName,
  });
}

export function createTestAttendance(user, event, overrides) {
  return writeDocument(`attendance/${event.id}_${user.id}`, {
    userId: user.id,
    eventId: event.id,
    createdAt: Date.now(),
    allowContact: user.allowContact,
    isListed: true,
    ...overrides,
  });
}

/** Creates the profiles and attendance of "Attendee 0001" onwards, whose ids sort in that order. */
export async function createTestAttendees(event, { attendeeCount }) {
  const attendees = Array.from({ length: attendeeCount }, (_, index) => {
    const paddedNumber = String(index + 1).padStart(4, "0");
    return {
      id: `attendee-${paddedNumber}`,
      displayName: `Attendee ${paddedNumber}`,
      avatarUrl: null,
      role: "holidaymaker",
      allowContact: true,
    };
  });
  await Promise.all(
    attendees.map(({ id, ...profile }) =>
      writeDocument(`users/${id}`, profile),
    ),
  );
  await Promise.all(
    attendees.map((attendee) => createTestAttendance(attendee, event)),
  );
  return attendees;
}
