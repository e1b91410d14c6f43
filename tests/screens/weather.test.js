import { screen, userEvent } from "@testing-library/react-native";
import { DAY_MS, HOUR_MS } from "../../functions/domain/durations";
import { writeTestForecast } from "../support/forecastData";
import { renderApp } from "../support/renderApp";
import { advanceClock } from "../support/testClock";

// Noon in the resort, so that no test crosses midnight.
beforeEach(() => advanceClock(Date.parse("2027-07-09T09:00Z") - Date.now()));

test("says that the forecast is unavailable with no cache and no connection", async () => {
  await writeTestForecast();

  await renderApp({ location: "/weather", isOffline: true });

  expect(await screen.findByText("Forecast unavailable")).toBeOnTheScreen();
});

test("Try again reads the forecast", async () => {
  await renderApp({ location: "/weather" });
  const retryButton = await screen.findByRole("button", { name: "Try again" });
  await writeTestForecast({ firstHighC: 31 });

  await userEvent.press(retryButton);

  expect(await screen.findByText("35°")).toBeOnTheScreen();
});

test("a forecast that is two days old keeps its real dates", async () => {
  await writeTestForecast({ fetchedAt: Date.now() - 2 * DAY_MS });

  await renderApp({ location: "/weather" });

  const dayNames = await screen.findAllByText(/^(\w+day|Tomorrow)$/);
  expect(dayNames.map((element) => element.props.children)).toEqual([
    "Wednesday",
    "Thursday",
    "Today",
    "Tomorrow",
    "Sunday",
  ]);
});

test("reads the forecast again on a return to the foreground after 3 hours", async () => {
  await writeTestForecast({ firstHighC: 31 });
  const app = await renderApp({ location: "/weather" });
  await screen.findByText("35°");
  await app.moveToBackground();
  advanceClock(3.1 * HOUR_MS);
  await writeTestForecast({ firstHighC: 21 });

  await app.moveToForeground();

  expect(await screen.findByText("25°")).toBeOnTheScreen();
});
