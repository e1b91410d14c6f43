import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { TextInput } from "react-native";
import { readCollection } from "../support/database";
import {
  renderEditorApp,
  waitForStoredContent,
} from "../support/editorScreens";
import { setPickedImage } from "../support/mocks/expo-image-picker";
import { setLocationState } from "../support/mocks/expo-location";
import { createTestEvent, createTestVenue } from "../support/testData";
import { createJpeg } from "../support/testImages";
import {
  enterFieldTexts,
  pressButtons,
  pressDialogButton,
} from "../support/userActions";

async function openVenueForm(overrides) {
  const venue = await createTestVenue({
    name: "Blue Bar",
    lat: 39.38,
    lon: 20.11,
    ...overrides,
  });
  await renderEditorApp("/editor/venues");
  await pressButtons(venue.name);
}

describe("placing a venue", () => {
  test("accepts coordinates with decimal commas", async () => {
    await openVenueForm();

    await enterFieldTexts({ Coordinates: "39,386 20,113" });
    await pressButtons("Save");

    await waitForStoredContent("venues", [{ lat: 39.386, lon: 20.113 }]);
  });

  test("takes the coordinates of a tap on the map", async () => {
    await openVenueForm();

    await fireEvent.press(await screen.findByTestId("map-view"), {
      nativeEvent: {
        coordinate: { latitude: 39.38712349, longitude: 20.1141 },
      },
    });

    expect(
      await screen.findByDisplayValue("39.387123, 20.1141"),
    ).toBeOnTheScreen();
  });

  test("takes the current position", async () => {
    setLocationState({
      requestResult: "granted",
      coordinates: { lat: 39.39, lon: 20.112 },
    });
    await openVenueForm();

    await pressButtons("Use my position");

    expect(await screen.findByDisplayValue("39.39, 20.112")).toBeOnTheScreen();
  });

  test("offers Settings when the location permission is denied", async () => {
    setLocationState({ status: "denied" });
    await openVenueForm();

    await pressButtons("Use my position");

    expect(
      await screen.findByRole("button", { name: "Open Settings" }),
    ).toBeOnTheScreen();
  });

  test("warns of swapped latitude and longitude, and swaps them back", async () => {
    await openVenueForm();

    await enterFieldTexts({ Coordinates: "20.113, 39.386" });
    expect(
      await screen.findByText("This point is far from Kavos"),
    ).toBeOnTheScreen();
    await pressButtons("Swap them");

    expect(await screen.findByDisplayValue("39.386, 20.113")).toBeOnTheScreen();
  });

  test("saves a distant point only after a confirmation", async () => {
    await openVenueForm();
    await enterFieldTexts({ Coordinates: "37.98, 23.72" });

    await pressButtons("Save");
    await screen.findByText("Save a place far from Kavos?");
    expect(await readCollection("venues")).toMatchObject([{ lat: 39.38 }]);
    await pressDialogButton("Save anyway");

    await waitForStoredContent("venues", [{ lat: 37.98, lon: 23.72 }]);
  });

  test("explains that a shortened map link has no coordinates", async () => {
    await openVenueForm();

    await enterFieldTexts({ Coordinates: "https://maps.app.goo.gl/abc" });
    await pressButtons("Save");

    expect(
      await screen.findByText(/This link doesn't contain coordinates/),
    ).toBeOnTheScreen();
  });
});

describe("a venue's photos", () => {
  test("are added from the library or by address, and removed", async () => {
    await setPickedImage(await createJpeg());
    await openVenueForm({ imageUrls: ["https://example.com/old.jpg"] });

    await pressButtons("Choose from library");
    await screen.findByLabelText("Address of photo 2");
    await pressButtons("Add by address");
    await enterFieldTexts({
      "Address of photo 3": "https://example.com/new.jpg",
    });
    await pressButtons("Remove photo 1", "Save");

    await waitForStoredContent("venues", [
      {
        imageUrls: [
          expect.stringContaining(`${process.env.MEDIA_BASE_URL}/media/`),
          "https://example.com/new.jpg",
        ],
      },
    ]);
  });

  test("show an error at an invalid address", async () => {
    await openVenueForm({ imageUrls: ["https://example.com/old.jpg"] });

    await enterFieldTexts({
      "Address of photo 1": "http://example.com/old.jpg",
    });
    await pressButtons("Save");

    expect(
      await screen.findByText("Enter a full address that starts with https://"),
    ).toBeOnTheScreen();
  });

  test("focus the invalid address when a save is refused", async () => {
    await openVenueForm({ imageUrls: ["https://example.com/old.jpg"] });

    await pressButtons("Add by address", "Save");

    await waitFor(() => {
      const focusedInput = TextInput.prototype.focus.mock.contexts.at(-1);
      expect(focusedInput.props.accessibilityLabel).toBe("Address of photo 2");
    });
  });
});

describe("deleting a venue", () => {
  test("returns to the list without it", async () => {
    await openVenueForm();

    await pressButtons("Delete place");
    await pressDialogButton("Delete");

    expect(await screen.findByText("No places")).toBeOnTheScreen();
  });

  test("is refused with the titles of its upcoming events", async () => {
    await createTestEvent({ title: "Foam party", venueId: "blue-bar" });
    await createTestEvent({
      title: "Karaoke",
      venueId: "blue-bar",
      startsAt: Date.parse("2038-07-09T20:00Z"),
    });
    await openVenueForm({ id: "blue-bar" });

    await pressButtons("Delete place");
    await pressDialogButton("Delete");

    expect(
      await screen.findByText(/2 events: Foam party, Karaoke$/),
    ).toBeOnTheScreen();
  });
});
