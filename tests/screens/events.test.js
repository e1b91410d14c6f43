import { screen, within } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { updateDocument } from "../support/database";
import {
  enterSearchQuery,
  pressLink,
  setSummerClock,
  waitForButtonLabels,
} from "../support/guideScreens";
import { renderApp, waitForPathname } from "../support/renderApp";
import { buildSummerEvent } from "../support/summerEvents";
import { createTestEvent, createTestVenue } from "../support/testData";
import { pressButton } from "../support/userActions";

const JULY_STAY_SETTINGS = {
  guestStay: { stayStart: "2027-07-08", stayEnd: "2027-07-12" },
};
const QUIZ_FIELDS = buildSummerEvent("Quiz", "07-09T20:00", "07-09T22:00");
const PARTY_FIELDS = buildSummerEvent(
  "Foam Party",
  "07-09T23:00",
  "07-10T05:00",
);

describe("the Events list", () => {
  beforeEach(() => setSummerClock("07-07T12:00"));

  test("shows the title, venue, times and attendee count in a row", async () => {
    const venue = await createTestVenue({ name: "Zenith" });
    await createTestEvent({
      ...PARTY_FIELDS,
      venueId: venue.id,
      attendeeCount: 12,
    });

    await renderApp({ location: "/events" });

    const row = within(
      await screen.findByRole("button", { name: "Foam Party" }),
    );
    expect(await row.findByText("Zenith")).toBeVisible();
    expect(row.getByText("23:00 – 05:00")).toBeVisible();
    expect(row.getByText("12 going")).toBeVisible();
  });

  test("shows 21:30 UTC as 00:30 under Friday, labelled as resort time, on a phone in London", async () => {
    jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(-60);
    await createTestEvent({ startsAt: Date.parse("2027-07-09T21:30Z") });

    await renderApp({ location: "/events" });

    expect(await screen.findByText("00:30 – 04:30")).toBeVisible();
    expect(screen.getByText("Friday 9 July")).toBeVisible();
    expect(screen.getByText("Times are Kavos time")).toBeVisible();
  });

  test("omits the resort time label on a phone in Athens", async () => {
    jest.spyOn(Date.prototype, "getTimezoneOffset").mockReturnValue(-180);
    await createTestEvent(PARTY_FIELDS);

    await renderApp({ location: "/events" });

    await screen.findByText("Foam Party");
    expect(screen.queryByText("Times are Kavos time")).toBeNull();
  });

  test("lists Friday's party as in progress under tonight at 02:00 on Saturday", async () => {
    setSummerClock("07-10T02:00");
    await createTestEvent(PARTY_FIELDS);

    await renderApp({ location: "/events" });

    expect(await screen.findByText("On now")).toBeVisible();
    expect(screen.getByText("Tonight")).toBeVisible();
  });

  test("is recomputed on a return to the foreground", async () => {
    setSummerClock("07-09T21:00");
    await Promise.all([QUIZ_FIELDS, PARTY_FIELDS].map(createTestEvent));
    const app = await renderApp({
      location: "/events",
      localSettings: JULY_STAY_SETTINGS,
    });
    await waitForButtonLabels("event-list", ["Quiz", "Foam Party"]);

    await app.moveToBackground();
    setSummerClock("07-10T02:00");
    await app.moveToForeground();

    expect(await screen.findByText("1 event has ended")).toBeVisible();
    expect(screen.queryByText("Quiz")).toBeNull();
  });

  test("expands the ended events", async () => {
    setSummerClock("07-10T12:00");
    await createTestEvent(QUIZ_FIELDS);
    await renderApp({ location: "/events", localSettings: JULY_STAY_SETTINGS });

    await pressButton("1 event has ended");

    expect(await screen.findByText("Quiz")).toBeVisible();
  });

  test("offers the upcoming events when every listed event has ended", async () => {
    setSummerClock("07-10T12:00");
    await createTestEvent(QUIZ_FIELDS);
    await renderApp({ location: "/events", localSettings: JULY_STAY_SETTINGS });

    await pressButton("See all upcoming events");

    expect(screen.getByRole("tab", { name: "All upcoming" })).toBeSelected();
  });

  test("shows the empty state when no event overlaps the stay", async () => {
    await createTestEvent(
      buildSummerEvent("August Party", "08-09T23:00", "08-10T05:00"),
    );

    await renderApp({ location: "/events", localSettings: JULY_STAY_SETTINGS });

    expect(
      await screen.findByText("No events in your dates yet."),
    ).toBeVisible();
  });

  test.each(["Stay dates", "Set new dates"])(
    "opens the stay form from %j once the stay is over",
    async (buttonName) => {
      setSummerClock("07-20T12:00");
      const app = await renderApp({
        location: "/events",
        localSettings: JULY_STAY_SETTINGS,
      });

      await pressButton(buttonName);

      await waitForPathname(app, "/stay");
    },
  );

  test("shows the cache and its time after an offline restart", async () => {
    await createTestEvent(PARTY_FIELDS);
    const app = await renderApp({ location: "/events" });
    await screen.findByText("Foam Party");

    await app.disconnect();
    await app.restart({ location: "/events" });

    expect(
      await screen.findByText(/^Offline – last updated 12:0\d$/),
    ).toBeVisible();
    expect(screen.getByText("Foam Party")).toBeVisible();
  });

  test("asks for a connection on an offline first launch", async () => {
    await renderApp({ location: "/events", isOffline: true });

    expect(
      await screen.findByText("The guide isn't on this phone yet"),
    ).toBeVisible();
  });

  test("searches venue names offline, ignoring case and accents", async () => {
    const venue = await createTestVenue({ name: "Café Κάβος" });
    await Promise.all(
      [{ ...QUIZ_FIELDS, venueId: venue.id }, PARTY_FIELDS].map(
        createTestEvent,
      ),
    );
    const app = await renderApp({ location: "/events" });
    await screen.findByText("Café Κάβος");
    await app.disconnect();
    await app.restart({ location: "/events" });

    await enterSearchQuery("ΚΑΒΟΣ cafe");

    await waitForButtonLabels("event-list", ["Quiz"]);
  });

  test("widens a search with no result to all upcoming events", async () => {
    await createTestEvent(
      buildSummerEvent("August Party", "08-09T23:00", "08-10T05:00"),
    );
    await renderApp({ location: "/events" });
    await enterSearchQuery("(august");

    await pressButton("Search all upcoming events");

    await waitForButtonLabels("event-list", ["August Party"]);
  });
});

describe("Event detail", () => {
  async function renderEventDetail(fields) {
    const event = await createTestEvent(fields);
    return renderApp({ location: `/events/${event.id}` });
  }

  test("shows the description, times and price", async () => {
    setSummerClock("07-07T12:00");

    await renderEventDetail({
      ...PARTY_FIELDS,
      description: "Wear old shoes.",
      priceText: "€15",
    });

    expect(await screen.findByText("Wear old shoes.")).toBeVisible();
    for (const text of ["23:00", "05:00", "Sat 10 Jul", "€15"]) {
      expect(screen.getByText(text)).toBeVisible();
    }
  });

  test("opens the booking link", async () => {
    await renderEventDetail({ bookingUrl: "https://tickets.example.com/foam" });

    await pressLink("Book");

    expect(openURL).toHaveBeenCalledWith("https://tickets.example.com/foam");
  });

  test("opens the map with the venue selected", async () => {
    const venue = await createTestVenue({ name: "Zenith" });
    const app = await renderEventDetail({ venueId: venue.id });

    await pressButton("Show on map");

    await waitForPathname(app, "/map");
    expect(await screen.findByText("Zenith")).toBeVisible();
  });

  test("shows the reason and disables attendance for a cancelled event", async () => {
    await renderEventDetail({
      status: "cancelled",
      cancellationReason: "High winds",
    });

    expect(
      await screen.findByText("This event has been cancelled"),
    ).toBeVisible();
    expect(screen.getByText("High winds")).toBeVisible();
    expect(screen.getByRole("button", { name: "I'm going" })).toBeDisabled();
  });

  test("reports a deletion that happens while it is open", async () => {
    await renderEventDetail({ id: "party" });
    await screen.findByText("Test Event");

    await updateDocument("events/party", {
      deletedAt: Date.now(),
      updatedAt: Date.now(),
    });

    expect(
      await screen.findByText("This event is no longer listed"),
    ).toBeVisible();
  });

  test("leads from a link to an unknown event to the list", async () => {
    const app = await renderApp({ location: "/events/unknown" });

    await pressButton("See what's on");

    await waitForPathname(app, "/events");
  });

  test("does not report an uncached event as deleted while offline", async () => {
    await renderApp({ location: "/events/unknown", isOffline: true });

    expect(await screen.findByText("You're offline")).toBeVisible();
  });
});
