import { act, fireEvent, screen } from "@testing-library/react-native";
import {
  createTestMessages,
  createTestUserPair,
  readMessageBodies,
  sendRoomMessage,
} from "../support/chatData";
import {
  getListedBodies,
  renderConversation,
  submitMessage,
} from "../support/chatScreen";
import { readDocument, updateDocument } from "../support/database";
import { readPushes, waitForPushes } from "../support/pushInbox";
import { advanceClock } from "../support/testClock";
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
