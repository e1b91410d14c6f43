import { screen } from "@testing-library/react-native";
import { selectPickerValue } from "../support/dateTimePicker";
import {
  createFoamParty,
  renderEditorApp,
  waitForStoredEvents,
} from "../support/editorScreens";
import { startEventSyncClient } from "../support/eventSyncClient";
import { waitForPathname } from "../support/renderApp";
import { createTestVenue } from "../support/testData";
import {
  enterFieldTexts,
  pressButtons,
  pressDialogButton,
  selectChoice,
} from "../support/userActions";
import { waitUntil } from "../support/waitUntil";

async function enterFridaySeries() {
  await createTestVenue({ id: "elektra", name: "Elektra" });
  await pressButtons("New event", "Weekly series", "Place", "Elektra");
  await enterFieldTexts({ Title: "Foam party" });
  await selectChoice("checkbox", "Friday");
  await selectPickerValue("Start time", "23:00");
  await selectPickerValue("End time", "04:00");
  await selectPickerValue("From", "2038-05-03");
  await selectPickerValue("Until", "2038-10-03");
}

describe("a weekly series", () => {
  test("previews its dates", async () => {
    await renderEditorApp("/editor/events");
    await enterFridaySeries();

    expect(screen.getByText("Creates 22 events")).toBeOnTheScreen();
    expect(screen.getByText("2, 9, 16, 23, 30")).toBeOnTheScreen();
  });

  test("is stored once when the first response is lost", async () => {
    const app = await renderEditorApp("/editor/events");
    await enterFridaySeries();

    const responseDropped = app.dropNextResponse("saveEventSeries");
    await pressButtons("Save");
    await responseDropped;
    await screen.findByText("Not saved");
    await pressButtons("Save");

    await waitForPathname(app, "/editor/events");
    await waitForStoredEvents(
      Array(22).fill({ title: "Foam party", venueId: "elektra" }),
    );
  });

  test("asks for no scope when one of its events is saved unchanged", async () => {
    await createFoamParty("2038-07-09", { seriesId: "fridays" });
    await createFoamParty("2038-07-16", { seriesId: "fridays" });
    await renderEditorApp("/editor/events");

    await pressButtons("Foam party, Fri 9 Jul, 23:00", "Save");

    expect(await screen.findByText("Saved")).toBeOnTheScreen();
  });

  test("reaches clients that were offline while it was entered, edited and one night was deleted", async () => {
    const emptyClient = await startEventSyncClient();
    emptyClient.disconnect();
    const app = await renderEditorApp("/editor/events");
    await enterFridaySeries();
    await pressButtons("Save");
    await waitForPathname(app, "/editor/events");
    const staleClient = await startEventSyncClient();
    staleClient.disconnect();

    await pressButtons("Foam party, Fri 21 May, 23:00");
    await enterFieldTexts({ Title: "Paint party" });
    await pressButtons("Save", "This and all that follow");
    await pressButtons(
      "Actions for Foam party, Fri 14 May, 23:00",
      "Delete",
      "Only this event",
    );
    await pressDialogButton("Delete");
    const storedEvents = await waitForStoredEvents([
      { title: "Foam party" },
      ...Array(20).fill({ title: "Paint party" }),
    ]);
    expect([
      emptyClient.getEvents().length,
      staleClient.getEvents().length,
    ]).toEqual([0, 22]);
    await Promise.all([emptyClient.reconnect(), staleClient.reconnect()]);

    expect(await screen.findByText("21 events")).toBeOnTheScreen();
    await waitUntil(() =>
      expect(emptyClient.getEvents()).toEqual(storedEvents),
    );
    await waitUntil(() =>
      expect(staleClient.getEvents()).toEqual(storedEvents),
    );
  });
});
