import { screen } from "@testing-library/react-native";
import { setLocationState } from "../support/mocks/expo-location";
import { renderApp } from "../support/renderApp";
import { createTestVenue } from "../support/testData";

test("with location denied, the map shows the resort, its pins and a banner", async () => {
  await createTestVenue({ name: "Blue Bar" });
  await createTestVenue({ name: "South Beach", category: "beach" });
  setLocationState({ status: "denied" });

  await renderApp({ location: "/map" });

  expect(
    await screen.findByRole("button", { name: "Blue Bar" }),
  ).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "South Beach" })).toBeOnTheScreen();
  expect(screen.getByTestId("map-view").props).toMatchObject({
    initialRegion: { latitude: 39.386, longitude: 20.113 },
    showsUserLocation: false,
  });
  expect(
    screen.getByText(/doesn't have permission to use your location/),
  ).toBeOnTheScreen();
});
