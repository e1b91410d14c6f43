import { fireEvent, screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { getForegroundPermissionsAsync } from "expo-location";
import { DAY_MS } from "../../functions/domain/durations";
import {
  enterSearchQuery,
  selectFilterChip,
  waitForButtonLabels,
} from "../support/guideScreens";
import { setLocationState } from "../support/mocks/expo-location";
import { renderApp } from "../support/renderApp";
import { createTestEvent, createTestVenue } from "../support/testData";
import { pressButton } from "../support/userActions";

describe("the Places list", () => {
  async function renderVenueList() {
    await createTestVenue({ name: "Anchor", category: "pub", lat: 39.389 });
    await createTestVenue({ name: "Café Luna", category: "other" });
    await createTestVenue({ name: "Zenith", category: "club", featured: true });
    const app = await renderApp({ location: "/venues" });
    await screen.findByText("Anchor");
    return app;
  }

  test("lists every category, with featured venues first", async () => {
    await renderVenueList();

    await waitForButtonLabels("venue-list", ["Zenith", "Anchor", "Café Luna"]);
  });

  test("filters by category", async () => {
    await renderVenueList();

    await selectFilterChip("Pub");

    await waitForButtonLabels("venue-list", ["Anchor"]);
  });

  test("has an empty state for a category", async () => {
    await renderVenueList();

    await selectFilterChip("Beach");

    expect(await screen.findByText("No places here yet.")).toBeVisible();
  });

  test("searches after an offline restart", async () => {
    const app = await renderVenueList();
    await app.disconnect();
    await app.restart({ location: "/venues" });

    await enterSearchQuery("cafe");

    await waitForButtonLabels("venue-list", ["Café Luna"]);
  });

  test("shows distances when location is already allowed", async () => {
    setLocationState({
      status: "granted",
      coordinates: { lat: 39.386, lon: 20.113 },
    });

    await renderVenueList();

    expect(await screen.findByText("Pub · 330 m away")).toBeVisible();
  });

  test("opens one detail screen after a double tap on a row", async () => {
    const app = await renderVenueList();
    const row = screen.getByRole("button", { name: "Anchor" });

    await fireEvent.press(row);
    await fireEvent.press(row);
    await app.goBack();

    expect(app.getPathname()).toBe("/venues");
  });

  test("does not request the location permission", async () => {
    await renderVenueList();

    expect(await getForegroundPermissionsAsync()).toMatchObject({
      status: "undetermined",
    });
  });
});

describe("Venue detail", () => {
  async function renderVenueDetail(fields) {
    await createTestVenue({ id: "zenith", name: "Zenith", ...fields });
    return renderApp({ location: "/venues/zenith" });
  }

  test("shows the description and opening hours", async () => {
    await renderVenueDetail({
      description: "Two floors.",
      hours: "23:00 to 06:00",
    });

    expect(await screen.findByText("Two floors.")).toBeVisible();
    expect(screen.getByText("23:00 to 06:00")).toBeVisible();
  });

  test("dials the phone number after a confirmation", async () => {
    await renderVenueDetail({ phone: "+30 210 779 3777" });

    await pressButton("Call +30 210 779 3777");
    await pressButton("Call");

    expect(openURL).toHaveBeenCalledWith("tel:+302107793777");
  });

  test("opens the viewer at the pressed photo", async () => {
    await renderVenueDetail({
      imageUrls: ["https://example.com/1.jpg", "https://example.com/2.jpg"],
    });

    await pressButton("Photo 2 of 2");

    expect(await screen.findByText("2 of 2")).toBeVisible();
  });

  test("lists the venue's upcoming events five at a time", async () => {
    for (const dayOffset of [-1, 1, 2, 3, 4, 5, 6]) {
      await createTestEvent({
        title: "Foam Party",
        venueId: "zenith",
        startsAt: Date.now() + dayOffset * DAY_MS,
      });
    }
    await renderVenueDetail();
    expect(await screen.findAllByText("Foam Party")).toHaveLength(5);

    await pressButton("Show more events");

    expect(screen.getAllByText("Foam Party")).toHaveLength(6);
  });

  test("reports a deleted venue", async () => {
    await renderVenueDetail({ deletedAt: Date.now() });

    expect(
      await screen.findByText("This place is no longer listed"),
    ).toBeVisible();
  });
});
