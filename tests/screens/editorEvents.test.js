import { screen, waitFor } from "@testing-library/react-native";
import { selectPickerValue } from "../support/dateTimePicker";
import {
  createFoamParty,
  renderEditorApp,
  waitForStoredEvents,
} from "../support/editorScreens";
import { enterSearchQuery, selectFilterChip } from "../support/guideScreens";
import { createTestEvent, createTestVenue } from "../support/testData";
import { enterFieldTexts, pressButtons } from "../support/userActions";

function waitForEventRows(expectedLabels) {
  return waitFor(() => {
    const buttons = screen.queryAllByRole("button", { name: /^Actions for / });
    expect(
      buttons.map(({ props }) =>
        props.accessibilityLabel.replace("Actions for ", ""),
      ),
    ).toEqual(expectedLabels);
  });
}

describe("the event form", () => {
  test("creates an event from 22:00 to 02:00 that ends on the next day", async () => {
    const venue = await createTestVenue({ name: "Café Meltemi" });
    await renderEditorApp("/editor/events");

    await pressButtons("New event", "One event");
    await enterFieldTexts({
      Title: "Foam party",
      "Price (optional)": "€15",
      "Booking link (optional)": "https://example.com/foam",
    });
    await pressButtons("Place");
    await enterSearchQuery("cafe");
    await pressButtons("Café Meltemi");
    await selectPickerValue("Start date", "2038-07-09");
    await selectPickerValue("Start time", "22:00");
    await selectPickerValue("End time", "02:00");
    expect(screen.getByRole("button", { name: "End date" })).toHaveTextContent(
      /10 Jul 2038/,
    );
    await pressButtons("Save");

    await waitForEventRows(["Foam party, Fri 9 Jul, 22:00"]);
    await waitForStoredEvents([
      {
        venueId: venue.id,
        startsAt: Date.parse("2038-07-09T19:00Z"),
        endsAt: Date.parse("2038-07-09T23:00Z"),
        priceText: "€15",
        bookingUrl: "https://example.com/foam",
      },
    ]);
  });

  test("shows every invalid field at once", async () => {
    await renderEditorApp("/editor/events/new");

    await enterFieldTexts({ "Booking link (optional)": "www.example.com" });
    await pressButtons("Save");

    expect(await screen.findByText("Fill this in.")).toBeOnTheScreen();
    expect(screen.getByText("Pick a date.")).toBeOnTheScreen();
    expect(screen.getAllByText("Pick a time.")).toHaveLength(2);
    expect(
      screen.getByText("Enter a full address that starts with https://"),
    ).toBeOnTheScreen();
  });

  test("refuses an end before the start until the end is corrected", async () => {
    const event = await createFoamParty("2038-07-09");
    await renderEditorApp(`/editor/events/${event.id}`);
    await selectPickerValue("End date", "2038-07-09");
    await pressButtons("Save");
    await screen.findByText("The event must end after it starts.");

    await selectPickerValue("End date", "2038-07-12");
    await waitFor(() =>
      expect(
        screen.queryByText("The event must end after it starts."),
      ).toBeNull(),
    );
    await pressButtons("Save");

    await waitForStoredEvents([
      { endsAt: Date.parse("2038-07-12T03:00+03:00") },
    ]);
  });

  test("keeps the end of an event that lasts several days", async () => {
    const endsAt = Date.parse("2038-07-12T03:00+03:00");
    const event = await createFoamParty("2038-07-09", { endsAt });
    await renderEditorApp(`/editor/events/${event.id}`);

    await enterFieldTexts({ Title: "Foam weekend" });
    await pressButtons("Save");

    await waitForStoredEvents([{ title: "Foam weekend", endsAt }]);
  });

  test("moves the end of an event that lasts several days with its start date", async () => {
    const event = await createFoamParty("2038-07-09", {
      endsAt: Date.parse("2038-07-12T03:00+03:00"),
    });
    await renderEditorApp(`/editor/events/${event.id}`);

    await selectPickerValue("Start date", "2038-07-10");
    await selectPickerValue("Start date", "2038-07-16");
    await pressButtons("Save");

    await waitForStoredEvents([
      { endsAt: Date.parse("2038-07-19T03:00+03:00") },
    ]);
  });

  test("duplicates an event without its attendees, cancellation or series", async () => {
    await createFoamParty("2038-07-09", {
      attendeeCount: 5,
      status: "cancelled",
      seriesId: "fridays",
    });
    await renderEditorApp("/editor/events");

    await pressButtons("Actions for Foam party, Fri 9 Jul, 23:00", "Duplicate");
    await selectPickerValue("Start date", "2038-07-13");
    await pressButtons("Save");

    await waitForStoredEvents([
      { attendeeCount: 5 },
      {
        title: "Foam party",
        startsAt: Date.parse("2038-07-13T23:00+03:00"),
        attendeeCount: 0,
        status: "scheduled",
        seriesId: null,
      },
    ]);
  });
});

describe("the event list", () => {
  describe("with single, weekly and past events", () => {
    beforeEach(async () => {
      await createFoamParty("2038-07-09", { seriesId: "fridays" });
      await createFoamParty("2038-07-16", { seriesId: "fridays" });
      await createFoamParty("2038-07-10", { title: "Karaoke" });
      await createTestEvent({
        title: "Opening party",
        startsAt: Date.now() - 86_400_000,
      });
      await renderEditorApp("/editor/events");
    });

    test("filters by search", async () => {
      await enterSearchQuery("karaoke");

      await waitForEventRows(["Karaoke, Sat 10 Jul, 23:00"]);
    });

    test("lists the next event of each series under Weekly", async () => {
      await selectFilterChip("Weekly");

      await waitForEventRows(["Foam party, Fri 9 Jul, 23:00"]);
    });

    test("lists the ended events under Past", async () => {
      await selectFilterChip("Past");

      await waitForEventRows([expect.stringMatching(/^Opening party/)]);
    });
  });

  test("cancels an event and all that follow with a reason", async () => {
    await Promise.all(
      ["2038-07-09", "2038-07-16", "2038-07-23"].map((date) =>
        createFoamParty(date, { seriesId: "fridays" }),
      ),
    );
    await renderEditorApp("/editor/events");

    await pressButtons(
      "Actions for Foam party, Fri 16 Jul, 23:00",
      "Cancel event",
      "This and all that follow",
    );
    await enterFieldTexts({ "Reason (optional)": "Pool closed" });
    await pressButtons("Cancel 2 events");

    const cancellation = {
      status: "cancelled",
      cancellationReason: "Pool closed",
    };
    await waitForStoredEvents([
      { status: "scheduled" },
      cancellation,
      cancellation,
    ]);
  });

  test("undoes the only cancellation of a series without asking for a scope", async () => {
    await createFoamParty("2038-07-16", { seriesId: "fridays" });
    await createFoamParty("2038-07-09", {
      seriesId: "fridays",
      status: "cancelled",
      cancellationReason: "High winds",
    });
    await renderEditorApp("/editor/events");

    await pressButtons(
      "Actions for Foam party, Fri 9 Jul, 23:00",
      "Undo cancellation",
    );

    await waitForStoredEvents([
      { status: "scheduled", cancellationReason: null },
      { status: "scheduled" },
    ]);
  });
});
