import { fireEvent, screen } from "@testing-library/react-native";
import {
  createTestBlock,
  createTestUserPair,
  sendDirectMessage,
  sendRoomMessage,
} from "../support/chatData";
import {
  renderConversation,
  selectMessageAction,
  selectSheetOption,
  submitMessage,
} from "../support/chatScreen";
import { readCollection, readDocument } from "../support/database";
import { renderApp } from "../support/renderApp";
import { createTestUser } from "../support/testData";
import { pressButton, pressDialogButton } from "../support/userActions";
import { waitUntil } from "../support/waitUntil";

let ana;
let ben;
let conversationId;
let roomMessage;

beforeEach(async () => {
  ({ ana, ben, conversationId } = await createTestUserPair());
  roomMessage = await sendRoomMessage(ben, { body: "Cheap tickets here" });
});

function waitForReport(expectedFields) {
  return waitUntil(async () =>
    expect(await readCollection("reports")).toMatchObject([
      { reporterId: ana.id, senderId: ben.id, ...expectedFields },
    ]),
  );
}

describe("reporting", () => {
  test("reports a message from a long press", async () => {
    await renderConversation(ana);

    await selectMessageAction("Cheap tickets here", "Report message");
    await selectSheetOption(/Spam/);

    await waitForReport({ targetType: "message", messageId: roomMessage.id });
  });

  test("offers report and block as accessibility actions", async () => {
    await renderConversation(ana);
    const bubble = screen.getByRole("button", { name: /Cheap tickets here$/ });
    expect(bubble.props.accessibilityActions).toEqual([
      { name: "report", label: "Report message" },
      { name: "block", label: "Block this person" },
    ]);

    await fireEvent(bubble, "accessibilityAction", {
      nativeEvent: { actionName: "report" },
    });
    await selectSheetOption(/Spam/);

    await waitForReport({ targetType: "message" });
  });

  test("reports a user from the conversation header", async () => {
    await sendDirectMessage(ben, ana);
    await renderConversation(ana, conversationId);

    await pressButton("Report or block");
    await selectSheetOption("Report this person");
    await selectSheetOption(/Spam/);

    await waitForReport({ targetType: "user" });
  });
});

describe("blocking", () => {
  test("hides the user's room messages, conversation and unread count at once, with no connection", async () => {
    await sendDirectMessage(ben, ana);
    const app = await renderApp({ user: ana, location: "/chat" });
    await screen.findByRole("button", { name: "Ben, 1 unread" });
    await pressButton("Kavos room");
    await screen.findByText("Cheap tickets here");
    await app.disconnect();

    await selectMessageAction("Cheap tickets here", "Block this person");
    await selectSheetOption("Block");

    expect(screen.queryByText("Cheap tickets here")).toBeNull();
    await app.goBack();
    expect(await screen.findByText("No direct messages yet")).toBeVisible();
    expect(screen.queryByText(/Cheap tickets here/)).toBeNull();
    expect(screen.queryByLabelText("Chat, 1 unread")).toBeNull();
  });

  test("reports the message together with the block", async () => {
    await renderConversation(ana);

    await selectMessageAction("Cheap tickets here", "Block this person");
    await selectSheetOption("Block and report");
    await selectSheetOption(/Spam/);

    await waitForReport({ messageId: roomMessage.id });
    expect(await readDocument(`blocks/${ana.id}_${ben.id}`)).toMatchObject({
      blockedName: "Ben",
    });
  });

  test("confirms the block when its report is cancelled", async () => {
    await renderConversation(ana);
    await selectMessageAction("Cheap tickets here", "Block this person");
    await selectSheetOption("Block and report");
    await screen.findByText("Report this message");

    await selectSheetOption("Cancel");

    expect(await screen.findByText("Ben is blocked")).toBeOnTheScreen();
  });

  test("discards a message that is still queued for the blocked user", async () => {
    await sendDirectMessage(ben, ana, { body: "Where are you staying?" });
    const app = await renderConversation(ana, conversationId);
    await screen.findByRole("heading", { name: "Ben" });
    await app.disconnect();
    await submitMessage("Room 12");

    await pressButton("Report or block");
    await selectSheetOption("Block this person");
    await selectSheetOption("Block");
    await pressButton("Unblock");
    await pressDialogButton("Unblock");

    expect(await screen.findByText("Where are you staying?")).toBeVisible();
    expect(screen.queryByText("Room 12")).toBeNull();
  });

  test("keeps the user's name in the header when the block discards the only message", async () => {
    const app = await renderApp({
      user: ana,
      location: `/conversations/${conversationId}?displayName=Ben`,
      isOffline: true,
    });
    await submitMessage("Room 12");
    await app.restart({ location: "/chat" });
    await pressButton("Ben");

    await pressButton("Report or block");
    await selectSheetOption("Block this person");
    await selectSheetOption("Block");

    await screen.findByText("You blocked Ben");
    expect(await screen.findByRole("heading", { name: "Ben" })).toBeVisible();
  });

  test("hides an open direct conversation until the user is unblocked", async () => {
    await sendDirectMessage(ben, ana, { body: "Unwelcome" });
    await renderConversation(ana, conversationId);

    await pressButton("Report or block");
    await selectSheetOption("Block this person");
    await selectSheetOption("Block");

    expect(screen.queryByText("Unwelcome")).toBeNull();
    expect(
      screen.getByText("This person isn't taking messages."),
    ).toBeVisible();
    await pressButton("Unblock");
    await pressDialogButton("Unblock");
    expect(await screen.findByText("Unwelcome")).toBeVisible();
  });

  test("unblocks a user from the list in Profile", async () => {
    await createTestBlock(ana, ben);
    await renderApp({ user: ana, location: "/profile" });
    await pressButton(/^Blocked people/);

    await pressButton("Unblock Ben");
    await pressDialogButton("Unblock");

    expect(await screen.findByText("You haven't blocked anyone")).toBeVisible();
    await waitUntil(async () =>
      expect(await readCollection("blocks")).toEqual([]),
    );
  });
});

describe("an editor in the room", () => {
  beforeEach(async () => {
    await renderConversation(await createTestUser({ role: "editor" }));
  });

  test("removes a message that nobody has reported", async () => {
    await selectMessageAction("Cheap tickets here", "Remove message");
    await pressDialogButton(/^Remove/);

    expect(await screen.findByText("This message was hidden.")).toBeVisible();
    expect(screen.queryByText("Cheap tickets here")).toBeNull();
  });

  test("suspends the sender of a message", async () => {
    await selectMessageAction("Cheap tickets here", "Suspend this person");
    await selectSheetOption("For a day");

    await screen.findByText("Ben is suspended");
    expect(await readDocument(`users/${ben.id}`)).toMatchObject({
      suspendedUntil: expect.any(Number),
    });
  });
});
