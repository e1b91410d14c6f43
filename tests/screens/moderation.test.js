import { cleanup, screen, userEvent } from "@testing-library/react-native";
import { getFirestore } from "firebase-admin/firestore";
import { doc, getDocFromServer } from "firebase/firestore";
import { getObjectStore } from "../../functions/clients/objectStore";
import { reportPhoto } from "../../functions/moderation/reportPhoto";
import { reportUser } from "../../functions/moderation/reportUser";
import { suspendUser } from "../../functions/moderation/suspendUser";
import { callHandler } from "../support/callHandler";
import { renderConversation, selectMessageAction } from "../support/chatScreen";
import {
  readCollection,
  readDocument,
  writeDocument,
} from "../support/database";
import {
  createReportableMessage,
  reportMessageByNewUsers,
} from "../support/moderationData";
import { renderApp } from "../support/renderApp";
import { addTestCleanup } from "../support/testCleanup";
import { createTestUser } from "../support/testData";
import { createTestPhoto } from "../support/testPhotos";
import { pressButton, pressDialogButton } from "../support/userActions";
import { waitUntil } from "../support/waitUntil";

let editor;
let author;

beforeEach(async () => {
  [editor, author] = await Promise.all([
    createTestUser({ role: "editor" }),
    createTestUser({ displayName: "Tom" }),
  ]);
});

test("a report made offline is sent on reconnection", async () => {
  await createReportableMessage(author, { body: "You idiot" });
  const app = await renderConversation(await createTestUser());
  await app.disconnect();
  await screen.findByText(/^Offline/);
  await selectMessageAction("You idiot", /^Report/);
  await pressButton("Hate speech");
  expect(
    await screen.findByText("We'll send your report when you're back online."),
  ).toBeOnTheScreen();

  await app.reconnect();

  await waitUntil(async () =>
    expect(await readCollection("reports")).toMatchObject([{ reason: "hate" }]),
  );
});

describe("Reports", () => {
  function renderReports(options) {
    return renderApp({ user: editor, location: "/editor/reports", ...options });
  }

  async function createReportedMessage(reasons) {
    const message = await createReportableMessage(author, {
      body: "You idiot",
    });
    await reportMessageByNewUsers(message, reasons);
    return message;
  }

  test("shows a hidden message once with its reasons, and restores it", async () => {
    const message = await createReportedMessage(["hate", "spam", "hate"]);
    await renderReports();
    expect(await screen.findAllByText("You idiot")).toHaveLength(1);
    expect(screen.getByText("Hate speech × 2")).toBeOnTheScreen();
    expect(screen.getByText("Hidden until you decide")).toBeOnTheScreen();

    await pressButton("Restore");

    expect(await screen.findByText("No open reports")).toBeOnTheScreen();
    expect(await readDocument(message.path)).toMatchObject({
      hidden: false,
      body: "You idiot",
    });
  });

  test("removes a reported message after confirmation", async () => {
    const message = await createReportedMessage(["spam"]);
    await renderReports();

    await pressButton("Remove");
    await pressDialogButton("Remove");

    expect(await screen.findByText("No open reports")).toBeOnTheScreen();
    expect((await readDocument(message.path)).hidden).toBe(true);
  });

  test("suspends the author and keeps the report open", async () => {
    await createReportedMessage(["spam"]);
    await renderReports();

    await pressButton("Suspend Tom");
    await pressButton("For a week");

    expect(await screen.findByText("Suspended")).toBeOnTheScreen();
    expect(await readCollection("reports")).toMatchObject([{ status: "open" }]);
  });

  test("takes a reported photo down", async () => {
    const photo = await createTestPhoto({
      ownerId: author.id,
      caption: "Pool party",
    });
    await Promise.all(
      [photo.objectKey, photo.thumbnailKey].map((key) =>
        getObjectStore().putObject(key, "image", {
          "Content-Type": "image/jpeg",
        }),
      ),
    );
    await callHandler(reportPhoto, editor, {
      photoId: photo.id,
      reason: "shows-me",
    });
    await renderReports();
    expect(await screen.findByText("Pool party")).toBeOnTheScreen();

    await pressButton("Take down");
    await pressDialogButton("Take down");

    expect(await screen.findByText("No open reports")).toBeOnTheScreen();
    expect((await readDocument(`photos/${photo.id}`)).status).toBe("rejected");
  });

  test("says when the owner has deleted a reported photo", async () => {
    const photo = await createTestPhoto({ ownerId: author.id });
    await callHandler(reportPhoto, editor, {
      photoId: photo.id,
      reason: "spam",
    });
    await getFirestore().doc(`photos/${photo.id}`).delete();

    await renderReports();

    expect(
      await screen.findByText("This photo is no longer in the gallery."),
    ).toBeOnTheScreen();
  });

  test("resets a reported user's name", async () => {
    await callHandler(reportUser, editor, {
      userId: author.id,
      reason: "offensive-profile",
    });
    await renderReports();

    await pressButton("Reset name");
    await pressDialogButton("Reset");

    expect(await screen.findByText("Holidaymaker")).toBeOnTheScreen();
  });

  test("keeps the report and shows an error when an action fails offline", async () => {
    await createReportedMessage(["spam"]);
    const app = await renderReports();
    await screen.findByText("Tom");
    await app.disconnect();

    await pressButton("Dismiss");

    expect(
      await screen.findByText("Couldn't dismiss the report"),
    ).toBeOnTheScreen();
    expect(screen.getByText("You idiot")).toBeOnTheScreen();
  });

  test("names what it cannot load when it is opened offline from Editor home", async () => {
    const photo = await createTestPhoto({ ownerId: author.id });
    await callHandler(reportPhoto, editor, {
      photoId: photo.id,
      reason: "spam",
    });
    const app = await renderApp({ user: editor, location: "/editor" });
    await screen.findByLabelText("Reports: 1");
    await app.disconnect();

    await pressButton("Reports: 1");

    expect(
      await screen.findByText("Name not available offline"),
    ).toBeOnTheScreen();
    expect(screen.getByText("Photo not available offline")).toBeOnTheScreen();
  });

  test("says that it is offline, and loads on reconnection", async () => {
    await createReportedMessage(["spam"]);
    const app = await renderReports({ isOffline: true });
    expect(await screen.findByText("You're offline")).toBeOnTheScreen();

    await app.reconnect();

    expect(await screen.findByText("Tom")).toBeOnTheScreen();
  });
});

test("Suspensions lifts a suspension", async () => {
  await callHandler(suspendUser, editor, {
    userId: author.id,
    duration: "season",
  });
  await renderApp({ user: editor, location: "/editor/suspensions" });

  await pressButton("Lift the suspension of Tom");
  await pressDialogButton("Lift");

  expect(await screen.findByText("Nobody is suspended")).toBeOnTheScreen();
  expect((await readDocument(`users/${author.id}`)).suspendedUntil).toBeNull();
});

describe("Blocked terms", () => {
  /**
   * The emulator fails the next write to a document whose listener was cut instead of removed, and other
   * tests write this one. The read follows the removal on the same stream, so its response confirms it.
   */
  async function removeListeners({ firestore }) {
    await cleanup();
    await getDocFromServer(doc(firestore, "venues", "absent"));
  }

  async function renderBlockedTerms({ isOffline = false } = {}) {
    const app = await renderApp({
      user: editor,
      location: "/editor/blocked-terms",
      isOffline,
    });
    if (!isOffline) {
      addTestCleanup(() => removeListeners(app.services.firebase));
    }
  }

  async function submitTerms(text) {
    await userEvent.paste(await screen.findByLabelText("Word or phrase"), text);
    await pressButton("Block");
  }

  test("adds a comma-separated list", async () => {
    await renderBlockedTerms();

    await submitTerms("Fake ID, scam");

    expect(await screen.findByText("fake id")).toBeOnTheScreen();
    expect(screen.getByText("scam")).toBeOnTheScreen();
  });

  test("clears the field and accepts a second term", async () => {
    await renderBlockedTerms();
    await submitTerms("scam");
    await screen.findByDisplayValue("");

    await submitTerms("fake id");

    expect(await screen.findByText("fake id")).toBeOnTheScreen();
  });

  test("shows an inline error for a term of only punctuation", async () => {
    await renderBlockedTerms();
    await screen.findByText("No blocked terms yet");

    await submitTerms("***");

    expect(
      await screen.findByText("Each term needs a letter or a digit."),
    ).toBeOnTheScreen();
  });

  test("keeps the typed term when saving fails", async () => {
    await renderBlockedTerms({ isOffline: true });

    await submitTerms("scam");

    expect(
      await screen.findByText("Couldn't add to the list"),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText("Word or phrase")).toHaveDisplayValue("scam");
  });

  test("removes a term", async () => {
    await writeDocument("blockedTerms/current", { terms: ["scam"] });
    await renderBlockedTerms();

    await pressButton("Unblock scam");

    expect(await screen.findByText("No blocked terms yet")).toBeOnTheScreen();
  });
});
