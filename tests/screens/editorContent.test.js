import { screen } from "@testing-library/react-native";
import { HOUR_MS } from "../../functions/domain/durations";
import { readCollection, updateDocument } from "../support/database";
import { selectPickerValue } from "../support/dateTimePicker";
import {
  renderEditorApp,
  waitForStoredContent,
} from "../support/editorScreens";
import {
  createReportableMessage,
  reportMessageAs,
} from "../support/moderationData";
import { renderApp, waitForPathname } from "../support/renderApp";
import { createTestContent, createTestUser } from "../support/testData";
import { createTestPhoto } from "../support/testPhotos";
import {
  enterFieldTexts,
  pressButtons,
  pressDialogButton,
  selectChoice,
} from "../support/userActions";

async function enterTaxiNumber() {
  const app = await renderEditorApp("/editor/useful-numbers");
  await pressButtons("New number");
  await enterFieldTexts({ Name: "Kavos Taxis", Phone: "+30 26620 00000" });
  await selectChoice("radio", "Transport");
  return app;
}

describe("the editor guard", () => {
  test("shows a guest the lock screen", async () => {
    await renderApp({ location: "/editor" });

    expect(await screen.findByText("Editors only")).toBeOnTheScreen();
  });

  test("shows a holidaymaker the lock screen on a nested route", async () => {
    await renderApp({
      user: await createTestUser(),
      location: "/editor/events/new",
    });

    expect(await screen.findByText("Editors only")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Title")).toBeNull();
  });

  test("closes a changed form when the editor is demoted, and Back leaves the editor", async () => {
    const app = await enterTaxiNumber();

    await updateDocument(`users/${app.editor.id}`, { role: "holidaymaker" });
    await screen.findByText("Editors only");
    await pressButtons("Back");

    await waitForPathname(app, "/");
  });
});

test("Editor home shows the size of each queue", async () => {
  await createTestPhoto({ status: "pending" });
  await createTestPhoto({ status: "pending" });
  await reportMessageAs(
    await createTestUser(),
    await createReportableMessage(await createTestUser()),
  );

  await renderEditorApp("/editor");

  expect(
    await screen.findByRole("button", { name: "Photos: 2" }),
  ).toBeOnTheScreen();
  expect(
    await screen.findByRole("button", { name: "Reports: 1" }),
  ).toBeOnTheScreen();
  expect(
    await screen.findByRole("button", { name: "Suspended: 0" }),
  ).toBeOnTheScreen();
});

test("a list that has never loaded does not claim to be empty", async () => {
  const user = await createTestUser({ role: "editor" });

  await renderApp({ user, location: "/editor/videos", isOffline: true });

  expect(
    await screen.findByText("The guide isn't on this phone yet"),
  ).toBeOnTheScreen();
  expect(screen.queryByText("No videos")).toBeNull();
});

describe("an editor form", () => {
  test("keeps its values when a save fails offline, and saves after reconnecting", async () => {
    const app = await enterTaxiNumber();
    await app.disconnect();
    await screen.findByText("You're offline. Editing needs a connection.");

    await pressButtons("Save");
    await screen.findByText("Not saved");
    await app.reconnect();
    await pressButtons("Save");

    await waitForStoredContent("usefulNumbers", [
      {
        label: "Kavos Taxis",
        group: "transport",
        phone: "+30 26620 00000",
        note: null,
      },
    ]);
  });

  test("creates one record when a save is repeated after a lost response", async () => {
    const app = await enterTaxiNumber();
    const responseDropped = app.dropNextResponse("saveContent");

    await pressButtons("Save");
    await responseDropped;
    await screen.findByText("Not saved");
    await pressButtons("Save");

    await waitForPathname(app, "/editor/useful-numbers");
    expect(await readCollection("usefulNumbers")).toHaveLength(1);
  });

  test("keeps a change to another field that arrives while it is open", async () => {
    const { id } = await createTestContent("usefulNumbers", {
      label: "Taxi",
      group: "transport",
      phone: "+30 26620 00000",
      note: null,
    });
    await renderEditorApp(`/editor/useful-numbers/${id}`);
    await enterFieldTexts({ Name: "Kavos Taxis" });

    await updateDocument(`usefulNumbers/${id}`, {
      label: "Taxi rank",
      note: "Open 24 hours",
      updatedAt: Date.now(),
    });
    await screen.findByDisplayValue("Open 24 hours");
    await pressButtons("Save");

    await waitForStoredContent("usefulNumbers", [
      { label: "Kavos Taxis", note: "Open 24 hours" },
    ]);
  });

  test("stays open with its values when the editor chooses to keep editing", async () => {
    const app = await enterTaxiNumber();

    await app.goBack();
    await pressDialogButton("Keep editing");

    expect(await screen.findByDisplayValue("Kavos Taxis")).toBeOnTheScreen();
  });

  test("closes when the editor discards the changes", async () => {
    const app = await enterTaxiNumber();

    await pressButtons("Cancel");
    await pressDialogButton("Discard");

    await waitForPathname(app, "/editor/useful-numbers");
  });

  test("closes without a question when nothing has changed", async () => {
    const app = await renderEditorApp("/editor/useful-numbers");

    await pressButtons("New number", "Cancel");

    await waitForPathname(app, "/editor/useful-numbers");
  });

  test("says so when its document does not exist", async () => {
    await renderEditorApp("/editor/useful-numbers/unknown");

    expect(
      await screen.findByText("This entry is no longer listed"),
    ).toBeOnTheScreen();
  });
});

describe("announcements", () => {
  test("appear on Home until they expire", async () => {
    await createTestContent("announcements", {
      text: "Road closed",
      expiresAt: Date.now() - HOUR_MS,
    });
    const app = await renderEditorApp("/editor/announcements");

    await pressButtons("New announcement");
    await enterFieldTexts({ Message: "Today's boat party is off: high winds" });
    await selectPickerValue("Show until", "2038-07-10");
    await pressButtons("Save");
    await screen.findByText("On Home until Sat 10 Jul, 06:00");
    await app.navigate("/");

    expect(
      await screen.findByText("Today's boat party is off: high winds"),
    ).toBeOnTheScreen();
    expect(screen.queryByText("Road closed")).toBeNull();
  });

  test("need an expiry in the future", async () => {
    const { id } = await createTestContent("announcements", {
      text: "Road closed",
      expiresAt: Date.now() - HOUR_MS,
    });
    await renderEditorApp(`/editor/announcements/${id}`);

    await pressButtons("Save");

    expect(
      await screen.findByText("Pick a time that is still to come."),
    ).toBeOnTheScreen();
  });
});
