import { fireEvent, screen, userEvent } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import { HOUR_MS } from "../../functions/domain/durations";
import {
  getWatcherCount,
  setLocationState,
} from "../support/mocks/expo-location";
import { renderApp, waitForPathname } from "../support/renderApp";
import { createTestEvent, createTestVenue } from "../support/testData";
import { pressButton } from "../support/userActions";
import { waitUntil } from "../support/waitUntil";

const HOTEL = { name: "Hotel Eleni", lat: 39.39, lon: 20.11 };

function getAccommodationCoordinate() {
  return screen.getByTestId("map-marker-_accommodation").props.coordinate;
}

describe("venue pins", () => {
  test("a category chip hides the other pins", async () => {
    await createTestVenue({ name: "Blue Bar" });
    await createTestVenue({ name: "South Beach", category: "beach" });
    await renderApp({ location: "/map" });
    await screen.findByRole("button", { name: "Blue Bar" });

    await userEvent.press(screen.getByRole("tab", { name: "Beach" }));

    expect(screen.queryByRole("button", { name: "Blue Bar" })).toBeNull();
    expect(
      screen.getByRole("button", { name: "South Beach" }),
    ).toBeOnTheScreen();
  });

  test("a pin's card opens the venue", async () => {
    const venue = await createTestVenue({ name: "Blue Bar" });
    const app = await renderApp({ location: "/map" });

    await pressButton("Blue Bar");
    await pressButton("Open Blue Bar");

    expect(app.getPathname()).toBe(`/venues/${venue.id}`);
  });

  test("a pin's card opens the next event that is not cancelled", async () => {
    const { id: venueId } = await createTestVenue();
    await createTestEvent({
      venueId,
      status: "cancelled",
      startsAt: Date.now() + HOUR_MS,
    });
    const event = await createTestEvent({ venueId, title: "Foam party" });
    const app = await renderApp({ location: `/map?venueId=${venueId}` });

    await pressButton("Next event: Foam party");

    expect(app.getPathname()).toBe(`/events/${event.id}`);
  });

  test("a pin's card shows the distance to the venue", async () => {
    setLocationState({
      status: "granted",
      coordinates: { lat: 39.386, lon: 20.113 },
    });
    const venue = await createTestVenue({
      category: "pub",
      lat: 39.386,
      lon: 20.117,
    });

    await renderApp({ location: `/map?venueId=${venue.id}` });

    expect(await screen.findByText("Pub · 340 m away")).toBeOnTheScreen();
  });

  test("Show on map centres on the venue's selected pin", async () => {
    const venue = await createTestVenue({
      name: "Blue Bar",
      lat: 39.38,
      lon: 20.115,
    });
    await renderApp({ location: `/venues/${venue.id}` });

    await pressButton("Show on map");

    expect(
      await screen.findByRole("button", { name: "Blue Bar", selected: true }),
    ).toBeOnTheScreen();
    expect(screen.getByTestId("map-view").props.initialRegion).toMatchObject({
      latitude: 39.38,
      longitude: 20.115,
    });
  });
});

describe("the user's location", () => {
  test("is shown once the user allows it", async () => {
    setLocationState({ requestResult: "granted" });

    await renderApp({ location: "/map" });

    await waitUntil(() =>
      expect(screen.getByTestId("map-view")).toHaveProp(
        "showsUserLocation",
        true,
      ),
    );
  });

  test("is no longer read once another screen covers the map", async () => {
    setLocationState({ status: "granted" });
    const app = await renderApp({ location: "/map" });
    await waitUntil(() => getWatcherCount() === 1);

    await app.navigate("/weather");

    await waitUntil(() => expect(getWatcherCount()).toBe(0));
  });

  test("can be allowed in Settings after a denial", async () => {
    setLocationState({ status: "denied" });
    await renderApp({ location: "/map" });

    await pressButton("Open Settings");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });
});

describe("the accommodation pin", () => {
  test("set offline by tapping the map, it is on the map after a restart", async () => {
    const app = await renderApp({
      location: "/accommodation",
      isOffline: true,
    });
    await userEvent.paste(
      await screen.findByLabelText("Name"),
      " Hotel  Eleni ",
    );
    await fireEvent.press(screen.getByTestId("map-view"), {
      nativeEvent: { coordinate: { latitude: 39.39, longitude: 20.11 } },
    });
    await pressButton("Save");

    await app.restart({ location: "/map" });

    expect(
      await screen.findByRole("button", { name: "Hotel Eleni" }),
    ).toBeOnTheScreen();
    expect(getAccommodationCoordinate()).toEqual({
      latitude: 39.39,
      longitude: 20.11,
    });
  });

  test("can be placed at the user's position", async () => {
    setLocationState({
      requestResult: "granted",
      coordinates: { lat: 39.381, lon: 20.114 },
    });
    await renderApp({ location: "/accommodation" });

    await pressButton("Use my position");

    await waitUntil(() =>
      expect(getAccommodationCoordinate()).toEqual({
        latitude: 39.381,
        longitude: 20.114,
      }),
    );
  });

  test("is not placed at an approximate position", async () => {
    setLocationState({
      status: "granted",
      coordinates: HOTEL,
      accuracyMeters: 2000,
    });
    await renderApp({ location: "/accommodation" });

    await pressButton("Use my position");

    await screen.findByText("Your position could be 2.0 km out");
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  test("keeps a typed name when the user cancels going back", async () => {
    await renderApp({ location: "/accommodation" });
    await userEvent.paste(await screen.findByLabelText("Name"), "Villa Rosa");

    await pressButton("Back");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Name")).toHaveDisplayValue("Villa Rosa");
  });

  test.each([
    ["saving a new name", "Villa Rosa", "Save"],
    ["going back with no change", "Hotel Eleni", "Back"],
  ])(
    "closes its form without a question after %s",
    async (title, name, buttonName) => {
      const app = await renderApp({
        location: "/accommodation",
        localSettings: { accommodationLocation: HOTEL },
      });
      await userEvent.paste(await screen.findByLabelText("Name"), name);

      await pressButton(buttonName);

      await waitForPathname(app, "/");
    },
  );

  test("refuses a name over 40 characters", async () => {
    await renderApp({
      location: "/accommodation",
      localSettings: { accommodationLocation: HOTEL },
    });

    await userEvent.paste(await screen.findByLabelText("Name"), "H".repeat(41));

    expect(screen.getByText("Use at most 40 characters.")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save" })).toBeDisabled();
  });

  test("can be removed", async () => {
    const app = await renderApp({
      location: "/emergency-assistance",
      localSettings: { accommodationLocation: HOTEL },
    });
    await app.navigate("/accommodation");

    await pressButton("Remove pin");
    await pressButton("Remove");

    expect(
      await screen.findByText("Save where you're staying"),
    ).toBeOnTheScreen();
  });
});
