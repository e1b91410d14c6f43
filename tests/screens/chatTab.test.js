import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen } from "@testing-library/react-native";
import { buildOutboxKey } from "../../lib/offline/storageKeys";
import { readStoredValue } from "../../lib/offline/storedValues";
import {
  createTestConversations,
  createTestUserPair,
  sendDirectMessage,
  sendRoomMessage,
} from "../support/chatData";
import { renderConversation } from "../support/chatScreen";
import { readDocument } from "../support/database";
import { renderApp } from "../support/renderApp";
import { pressButton } from "../support/userActions";
import { waitUntil } from "../support/waitUntil";

/** Shows the last rows of the first 50, which the FlashList mock lays out 100 high. */
const INBOX_END_OFFSET = 4500;

let ana;
let ben;
let conversationId;

beforeEach(async () => {
  ({ ana, ben, conversationId } = await createTestUserPair());
});

async function readUnreadCount() {
  const conversation = await readDocument(`conversations/${conversationId}`);
  return conversation.unreadCountByUserId[ana.id];
}

describe("the Chat tab", () => {
  test.each(["/chat", "/conversations/resort"])(
    "asks a guest at %s to sign in",
    async (location) => {
      const app = await renderApp({ location });

      await pressButton("Sign in");

      expect(app.getPathname()).toBe("/sign-in");
    },
  );

  test("shows a stranger's first message as 1 on the tab and in the inbox, until it is read", async () => {
    const app = await renderApp({ user: ana, location: "/chat" });
    await screen.findByText("No direct messages yet");

    await sendDirectMessage(ben, ana, { body: "Boat tomorrow?" });

    expect(await screen.findByLabelText("Chat, 1 unread")).toBeVisible();
    await pressButton("Ben, 1 unread");
    await waitUntil(async () => expect(await readUnreadCount()).toBe(0));
    await app.goBack();
    expect(
      await screen.findByRole("button", { name: "Ben" }),
    ).toHaveTextContent(/Boat tomorrow\?/);
    expect(screen.queryByLabelText("Chat, 1 unread")).toBeNull();
  });

  test("previews the newest room message", async () => {
    await renderApp({ user: ana, location: "/chat" });

    await sendRoomMessage(ben, { body: "Evening all" });

    expect(await screen.findByText("Ben: Evening all")).toBeVisible();
  });

  test("loads the 51st conversation at the end of the inbox, and opens it", async () => {
    await createTestConversations(ana, { conversationCount: 51 });
    await renderApp({ user: ana, location: "/chat" });
    await screen.findByText("Contact 1");

    await waitUntil(async () => {
      await fireEvent.scroll(screen.getByTestId("inbox-list"), {
        nativeEvent: { contentOffset: { x: 0, y: INBOX_END_OFFSET } },
      });
      return screen.queryByText("Contact 51");
    });
    await pressButton("Contact 51");

    expect(
      await screen.findByRole("heading", { name: "Contact 51" }),
    ).toBeVisible();
  });

  test("does not count a queued read mark as an unsent change at sign-out", async () => {
    await sendDirectMessage(ben, ana, { body: "First" });
    const app = await renderConversation(ana, conversationId);
    await app.navigate("/chat");
    await sendDirectMessage(ben, ana, { body: "Second" });
    await screen.findByText("Second");
    await app.disconnect();
    await pressButton(/^Ben/);
    await screen.findByText("First");
    await app.navigate("/profile");

    await pressButton("Sign out");

    expect(
      await screen.findByText(
        "You'll need a new code by email to sign in again.",
      ),
    ).toBeOnTheScreen();
  });

  test("leaves a message unread while the app is in the background", async () => {
    const app = await renderConversation(ana, conversationId);
    await app.moveToBackground();

    await sendDirectMessage(ben, ana, { body: "First" });
    await screen.findByText("First");
    await sendDirectMessage(ben, ana, { body: "Second" });
    await screen.findByText("Second");

    expect(await readUnreadCount()).toBe(2);
    await app.moveToForeground();
    await waitUntil(async () => expect(await readUnreadCount()).toBe(0));
  });

  test("queues only the newest read mark of a conversation", async () => {
    const app = await renderConversation(ana, conversationId);
    app.connection.proxies.functions.disconnect();
    await sendDirectMessage(ben, ana, { body: "First" });
    await screen.findByText("First");

    const { createdAt } = await sendDirectMessage(ben, ana, { body: "Second" });

    await waitUntil(async () =>
      expect(
        await readStoredValue(
          AsyncStorage,
          buildOutboxKey(ana.id, "mutations"),
        ),
      ).toMatchObject([{ payload: { lastReadMessageAt: createdAt } }]),
    );
  });

  test("shows the inbox and recent messages after a restart with no connection", async () => {
    await sendDirectMessage(ana, ben, { body: "Harbour at six" });
    const app = await renderConversation(ana, conversationId);
    await screen.findByRole("heading", { name: "Ben" });
    await app.disconnect();

    await app.restart({ location: "/chat" });
    await pressButton("Ben");

    expect(await screen.findByText("Harbour at six")).toBeVisible();
    expect(await screen.findByText(/^Offline – last updated/)).toBeVisible();
  });
});
