import {
  addPendingConversations,
  buildInboxEntries,
} from "../../lib/chat/inboxEntries";

const CONVERSATION = {
  id: "ana_ben",
  lastMessageAt: 2000,
  unreadCountByUserId: { ana: 3, ben: 1 },
};

function listUnreadCounts(overrides) {
  const entries = buildInboxEntries([CONVERSATION], {
    userId: "ana",
    blockedUserIds: new Set(),
    mutationItems: [],
    ...overrides,
  });
  return entries.map((entry) => entry.unreadCount);
}

test("omits a conversation with a blocked user", () => {
  expect(listUnreadCounts({ blockedUserIds: new Set(["ben"]) })).toEqual([]);
});

test.each([
  {
    status: "queued",
    conversationId: "ana_ben",
    lastReadMessageAt: 2000,
    expectedCount: 0,
  },
  {
    status: "queued",
    conversationId: "ana_ben",
    lastReadMessageAt: 1999,
    expectedCount: 3,
  },
  {
    status: "queued",
    conversationId: "ana_eve",
    lastReadMessageAt: 2000,
    expectedCount: 3,
  },
  {
    status: "failed",
    conversationId: "ana_ben",
    lastReadMessageAt: 2000,
    expectedCount: 3,
  },
])(
  "counts $expectedCount with a $status read mark for $conversationId at $lastReadMessageAt",
  ({ status, expectedCount, ...payload }) => {
    const mutationItems = [{ type: "markConversationRead", status, payload }];

    expect(listUnreadCounts({ mutationItems })).toEqual([expectedCount]);
  },
);

test("adds a direct conversation that only the outbox holds, once", () => {
  const messageItems = ["ana_eve", "resort", "ana_ben", "ana_eve"].map(
    (conversationId) => ({
      payload: { conversationId, body: "Hello" },
    }),
  );

  const conversations = addPendingConversations([CONVERSATION], {
    userId: "ana",
    messageItems,
  });

  expect(conversations.map(({ id }) => id)).toEqual(["ana_eve", "ana_ben"]);
});

test("gives a pending conversation the recipient's name and avatar", () => {
  const recipientProfile = { displayName: "Eve", avatarUrl: "eve.jpg" };
  const payload = { conversationId: "ana_eve", body: "Hi", recipientProfile };

  const [conversation] = addPendingConversations([], {
    userId: "ana",
    messageItems: [{ payload }],
  });

  expect(conversation.memberProfiles).toEqual({
    eve: { displayName: "Eve", avatarUrl: "eve.jpg" },
  });
});
