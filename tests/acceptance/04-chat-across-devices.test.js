import { randomUUID } from "node:crypto";
import { performance } from "node:perf_hooks";
import { fireEvent, screen } from "@testing-library/react-native";
import { callFunction } from "../../lib/api/callFunction";
import { createTestUserPair } from "../support/chatData";
import { renderConversation, submitMessage } from "../support/chatScreen";
import { observeRoom } from "../support/roomObserver";
import { createTestClient } from "../support/testClient";

const DELIVERY_LIMIT_MS = 3000;

let secondDevice;

function sendFromSecondDevice(body) {
  return callFunction(secondDevice, "createChatMessage", {
    conversationId: "resort",
    clientId: randomUUID(),
    body,
  });
}

// One untimed message from each device loads the function and the app's lazily required modules, and opens the connections.
beforeEach(async () => {
  const { ana, ben } = await createTestUserPair();
  ({ firebase: secondDevice } = await createTestClient(ben));
  await sendFromSecondDevice("Evening all");
  await renderConversation(ana);
  await submitMessage("Hi Ben");
  await screen.findByLabelText(/^You, \d\d:\d\d: Hi Ben$/);
});

test("delivers a room message to another device within 3 seconds", async () => {
  const { waitForNewestMessage } = await observeRoom(secondDevice);
  await fireEvent.changeText(screen.getByLabelText("Message"), "Who's out?");
  const sendButton = screen.getByRole("button", { name: "Send" });
  const deliveryPromise = waitForNewestMessage(
    (message) => message.body === "Who's out?",
  );

  const sentAtMs = performance.now();
  await fireEvent.press(sendButton);
  const deliveredAtMs = await deliveryPromise;

  expect(deliveredAtMs - sentAtMs).toBeLessThan(DELIVERY_LIMIT_MS);
});

test("shows another device's room message within 3 seconds", async () => {
  const sentAtMs = performance.now();
  const sendPromise = sendFromSecondDevice("We are!");
  const bubble = await screen.findByLabelText(/^From Ben, \d\d:\d\d: We are!$/);
  const shownAtMs = performance.now();
  await sendPromise;

  expect(bubble).toBeVisible();
  expect(shownAtMs - sentAtMs).toBeLessThan(DELIVERY_LIMIT_MS);
});
