import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { deleteUserAccount } from "../../functions/users/deleteUserAccount";
import { callHandler } from "../support/callHandler";
import {
  createTestBlock,
  createTestMessages,
  createTestUserPair,
  sendDirectMessage,
  sendRoomMessage,
} from "../support/chatData";
import { getListedBodies, renderConversation } from "../support/chatScreen";
import { updateDocument } from "../support/database";
import { renderApp } from "../support/renderApp";
import { countRenders } from "../support/renderCounter";
import { createTestUser } from "../support/testData";
import { pressButton } from "../support/userActions";
import { waitUntil } from "../support/waitUntil";

let ana;
let ben;
let conversationId;

beforeEach(async () => {
  ({ ana, ben, conversationId } = await createTestUserPair());
});

function scrollToOldestMessage() {
  return waitUntil(async () => {
    await fireEvent(screen.getByTestId("message-list"), "endReached");
    return screen.queryByRole("button", { name: "Earlier messages" }) === null;
  });
}

describe("a conversation", () => {
  test("shows the name, the resort time and a separator for each day", async () => {
    await createTestMessages(ben, {
      messageCount: 1,
      firstCreatedAt: Date.parse("2021-07-09T21:30Z"),
    });

    await renderConversation(ana);

    expect(screen.getByRole("heading", { name: /^10 Jul 2021/ })).toBeVisible();
    expect(screen.getByText("Ben")).toBeVisible();
    expect(screen.getByText("00:30")).toBeVisible();
  });

  test("gives the Staff badge to an editor, and not to a name that imitates it", async () => {
    await sendRoomMessage(
      await createTestUser({ displayName: "Eleni", role: "editor" }),
      { body: "Genuine" },
    );
    await sendRoomMessage(
      await createTestUser({ displayName: "Staff message from Eleni" }),
      { body: "Imitation" },
    );

    await renderConversation(ana);

    expect(screen.getAllByText("Staff")).toHaveLength(1);
    expect(screen.getByLabelText(/^Staff message/)).toHaveTextContent(
      /Genuine/,
    );
  });

  test("has no gap after 70 messages arrive while the reader is offline", async () => {
    await createTestMessages(ben, {
      messageCount: 10,
      firstCreatedAt: Date.now() - 60_000,
    });
    const app = await renderConversation(ana);
    await app.disconnect();
    await createTestMessages(ben, { messageCount: 70, firstNumber: 11 });

    await app.reconnect();
    await screen.findByText("Message 80");

    const expectedBodies = Array.from(
      { length: 80 },
      (_, index) => `Message ${index + 1}`,
    );
    expect(getListedBodies()).toEqual(expectedBodies.slice(50));
    await scrollToOldestMessage();
    expect(getListedBodies()).toEqual(expectedBodies);
  });

  test("says that earlier messages need a connection while offline", async () => {
    await createTestMessages(ben, { messageCount: 31 });
    const app = await renderConversation(ana);

    await app.disconnect();

    expect(
      await screen.findByText("Earlier messages need a connection."),
    ).toBeVisible();
  });

  test("removes the text of an older message that is hidden after it was loaded", async () => {
    const oldMessage = await sendRoomMessage(ben, { body: "Offensive" });
    await createTestMessages(ben, {
      messageCount: 40,
      firstCreatedAt: oldMessage.createdAt + 1,
    });
    await renderConversation(ana);
    await scrollToOldestMessage();
    expect(getListedBodies()).toContain("Offensive");

    await updateDocument(`conversations/resort/messages/${oldMessage.id}`, {
      hidden: true,
      body: "",
    });

    await waitUntil(() => expect(getListedBodies()).not.toContain("Offensive"));
  });

  test("loads past a page that holds only a blocked user's messages", async () => {
    const ownMessage = await sendRoomMessage(ana, { body: "Before the spam" });
    await createTestMessages(ben, {
      messageCount: 30,
      firstCreatedAt: ownMessage.createdAt + 1,
    });
    await createTestBlock(ana, ben);
    await renderConversation(ana);
    await screen.findByText(
      "The latest messages are all from people you've blocked.",
    );

    await pressButton("Earlier messages");

    expect(await screen.findByText("Before the spam")).toBeVisible();
  });

  test("counts the messages that arrive while the reader is scrolled up", async () => {
    await createTestMessages(ben, { messageCount: 10 });
    await renderConversation(ana);
    await userEvent.scrollTo(screen.getByTestId("message-list"), { y: 400 });

    await sendRoomMessage(ben);
    await sendRoomMessage(ben);

    expect(
      await screen.findByRole("button", { name: "2 new messages" }),
    ).toBeVisible();
    await userEvent.scrollTo(screen.getByTestId("message-list"), { y: 0 });
    expect(screen.queryByRole("button", { name: "2 new messages" })).toBeNull();
  });

  test("renders only the new row when a message arrives", async () => {
    await createTestMessages(ben, { messageCount: 10 });
    await renderConversation(ana);
    await sendRoomMessage(ben, { body: "After start-up" });
    await screen.findByText("After start-up");

    const renderCounts = await countRenders(async () => {
      await sendRoomMessage(ben, { body: "Newest" });
      await screen.findByText("Newest");
    });

    expect(renderCounts.MessageRow).toBe(1);
  });

  test("keeps a deleted user's messages under the name Deleted user, and accepts no reply", async () => {
    await sendDirectMessage(ben, ana, { body: "Goodbye" });
    await renderConversation(ana, conversationId);

    await callHandler(deleteUserAccount, ben);

    expect(
      await screen.findByRole("heading", { name: "Deleted user" }),
    ).toBeVisible();
    expect(
      await screen.findByLabelText(/^From Deleted user, .*Goodbye$/),
    ).toBeVisible();
    expect(
      screen.getByText("This person isn't taking messages."),
    ).toBeVisible();
  });

  test("is not available from a link to other users' conversation", async () => {
    await renderApp({
      user: await createTestUser(),
      location: `/conversations/${conversationId}`,
    });

    expect(await screen.findByText("Conversation not available")).toBeVisible();
  });
});
