import { screen } from "@testing-library/react-native";
import { readMessageBodies } from "../support/chatData";
import { renderConversation, submitMessage } from "../support/chatScreen";
import { createTestUser } from "../support/testData";
import { waitUntil } from "../support/waitUntil";

test("shows a message written offline as sending, then delivers it exactly once", async () => {
  const app = await renderConversation(await createTestUser());
  await app.disconnect();

  await submitMessage("Meet at the harbour");

  expect(await screen.findByText(/^Offline – last updated/)).toBeVisible();
  expect(screen.getByText("Sending")).toBeVisible();
  expect(await readMessageBodies()).toEqual([]);

  await app.reconnect();

  await waitUntil(
    () => !screen.queryByText("Sending") && !screen.queryByText(/^Offline/),
  );
  expect(screen.getAllByText("Meet at the harbour")).toHaveLength(1);
  expect(await readMessageBodies()).toEqual(["Meet at the harbour"]);
});
