import { randomUUID } from "node:crypto";
import { createChatMessage } from "../../functions/chat/createChatMessage";
import { buildDirectConversationId } from "../../functions/domain/conversationId";
import { sendDirectMessagePush } from "../../functions/notifications/sendDirectMessagePush";
import { callHandler } from "../support/callHandler";
import { readDocument } from "../support/database";
import {
  createPushRecipient,
  readPushes,
  waitForPushes,
} from "../support/pushInbox";
import { captureTriggerEvent } from "../support/triggerEvents";

let sender;
let recipient;
let conversationId;

beforeEach(async () => {
  [sender, recipient] = await Promise.all([
    createPushRecipient({ displayName: "Maria" }),
    createPushRecipient(),
  ]);
  conversationId = buildDirectConversationId(sender.id, recipient.id);
});

function sendDirectMessage(clientId = randomUUID()) {
  return captureTriggerEvent(`conversations/${conversationId}`, () =>
    callHandler(createChatMessage, sender, {
      conversationId,
      clientId,
      body: "Meet at the harbour",
    }),
  );
}

test("sends the recipient the sender's name and not the text", async () => {
  await sendDirectMessage();

  const pushes = await waitForPushes(recipient.pushToken);
  expect(pushes).toMatchObject([
    {
      title: "Maria",
      message: "Sent you a message",
      data: { body: { type: "direct-message", conversationId } },
    },
  ]);
  expect(JSON.stringify(pushes)).not.toContain("harbour");
  expect(await readPushes(sender.pushToken)).toEqual([]);
});

test("sends one push for each message", async () => {
  await sendDirectMessage();
  await sendDirectMessage();

  expect(await waitForPushes(recipient.pushToken, 2)).toHaveLength(2);
});

test("sends one push when the trigger repeats", async () => {
  const triggerEvent = await sendDirectMessage();
  await waitForPushes(recipient.pushToken);

  await sendDirectMessagePush.run(triggerEvent);

  expect(await readPushes(recipient.pushToken)).toHaveLength(1);
});

test("sends one push when the client repeats the message after a lost response", async () => {
  const clientId = randomUUID();
  await sendDirectMessage(clientId);
  await waitForPushes(recipient.pushToken);

  await sendDirectMessagePush.run(await sendDirectMessage(clientId));

  expect(await readPushes(recipient.pushToken)).toHaveLength(1);
});

test("stores a message without contacting the relay", async () => {
  const fetchSpy = jest.spyOn(globalThis, "fetch");
  const clientId = randomUUID();

  await sendDirectMessage(clientId);

  expect(fetchSpy).not.toHaveBeenCalled();
  expect(
    await readDocument(`conversations/${conversationId}/messages/${clientId}`),
  ).not.toBeNull();
});
