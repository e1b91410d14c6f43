import { screen } from "@testing-library/react-native";
import { Share } from "react-native";
import { createTestAttendance } from "../support/chatData";
import { waitForDocument } from "../support/database";
import { setSummerClock, waitForButtonLabels } from "../support/guideScreens";
import { renderApp, waitForPathname } from "../support/renderApp";
import { buildSummerEvent } from "../support/summerEvents";
import { createTestEvent, createTestUser } from "../support/testData";
import { pressButton } from "../support/userActions";

const ATTENDED_EVENTS_PATH = "/events?scope=attended";
const PARTY_FIELDS = buildSummerEvent(
  "Foam Party",
  "07-09T23:00",
  "07-10T05:00",
);
const DISCO_FIELDS = buildSummerEvent(
  "Silent Disco",
  "07-10T01:00",
  "07-10T03:00",
);
const CANCELLED_TRIP_FIELDS = buildSummerEvent(
  "Boat Trip",
  "07-09T11:00",
  "07-09T16:00",
  { status: "cancelled" },
);

async function renderAsAttendee(eventFieldsList, location) {
  const user = await createTestUser();
  for (const eventFields of eventFieldsList) {
    const event = await createTestEvent({ ...eventFields, attendeeCount: 1 });
    await createTestAttendance(user, event);
  }
  return renderApp({ user, location });
}

describe("the attendance toggle", () => {
  test("adds the user to the count", async () => {
    const event = await createTestEvent({ attendeeCount: 4 });
    await renderApp({
      user: await createTestUser(),
      location: `/events/${event.id}`,
    });

    await pressButton("I'm going");

    expect(await screen.findByText("5 going")).toBeVisible();
    await waitForDocument(`events/${event.id}`, { attendeeCount: 5 });
  });

  test.each([
    ["scheduled", "You're going"],
    ["cancelled", "Remove from my plan"],
  ])("withdraws from a %s event through %j", async (status, buttonName) => {
    await renderAsAttendee([{ id: "party", status }], "/events/party");

    await pressButton(buttonName);

    expect(await screen.findByText("0 going")).toBeVisible();
    await waitForDocument("events/party", { attendeeCount: 0 });
  });
});

describe("the attended events", () => {
  beforeEach(() => setSummerClock("07-07T12:00"));

  test("are listed alone after an offline restart", async () => {
    await createTestEvent(DISCO_FIELDS);
    const app = await renderAsAttendee([PARTY_FIELDS], ATTENDED_EVENTS_PATH);
    await screen.findByText("Foam Party");

    await app.disconnect();
    await app.restart({ location: ATTENDED_EVENTS_PATH });

    await waitForButtonLabels("event-list", ["Foam Party"]);
  });

  test("carry a warning where two overlap", async () => {
    await renderAsAttendee([PARTY_FIELDS, DISCO_FIELDS], ATTENDED_EVENTS_PATH);

    expect(await screen.findByText("Overlaps with Silent Disco")).toBeVisible();
    expect(screen.getByText("Overlaps with Foam Party")).toBeVisible();
  });

  test("show a cancellation", async () => {
    await renderAsAttendee([CANCELLED_TRIP_FIELDS], ATTENDED_EVENTS_PATH);

    expect(await screen.findByText("Cancelled")).toBeVisible();
  });

  test("are shared as text while offline", async () => {
    const shareSpy = jest
      .spyOn(Share, "share")
      .mockResolvedValue({ action: "sharedAction" });
    const app = await renderAsAttendee([PARTY_FIELDS], ATTENDED_EVENTS_PATH);
    await screen.findByText("Foam Party");
    await app.disconnect();

    await pressButton("Share my plan");

    expect(shareSpy).toHaveBeenCalledWith({
      message:
        "My plan in Kavos\n\nFriday 9 July\n23:00 – 05:00 Foam Party\n\nTimes are Kavos time.",
    });
  });

  test("are represented on Home by the next one that is not cancelled", async () => {
    await renderAsAttendee(
      [CANCELLED_TRIP_FIELDS, PARTY_FIELDS, DISCO_FIELDS],
      "/",
    );

    await waitForButtonLabels("next-attended-event", [
      "See all: My plan",
      "Foam Party",
    ]);
  });

  test("have a cancellation announced on Home", async () => {
    await renderAsAttendee([CANCELLED_TRIP_FIELDS], "/");

    expect(
      await screen.findByText("Cancelled: Fri 9 Jul · 11:00"),
    ).toBeVisible();
  });

  test("open from Home", async () => {
    await renderAsAttendee([PARTY_FIELDS], "/");

    await pressButton("See all: My plan");

    expect(await screen.findByRole("tab", { name: "My plan" })).toBeSelected();
  });

  test("have an empty state", async () => {
    await renderAsAttendee([], ATTENDED_EVENTS_PATH);

    expect(await screen.findByText("Nothing in your plan yet")).toBeVisible();
  });

  test("prompt a guest to sign in", async () => {
    const app = await renderApp({ location: ATTENDED_EVENTS_PATH });

    await pressButton("Sign in");

    await waitForPathname(app, "/sign-in");
  });
});
