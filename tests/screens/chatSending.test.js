import { act, fireEvent, screen } from "@testing-library/react-native";
import { BLOCKED_TERMS_PATH } from "../../functions/domain/blockedTerms";
import {
  createTestBlock,
  createTestMessages,
  createTestUserPair,
  readMessageBodies,
  sendDirectMessage,
  sendRoomMessage,
} from "../support/chatData";
import {
  getListedBodies,
  renderConversation,
  submitMessage,
} from "../support/chatScreen";
import {
  readDocument,
  updateDocument,
  waitForDocument,
  writeDocument,
} from "../support/database";
import { readPushes, waitForPushes } from "../support/pushInbox";
import { renderApp } from "../support/renderApp";
import { advanceClock } from "../support/testClock";
import { pressButton } from "../support/userActions";
import { waitUntil } from "../support/waitUntil";

let ana;
let ben;
let conversationId;

beforeEach(async () => {
  ({ ana, ben, conversationId } = await createTestUserPair());
});

function waitForDelivery() {
  return waitUntil(() => screen.queryAllByText("Sending").length === 0);
}

describe("the composer", () => {
  test("sends one message for three taps that arrive before the next render", async () => {
    await renderConversation(ana);
    await fireEvent.changeText(screen.getByLabelText("Message"), "Hello");
    const { onClick } = screen.getByRole("button", { name: "Send" }).props;

    await act(() => [1, 2, 3].forEach(() => onClick()));

    await waitForDelivery();
    expect(await readMessageBodies()).toEqual(["Hello"]);
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
  });

  test("explains why a message of invisible characters is not sent", async () => {
    await renderConversation(ana);

    await submitMessage(" \u200B\u3164 ");

    expect(screen.getByText("Type a message first.")).toBeVisible();
    expect(screen.getByText("No messages yet")).toBeVisible();
  });

  test("counts characters near the limit, and keeps a text that exceeds it", async () => {
    await renderConversation(ana);
    await fireEvent.changeText(
      screen.getByLabelText("Message"),
      "a".repeat(899),
    );
    expect(screen.queryByText("899/1000")).toBeNull();

    await submitMessage("a".repeat(1001));

    expect(screen.getByText("1001/1000")).toBeVisible();
    expect(
      screen.getByText("Messages can be up to 1,000 characters."),
    ).toBeVisible();
    expect(screen.getByLabelText("Message")).toHaveDisplayValue(
      "a".repeat(1001),
    );
  });

  test("restores a draft after a restart, in its own conversation only", async () => {
    const app = await renderConversation(ana);
    await fireEvent.changeText(
      screen.getByLabelText("Message"),
      "Half a thought",
    );

    await app.restart({ location: "/conversations/resort" });
    expect(await screen.findByDisplayValue("Half a thought")).toBeVisible();

    await app.navigate(`/conversations/${conversationId}`);
    await screen.findByText("Say hello");
    expect(screen.getByLabelText("Message")).toHaveDisplayValue("");
  });
});

describe("delivery", () => {
  test("gives one message, one push and one unread after a lost response and a restart", async () => {
    await updateDocument(`users/${ben.id}`, {
      pushToken: ben.id,
      pushPlatform: "ios",
    });
    const app = await renderConversation(ana, conversationId);
    const droppedResponse = app
      .dropNextResponse("createChatMessage")
      .then(app.connection.disconnect);
    await submitMessage("Boat tomorrow?");
    await droppedResponse;

    await app.restart({
      location: `/conversations/${conversationId}`,
      onClosed: app.connection.reconnect,
    });
    // The outbox sends in order, so the repeat is complete once a later message is stored.
    await app.navigate("/conversations/resort");
    await submitMessage("Later message");
    await waitUntil(async () =>
      expect(await readMessageBodies()).toEqual(["Later message"]),
    );

    await waitForPushes(ben.id);
    expect(await readMessageBodies(conversationId)).toEqual(["Boat tomorrow?"]);
    expect(await readDocument(`conversations/${conversationId}`)).toMatchObject(
      { unreadCountByUserId: { [ben.id]: 1 } },
    );
    expect(await readPushes(ben.id)).toHaveLength(1);
  });

  test("delivers eight messages queued offline in order, waiting at the rate limit", async () => {
    const app = await renderConversation(ana);
    await app.disconnect();
    for (const body of ["A", "B", "C", "D", "E", "F", "G", "H"]) {
      await submitMessage(body);
    }

    await app.reconnect();

    expect(
      await screen.findByText(
        "Waiting: the limit is 5 messages in 10 seconds.",
      ),
    ).toBeVisible();
    expect(screen.getAllByText("Sending")).toHaveLength(3);
    await waitForDelivery();
    expect(await readMessageBodies()).toEqual([
      "A",
      "B",
      "C",
      "D",
      "E",
      "F",
      "G",
      "H",
    ]);
  });

  test("does not list a sent message as the newest once it has left the loaded page", async () => {
    await renderConversation(ana);
    await submitMessage("Anyone sharing a taxi?");
    await waitForDelivery();
    const reply = await sendRoomMessage(ben, { body: "Yes" });
    await screen.findByText("Yes");

    await createTestMessages(ben, {
      messageCount: 30,
      firstCreatedAt: reply.createdAt + 1,
    });

    await screen.findByText("Message 30");
    expect(getListedBodies().at(-1)).toBe("Message 30");
  });

  test("lists a reply after a question written on a phone whose clock is 10 minutes fast", async () => {
    await renderConversation(ana);
    advanceClock(600_000);
    await submitMessage("Question");
    await waitForDelivery();
    advanceClock(-600_000);

    await sendRoomMessage(ben, { body: "Reply" });

    await screen.findByText("Reply");
    expect(getListedBodies()).toEqual(["Question", "Reply"]);
  });
});

describe("refusals", () => {
  test("retries a refused message once the recipient allows contact", async () => {
    await updateDocument(`users/${ben.id}`, { allowContact: false });
    await renderConversation(ana, conversationId);
    await submitMessage("Hello");
    expect(
      await screen.findByText("This person isn't taking messages."),
    ).toBeVisible();
    await updateDocument(`users/${ben.id}`, { allowContact: true });

    await pressButton("Retry");

    await waitUntil(async () =>
      expect(await readMessageBodies(conversationId)).toEqual(["Hello"]),
    );
  });

  test("discards a message refused because the recipient has blocked the sender", async () => {
    await createTestBlock(ben, ana);
    await renderConversation(ana, conversationId);
    await submitMessage("Hello");
    expect(
      await screen.findByText("This person isn't taking messages."),
    ).toBeVisible();

    await pressButton("Discard");

    expect(screen.queryByText("Hello")).toBeNull();
  });

  async function queueFirstMessage() {
    const app = await renderApp({ user: ana, location: "/chat" });
    await screen.findByText("No direct messages yet");
    await app.disconnect();
    await app.navigate(`/conversations/${conversationId}?displayName=Ben`);
    await submitMessage("Hello");
    await app.goBack();
    return app;
  }

  test("keeps a first message in the inbox while it waits", async () => {
    await queueFirstMessage();

    expect(
      await screen.findByRole("button", { name: "Ben" }),
    ).toHaveTextContent(/Sending: Hello/);
  });

  test("reports a first message's refusal in the inbox", async () => {
    await createTestBlock(ben, ana);
    const app = await queueFirstMessage();

    await app.reconnect();

    expect(await screen.findByText("A message wasn't sent")).toBeOnTheScreen();
    expect(await screen.findByText("Not sent: Hello")).toBeVisible();
    await pressButton("Ben");
    expect(await screen.findByRole("heading", { name: "Ben" })).toBeVisible();
    expect(
      screen.getByText("This person isn't taking messages."),
    ).toBeVisible();
  });

  test("returns a message with a blocked term to the composer", async () => {
    await writeDocument(BLOCKED_TERMS_PATH, { terms: ["scam"] });
    await renderConversation(ana);
    await submitMessage("What a scam");
    expect(
      await screen.findByText(/includes a word that isn.t allowed/),
    ).toBeVisible();

    await pressButton("Edit");

    expect(screen.getByLabelText("Message")).toHaveDisplayValue("What a scam");
    expect(screen.queryByText("Not sent")).toBeNull();
  });

  test("replaces the composer from the 10th unanswered message until a reply", async () => {
    await sendDirectMessage(ana, ben);
    await updateDocument(`conversations/${conversationId}`, {
      [`sentCountByUserId.${ana.id}`]: 9,
    });
    await renderConversation(ana, conversationId);

    await submitMessage("Are you there?");

    expect(
      await screen.findByText("Wait for a reply before sending more messages."),
    ).toBeVisible();
    expect(screen.queryByLabelText("Message")).toBeNull();
    await sendDirectMessage(ben, ana);
    expect(await screen.findByLabelText("Message")).toBeVisible();
  });

  test("tells a sender with contact off that the recipient cannot reply, and turns it on", async () => {
    await updateDocument(`users/${ana.id}`, { allowContact: false });
    await sendDirectMessage(ana, ben);
    await renderConversation(ana, conversationId);
    expect(await screen.findByText("Ben can't reply")).toBeVisible();

    await pressButton("Turn on contact");

    expect(screen.queryByText("Ben can't reply")).toBeNull();
    await waitForDocument(`users/${ana.id}`, { allowContact: true });
  });

  test("replaces the composer as soon as the user is suspended", async () => {
    await renderConversation(ana);

    await updateDocument(`users/${ana.id}`, {
      suspendedUntil: Date.now() + 3_600_000,
    });

    expect(
      await screen.findByText(/^Your account is suspended until/),
    ).toBeVisible();
    expect(screen.queryByLabelText("Message")).toBeNull();
  });
});
