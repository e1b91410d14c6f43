import { screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { Share } from "react-native";
import { setLocationState } from "../support/mocks/expo-location";
import { renderApp } from "../support/renderApp";
import { createTestContent, createTestVenue } from "../support/testData";
import { pressButton } from "../support/userActions";
import { waitUntil } from "../support/waitUntil";

const LOCATION = "/emergency-assistance";
const USER_COORDINATES = { lat: 39.38712, lon: 20.11345 };

/** Syncs a venue and three local numbers, then opens the screen with no connection. */
async function renderOfflineScreen() {
  await createTestVenue({ name: "Blue Bar", lat: 39.386, lon: 20.1134 });
  await createTestContent("usefulNumbers", {
    label: "Kavos Clinic",
    group: "medical",
    phone: "26620 00001",
  });
  await createTestContent("usefulNumbers", {
    label: "Pharmacy",
    group: "medical",
    phone: "26620 00002",
  });
  await createTestContent("usefulNumbers", {
    label: "Taxi rank",
    group: "transport",
    phone: "26620 00003",
  });
  const app = await renderApp({ location: "/venues" });
  await screen.findByText("Blue Bar");
  await app.navigate("/useful-numbers");
  await screen.findByText("Taxi rank");
  await app.disconnect();
  await app.restart({ location: LOCATION });
}

test.each(["/", "/events", "/venues", "/chat", "/more"])(
  "with no cache and no connection, the 112 dialog is two taps from %s",
  async (location) => {
    await renderApp({ location, isOffline: true });

    await pressButton("Help");
    await pressButton("Call 112");

    expect(await screen.findByTestId("confirm-dialog")).toHaveTextContent(
      /112/,
    );
  },
);

test.each([
  ["the police", ["Call Police"], "tel:100"],
  ["the only taxi", ["Call Taxi"], "tel:2662000003"],
  [
    "one of two medical numbers",
    ["Call Medical centre", "Kavos Clinic"],
    "tel:2662000001",
  ],
])(
  "offline, it dials %s after a confirmation",
  async (title, buttonNames, expectedUrl) => {
    await renderOfflineScreen();

    for (const buttonName of [...buttonNames, "Call"]) {
      await pressButton(buttonName);
    }

    await waitUntil(() => expect(openURL).toHaveBeenCalledWith(expectedUrl));
  },
);

test("offers the ambulance when no medical centre has been synced", async () => {
  await renderApp({ location: LOCATION, isOffline: true });

  expect(
    await screen.findByRole("button", { name: "Call Ambulance" }),
  ).toBeOnTheScreen();
});

test("shows the number when the device cannot dial", async () => {
  openURL.mockRejectedValueOnce(new Error("Unable to open URL: tel:112"));
  await renderApp({ location: LOCATION });

  await pressButton("Call 112");
  await pressButton("Call");

  expect(
    await screen.findByText(
      "This device can't make calls. Dial 112 on a phone.",
    ),
  ).toBeOnTheScreen();
});

test("offline, it shows the coordinates and the nearest venue", async () => {
  setLocationState({ status: "granted", coordinates: USER_COORDINATES });

  await renderOfflineScreen();

  expect(await screen.findByText("39.38712, 20.11345")).toBeOnTheScreen();
  expect(screen.getByText("Blue Bar")).toBeOnTheScreen();
});

test("sends the position through the share sheet", async () => {
  const shareSpy = jest
    .spyOn(Share, "share")
    .mockResolvedValue({ action: "sharedAction" });
  setLocationState({ status: "granted", coordinates: USER_COORDINATES });
  await renderOfflineScreen();

  await pressButton("Send my location");

  expect(shareSpy).toHaveBeenCalledWith({
    message:
      "I'm about 120 m north of Blue Bar. My position is 39.38712, 20.11345",
  });
});

test("offline, it gives the distance and direction of the accommodation", async () => {
  setLocationState({
    status: "granted",
    coordinates: { lat: 39.386, lon: 20.113 },
  });
  const accommodationLocation = {
    name: "Hotel Eleni",
    lat: 39.386,
    lon: 20.117,
  };

  await renderApp({
    location: LOCATION,
    isOffline: true,
    localSettings: { accommodationLocation },
  });

  expect(
    await screen.findByRole("button", { name: "Hotel Eleni, 340 m east" }),
  ).toBeOnTheScreen();
});

test.each([
  ["location denied", { status: "denied" }, /doesn't have permission/],
  [
    "location services off",
    { status: "granted", isServiceEnabled: false },
    /switched off/,
  ],
  ["no fix yet", { status: "granted" }, /^Finding your position/],
  [
    "a position far from the resort",
    { status: "granted", coordinates: { lat: 39.62, lon: 19.92 } },
    "You're 31 km north-west of the centre of Kavos.",
  ],
])("explains %s", async (title, locationState, expectedText) => {
  setLocationState(locationState);

  await renderApp({ location: LOCATION });

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

describe("a fix that is accurate to 2 km", () => {
  const APPROXIMATE_STATE = {
    status: "granted",
    coordinates: USER_COORDINATES,
    accuracyMeters: 2000,
  };

  test("has a warning in place of the nearest venue", async () => {
    setLocationState(APPROXIMATE_STATE);

    await renderOfflineScreen();

    expect(
      await screen.findByText("Your position could be 2.0 km out"),
    ).toBeOnTheScreen();
    expect(screen.queryByText(/^Nearest place/)).toBeNull();
  });

  test("is shared with its accuracy", async () => {
    const shareSpy = jest.spyOn(Share, "share").mockResolvedValue({});
    setLocationState(APPROXIMATE_STATE);
    await renderApp({ location: LOCATION });

    await pressButton("Send my location");

    expect(shareSpy).toHaveBeenCalledWith({
      message: "I'm within about 2.0 km of 39.38712, 20.11345",
    });
  });
});
