import { screen } from "@testing-library/react-native";
import { writeTestForecast } from "../support/forecastData";
import { renderApp } from "../support/renderApp";

test("offline, Weather shows the five cached days with the offline note", async () => {
  await writeTestForecast({ firstHighC: 31 });
  const app = await renderApp();
  await screen.findByRole("button", { name: /^Today's weather/ });
  await app.disconnect();

  await app.restart({ location: "/weather" });

  expect(await screen.findByText(/^Offline – last updated/)).toBeOnTheScreen();
  for (const highText of ["31°", "32°", "33°", "34°", "35°"]) {
    expect(screen.getByText(highText)).toBeOnTheScreen();
  }
});
