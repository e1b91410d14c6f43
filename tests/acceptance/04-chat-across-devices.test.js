import { randomUUID } from "node:crypto";
import { screen } from "@testing-library/react-native";
import { callFunction } from "../../lib/api/callFunction";
import { subscribeToMessages } from "../../lib/api/messages";
import { createTestUserPair } from "../support/chatData";
import { renderConversation, submitMessage } from "../support/chatScreen";
import { addTestCleanup } from "../support/testCleanup";
import { createTestClient } from "../support/testClient";
import { waitUntil } from "../support/waitUntil";

const DELIVERY_LIMIT_MS = 3000;

function sendFromClient(firebase, body) {
  return callFunction(firebase, "createChatMessage", {
    conversationId: "resort",
    clientId: randomUUID(),
    body,
  });
}

test("delivers a room message to the other device within 3 seconds, in both directions", async () => {
  const { ana, ben } = await createTestUserPair();
  const { firebase: secondDevice } = await createTestClient(ben);
  const onData = jest.fn();
  addTestCleanup(
    subscribeToMessages(
      secondDevice,
      { conversationId: "resort", limitCount: 1 },
      { onData },
    ),
  );
  // The first call loads the function, which is not part of the delivery time.
  await sendFromClient(secondDevice, "Evening all");
  await renderConversation(ana);
  await screen.findByText("Evening all");

  const questionSentAt = Date.now();
  await submitMessage("Who's out tonight?");
  await waitUntil(() =>
    expect(onData).toHaveBeenLastCalledWith([
      expect.objectContaining({ body: "Who's out tonight?" }),
    ]),
  );
  expect(Date.now() - questionSentAt).toBeLessThan(DELIVERY_LIMIT_MS);

  const replySentAt = Date.now();
  await sendFromClient(secondDevice, "We are!");
  expect(
    await screen.findByLabelText(/^From Ben, \d\d:\d\d: We are!$/),
  ).toBeVisible();
  expect(Date.now() - replySentAt).toBeLessThan(DELIVERY_LIMIT_MS);
});
