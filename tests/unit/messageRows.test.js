import fc from "fast-check";
import {
  buildMessageRows,
  buildPendingMessages,
  getNewestStoredTime,
  mergeMessages,
} from "../../lib/chat/messageRows";

function buildMessage(id, overrides) {
  return {
    id,
    senderId: "ana",
    senderDisplayName: "Ana",
    senderRole: "holidaymaker",
    createdAt: Date.parse("2027-07-09T18:00Z"),
    ...overrides,
  };
}

function listMergedIds(inputs) {
  const messages = mergeMessages({
    storedMessages: [],
    pendingMessages: [],
    blockedUserIds: new Set(),
    ...inputs,
  });
  return messages.map((message) => message.id);
}

describe("buildPendingMessages", () => {
  test("returns one conversation's outbox items, newest first", () => {
    const outboxItems = [
      {
        id: "first",
        status: "failed",
        reason: "blocked-term",
        payload: { conversationId: "resort", body: "One" },
      },
      {
        id: "direct",
        status: "queued",
        reason: null,
        payload: { conversationId: "ana_ben", body: "Two" },
      },
      {
        id: "second",
        status: "queued",
        reason: null,
        payload: { conversationId: "resort", body: "Three" },
      },
    ];

    const messages = buildPendingMessages(outboxItems, {
      conversationId: "resort",
      userId: "ana",
      profile: {},
    });

    expect(messages).toMatchObject([
      { id: "second", senderId: "ana", body: "Three", outboxStatus: "queued" },
      {
        id: "first",
        body: "One",
        outboxStatus: "failed",
        outboxReason: "blocked-term",
      },
    ]);
  });
});

describe("mergeMessages", () => {
  test("lists a message once when it is both stored and pending", () => {
    const messageIds = listMergedIds({
      storedMessages: [buildMessage("reply"), buildMessage("question")],
      pendingMessages: [buildMessage("question")],
    });

    expect(messageIds).toEqual(["reply", "question"]);
  });

  test("lists a pending message as the newest even if the phone's clock is slow", () => {
    const messageIds = listMergedIds({
      storedMessages: [buildMessage("question", { createdAt: 2000 })],
      pendingMessages: [buildMessage("reply", { createdAt: 1000 })],
    });

    expect(messageIds).toEqual(["reply", "question"]);
  });

  test("omits the messages of a blocked user", () => {
    const messageIds = listMergedIds({
      storedMessages: [
        buildMessage("blocked", { senderId: "ben" }),
        buildMessage("visible"),
      ],
      blockedUserIds: new Set(["ben"]),
    });

    expect(messageIds).toEqual(["visible"]);
  });
});

describe("buildMessageRows", () => {
  test("starts a day at midnight in resort time", () => {
    const rows = buildMessageRows([
      buildMessage("third", { createdAt: Date.parse("2027-07-09T21:00Z") }),
      buildMessage("second", { createdAt: Date.parse("2027-07-09T20:59Z") }),
      buildMessage("first", { createdAt: Date.parse("2027-07-09T10:00Z") }),
    ]);

    expect(rows.map((row) => row.separatorDate)).toEqual([
      "2027-07-10",
      null,
      "2027-07-09",
    ]);
    expect(rows.map((row) => row.isFirstOfGroup)).toEqual([true, false, true]);
  });

  test.each([
    { senderId: "another-ana" },
    { senderDisplayName: "Anastasia" },
    { senderRole: "editor" },
  ])("starts a group at a change to %j", (overrides) => {
    const [newestRow] = buildMessageRows([
      buildMessage("second", overrides),
      buildMessage("first"),
    ]);

    expect(newestRow.isFirstOfGroup).toBe(true);
  });

  test("never repeats or reverses a separator, whatever the order of the times", () => {
    const epochMsArbitrary = fc.integer({
      min: Date.UTC(2027, 9, 28),
      max: Date.UTC(2027, 10, 3),
    });

    fc.assert(
      fc.property(fc.array(epochMsArbitrary), (times) => {
        const rows = buildMessageRows(
          times.map((createdAt, index) => buildMessage(index, { createdAt })),
        );
        const dates = rows.map((row) => row.separatorDate).filter(Boolean);

        expect(dates).toEqual([...new Set(dates)].sort().reverse());
      }),
      { seed: 1 },
    );
  });
});

test("getNewestStoredTime ignores the phone's time on a pending message", () => {
  const messages = [
    buildMessage("pending", { createdAt: 9000, outboxStatus: "queued" }),
    buildMessage("stored", { createdAt: 1000 }),
  ];

  expect(getNewestStoredTime(messages)).toBe(1000);
});
