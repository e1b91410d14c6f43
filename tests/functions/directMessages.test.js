import { markConversationRead } from "../../functions/chat/markConversationRead";
import { getRateLimitReference } from "../../functions/common/rateLimits";
import { callHandler } from "../support/callHandler";
import {
  createTestBlock,
  createTestUserPair,
  readMessageBodies,
  sendDirectMessage,
} from "../support/chatData";
import {
  readCollection,
  readDocument,
  updateDocument,
} from "../support/database";
import { createTestUser } from "../support/testData";

let ana;
let ben;
let conversationId;

beforeEach(async () => {
  ({ ana, ben, conversationId } = await createTestUserPair());
});

function readConversation() {
  return readDocument(`conversations/${conversationId}`);
}

async function readUnreadCount(user) {
  const conversation = await readConversation();
  return conversation.unreadCountByUserId[user.id];
}

describe("a direct message", () => {
  test("creates the conversation, unread for the recipient", async () => {
    const message = await sendDirectMessage(ana, ben, {
      body: "Hi!\nBoat tomorrow?",
    });

    expect(await readConversation()).toEqual({
      id: conversationId,
      type: "direct",
      memberIds: [ana.id, ben.id].sort(),
      memberProfiles: {
        [ana.id]: { displayName: "Ana", avatarUrl: null, role: "holidaymaker" },
        [ben.id]: { displayName: "Ben", avatarUrl: null, role: "holidaymaker" },
      },
      lastMessageAt: message.createdAt,
      lastMessageId: message.id,
      lastMessageSenderId: ana.id,
      lastMessagePreview: "Hi! Boat tomorrow?",
      unreadCountByUserId: { [ana.id]: 0, [ben.id]: 1 },
      sentCountByUserId: { [ana.id]: 1 },
    });
  });

  test("counts once as unread when its request is repeated", async () => {
    await sendDirectMessage(ana, ben, { clientId: "client-1" });
    await sendDirectMessage(ana, ben, { clientId: "client-1" });

    expect(await readUnreadCount(ben)).toBe(1);
  });

  test("is counted for both members when both send their first at once", async () => {
    await Promise.all([
      sendDirectMessage(ana, ben),
      sendDirectMessage(ben, ana),
    ]);

    expect(await readConversation()).toMatchObject({
      unreadCountByUserId: { [ana.id]: 1, [ben.id]: 1 },
    });
  });

  test("can be sent by a user who does not allow contact", async () => {
    await updateDocument(`users/${ana.id}`, { allowContact: false });

    await sendDirectMessage(ana, ben);

    expect(await readMessageBodies(conversationId)).toEqual(["Hello"]);
  });
});

describe("contact refusals", () => {
  const EXPECTED_ERROR = {
    code: "permission-denied",
    message: "The recipient does not accept direct messages",
    details: { reason: "contact-not-allowed" },
  };

  test.each([
    [
      "the recipient does not allow contact",
      () => updateDocument(`users/${ben.id}`, { allowContact: false }),
    ],
    ["the recipient has blocked the sender", () => createTestBlock(ben, ana)],
    ["the sender has blocked the recipient", () => createTestBlock(ana, ben)],
  ])(
    "gives the same error and stores nothing when %s",
    async (_, preventContact) => {
      await preventContact();

      await expect(sendDirectMessage(ana, ben)).rejects.toMatchObject(
        EXPECTED_ERROR,
      );

      expect(await readCollection("conversations")).toEqual([]);
      expect(await readMessageBodies(conversationId)).toEqual([]);
    },
  );

  test("gives that error for a recipient who does not exist", async () => {
    await expect(
      sendDirectMessage(ana, { id: "deleted-user" }),
    ).rejects.toMatchObject(EXPECTED_ERROR);
  });
});

describe("unanswered messages", () => {
  /** Deletes the rate limit after each message, so that only the limit under test applies. */
  async function sendMessagesToBen({ messageCount }) {
    for (let index = 0; index < messageCount; index += 1) {
      await sendDirectMessage(ana, ben);
      await getRateLimitReference(`messages_${ana.id}`).delete();
    }
  }

  test("refuses the 11th", async () => {
    await sendMessagesToBen({ messageCount: 10 });

    await expect(sendDirectMessage(ana, ben)).rejects.toMatchObject({
      details: { reason: "awaiting-reply" },
    });
  });

  test("stores exactly 10 when the last ones are sent in parallel", async () => {
    await sendMessagesToBen({ messageCount: 8 });

    await Promise.allSettled(
      Array.from({ length: 5 }, () => sendDirectMessage(ana, ben)),
    );

    expect(await readMessageBodies(conversationId)).toHaveLength(10);
  });

  test("has no limit once the recipient has replied", async () => {
    await sendDirectMessage(ben, ana);

    await sendMessagesToBen({ messageCount: 11 });

    expect(await readMessageBodies(conversationId)).toHaveLength(12);
  });
});

describe("markConversationRead", () => {
  function markRead(user, message) {
    return callHandler(markConversationRead, user, {
      conversationId,
      lastReadMessageAt: message.createdAt,
    });
  }

  test("resets only the caller's count, even if their reply arrived first", async () => {
    const question = await sendDirectMessage(ana, ben);
    await sendDirectMessage(ben, ana);

    await markRead(ben, question);

    expect(await readUnreadCount(ben)).toBe(0);
    expect(await readUnreadCount(ana)).toBe(1);
  });

  test("keeps the count if a newer message has arrived", async () => {
    const firstMessage = await sendDirectMessage(ana, ben);
    await sendDirectMessage(ana, ben);

    await markRead(ben, firstMessage);

    expect(await readUnreadCount(ben)).toBe(2);
  });

  test("does not create a conversation", async () => {
    await markRead(ben, { createdAt: 0 });

    expect(await readConversation()).toBeNull();
  });

  test("refuses an editor who is not a member", async () => {
    const message = await sendDirectMessage(ana, ben);
    const editor = await createTestUser({ role: "editor" });

    await expect(markRead(editor, message)).rejects.toMatchObject({
      details: { reason: "membership-required" },
    });
  });
});
