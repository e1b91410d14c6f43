import { captureException } from "@sentry/react-native";
import { screen } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { Text } from "react-native";
import { renderApp } from "../support/renderApp";
import { pressButton } from "../support/userActions";

const RENDER_ERROR = new Error("MapCanvas failed to render");

/** Opens the Map with a MapCanvas that throws, and returns that mock component. */
async function openFailingScreen() {
  // React logs every error that a boundary catches.
  jest.spyOn(console, "error").mockImplementation(() => {});
  const MapCanvas = jest.fn(() => {
    throw RENDER_ERROR;
  });
  const app = await renderApp({ services: { MapCanvas } });
  await app.navigate("/map");
  await screen.findByText("Something went wrong");
  return { app, MapCanvas };
}

test("reports the error of a screen that fails to render", async () => {
  await openFailingScreen();

  expect(captureException).toHaveBeenCalledWith(RENDER_ERROR);
});

test("dials the police from the error screen", async () => {
  await openFailingScreen();

  await pressButton("Useful numbers");
  await pressButton(/Police/);
  await pressButton("Call");

  expect(openURL).toHaveBeenCalledWith("tel:100");
});

test("returns to Home on retry, even if the screen would fail again", async () => {
  await openFailingScreen();

  await pressButton("Try again");

  expect(await screen.findByTestId("tab-index")).toBeOnTheScreen();
});

test("opens the screen after a retry once the fault has passed", async () => {
  const { app, MapCanvas } = await openFailingScreen();
  MapCanvas.mockImplementation(() => <Text>Recovered map</Text>);

  await pressButton("Try again");
  await app.navigate("/map");

  expect(await screen.findByText("Recovered map")).toBeOnTheScreen();
});
