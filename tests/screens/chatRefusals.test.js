import { screen } from "@testing-library/react-native";
import { BLOCKED_TERMS_PATH } from "../../functions/domain/blockedTerms";
import {
  createTestBlock,
  createTestUserPair,
  readMessageBodies,
  sendDirectMessage,
} from "../support/chatData";
import { renderConversation, submitMessage } from "../support/chatScreen";
import {
  updateDocument,
  waitForDocument,
  writeDocument,
} from "../support/database";
import { renderApp } from "../support/renderApp";
import { pressButton } from "../support/userActions";
import { waitUntil } from "../support/waitUntil";

let ana;
let ben;
let conversationId;

beforeEach(async () => {
  ({ ana, ben, conversationId } = await createTestUserPair());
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
