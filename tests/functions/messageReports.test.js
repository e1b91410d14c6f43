import { buildDirectConversationId } from "../../functions/domain/conversationId";
import { removeRoomMessage } from "../../functions/moderation/removeRoomMessage";
import { resolveReports } from "../../functions/moderation/resolveReports";
import { callHandler } from "../support/callHandler";
import {
  readCollection,
  readDocument,
  writeDocument,
} from "../support/database";
import {
  createReportableMessage,
  reportMessageAs,
  reportMessageByNewUsers,
} from "../support/moderationData";
import { createTestUser } from "../support/testData";

const THREE_REASONS = ["harassment", "spam", "hate"];

let sender;
let editor;
let message;

beforeEach(async () => {
  [sender, editor] = await Promise.all([
    createTestUser(),
    createTestUser({ role: "editor" }),
  ]);
  message = await createReportableMessage(sender, { body: "You idiot" });
});

async function readReportStatuses() {
  return (await readCollection("reports")).map((report) => report.status);
}

async function createDirectMessage(recipient) {
  const conversationId = buildDirectConversationId(sender.id, recipient.id);
  return createReportableMessage(sender, { conversationId });
}

function resolveAsEditor({ targetKey }, status) {
  return callHandler(resolveReports, editor, { targetKey, status });
}

describe("reportMessage", () => {
  test("stores an open report with a copy of the text", async () => {
    const [reporter] = await reportMessageByNewUsers(message, ["spam"]);

    expect(
      await readDocument(`reports/resort_${message.messageId}_${reporter.id}`),
    ).toMatchObject({
      targetType: "message",
      senderId: sender.id,
      reporterId: reporter.id,
      messageBody: "You idiot",
      reason: "spam",
      status: "open",
    });
  });

  test("stores one report when one user reports five times in parallel", async () => {
    const reporter = await createTestUser();

    await Promise.all(
      Array.from({ length: 5 }, () => reportMessageAs(reporter, message)),
    );

    expect(await readReportStatuses()).toEqual(["open"]);
  });

  test("leaves the message visible after two reports", async () => {
    await reportMessageByNewUsers(message, ["spam", "spam"]);

    expect(await readDocument(message.path)).toMatchObject({
      hidden: false,
      body: "You idiot",
    });
  });

  test("hides the message and removes its text after three parallel reports", async () => {
    await reportMessageByNewUsers(message, THREE_REASONS);

    const storedMessage = await readDocument(message.path);
    expect(storedMessage.hidden).toBe(true);
    expect(JSON.stringify(storedMessage)).not.toContain("idiot");
  });

  test("ignores a report of a hidden message", async () => {
    await reportMessageByNewUsers(message, THREE_REASONS);

    await reportMessageByNewUsers(message, ["other"]);

    expect(await readCollection("reports")).toHaveLength(3);
  });

  test("refuses the sender's own report", async () => {
    await expect(reportMessageAs(sender, message)).rejects.toMatchObject({
      details: { reason: "own-content" },
    });
  });

  test("refuses an editor's report of others' direct message as it refuses an absent message", async () => {
    const directMessage = await createDirectMessage(await createTestUser());
    const expectedError = {
      code: "permission-denied",
      details: { reason: "content-unavailable" },
    };

    await expect(reportMessageAs(editor, directMessage)).rejects.toMatchObject(
      expectedError,
    );
    await expect(
      reportMessageAs(editor, { ...message, messageId: "absent" }),
    ).rejects.toMatchObject(expectedError);
  });

  test("accepts a suspended user's report of a direct message", async () => {
    const reporter = await createTestUser({
      suspendedUntil: Date.now() + 3_600_000,
    });

    await reportMessageAs(reporter, await createDirectMessage(reporter));

    expect(await readReportStatuses()).toEqual(["open"]);
  });

  test("refuses a suspended user's report of a room message", async () => {
    const reporter = await createTestUser({
      suspendedUntil: Date.now() + 3_600_000,
    });

    await expect(reportMessageAs(reporter, message)).rejects.toMatchObject({
      details: { reason: "suspended" },
    });
    expect(await readReportStatuses()).toEqual([]);
  });

  test("refuses the 31st report within an hour", async () => {
    const reporter = await createTestUser();
    await writeDocument(`rateLimits/report_${reporter.id}`, {
      usageTimes: Array(30).fill(Date.now()),
    });

    await expect(reportMessageAs(reporter, message)).rejects.toMatchObject({
      details: { reason: "report-limit-reached" },
    });
  });

  test.each([
    ["an unknown reason", {}, "shows-me"],
    ["a messageId with a slash", { messageId: "a/b" }, "spam"],
    ["an unknown conversationId", { conversationId: "lobby" }, "spam"],
  ])("refuses %s", async (description, overrides, reason) => {
    await expect(
      reportMessageAs(editor, { ...message, ...overrides }, reason),
    ).rejects.toMatchObject({
      code: "invalid-argument",
    });
  });
});

describe("resolveReports", () => {
  test("removes the message and marks its reports actioned", async () => {
    await reportMessageByNewUsers(message, ["spam", "hate"]);

    await resolveAsEditor(message, "actioned");

    expect(await readDocument(message.path)).toMatchObject({
      hidden: true,
      body: "",
    });
    expect(await readReportStatuses()).toEqual(["actioned", "actioned"]);
  });

  test("restores a hidden message on dismissal", async () => {
    await reportMessageByNewUsers(message, THREE_REASONS);

    await resolveAsEditor(message, "dismissed");

    expect(await readDocument(message.path)).toMatchObject({
      hidden: false,
      body: "You idiot",
    });
  });

  test("prevents the same reporters from hiding a restored message", async () => {
    const reporters = await reportMessageByNewUsers(message, THREE_REASONS);
    await resolveAsEditor(message, "dismissed");

    await Promise.all(
      reporters.map((reporter) => reportMessageAs(reporter, message)),
    );

    expect((await readDocument(message.path)).hidden).toBe(false);
    expect(await readReportStatuses()).toEqual([
      "dismissed",
      "dismissed",
      "dismissed",
    ]);
  });

  test("does not restore a message that another editor has removed", async () => {
    await reportMessageByNewUsers(message, THREE_REASONS);
    await resolveAsEditor(message, "actioned");

    await resolveAsEditor(message, "dismissed");

    expect(await readDocument(message.path)).toMatchObject({
      hidden: true,
      body: "",
    });
  });

  test.each([
    { isLastMessage: true, expectedPreview: "" },
    { isLastMessage: false, expectedPreview: "Preview" },
  ])(
    "leaves lastMessagePreview '$expectedPreview' when isLastMessage is $isLastMessage",
    async ({ isLastMessage, expectedPreview }) => {
      const recipient = await createTestUser();
      const directMessage = await createDirectMessage(recipient);
      const conversationPath = `conversations/${directMessage.conversationId}`;
      await writeDocument(conversationPath, {
        memberProfiles: {},
        lastMessageId: isLastMessage ? directMessage.messageId : "later",
        lastMessagePreview: "Preview",
      });
      await reportMessageAs(recipient, directMessage);

      await resolveAsEditor(directMessage, "actioned");

      expect((await readDocument(conversationPath)).lastMessagePreview).toBe(
        expectedPreview,
      );
    },
  );
});

describe("removeRoomMessage", () => {
  test("removes a message that has no report", async () => {
    await callHandler(removeRoomMessage, editor, {
      messageId: message.messageId,
    });

    expect(await readDocument(message.path)).toMatchObject({
      hidden: true,
      body: "",
    });
  });

  test("marks the message's open reports actioned", async () => {
    await reportMessageByNewUsers(message, ["spam"]);

    await callHandler(removeRoomMessage, editor, {
      messageId: message.messageId,
    });

    expect(await readReportStatuses()).toEqual(["actioned"]);
  });

  test("creates no document for an absent message", async () => {
    await callHandler(removeRoomMessage, editor, { messageId: "absent" });

    expect(
      await readDocument("conversations/resort/messages/absent"),
    ).toBeNull();
  });
});
