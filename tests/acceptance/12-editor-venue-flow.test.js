import { screen } from "@testing-library/react-native";
import {
  renderEditorApp,
  waitForStoredContent,
} from "../support/editorScreens";
import { openTab, selectFilterChip } from "../support/guideScreens";
import { waitForPathname } from "../support/renderApp";
import {
  enterFieldTexts,
  pressButtons,
  selectChoice,
} from "../support/userActions";

test("a beach that an editor creates is listed under Beach, and its pin is at its coordinates", async () => {
  const app = await renderEditorApp("/more");
  await pressButtons("Editor");
  await screen.findByText("Waiting for you");
  await pressButtons("Places", "New place");
  await enterFieldTexts({
    Name: "Arkoudilas",
    Coordinates: "39.3712, 20.0954",
  });
  await selectChoice("radio", "Beach");
  await pressButtons("Save");
  const [venue] = await waitForStoredContent("venues", [
    { name: "Arkoudilas", category: "beach" },
  ]);
  await waitForPathname(app, "/editor/venues");
  await app.goBack();
  await app.goBack();

  await openTab("venues");
  await selectFilterChip("Beach");

  expect(
    await screen.findByRole("button", { name: /Arkoudilas/ }),
  ).toBeOnTheScreen();

  await pressButtons(/map/i);

  expect(await screen.findByTestId(`map-marker-${venue.id}`)).toHaveProp(
    "coordinate",
    { latitude: 39.3712, longitude: 20.0954 },
  );
});
