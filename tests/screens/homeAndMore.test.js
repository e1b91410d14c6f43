import { screen, userEvent } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { ScrollView } from "react-native";
import { getAppSetting } from "../../lib/appSettings";
import { pressLink, setSummerClock } from "../support/guideScreens";
import { renderApp, waitForPathname } from "../support/renderApp";
import { buildSummerEvent } from "../support/summerEvents";
import {
  createTestEvent,
  createTestUser,
  createTestVenue,
} from "../support/testData";
import { pressButton } from "../support/userActions";
import { waitUntil } from "../support/waitUntil";

jest.mock("react-native-reanimated", () => ({
  __esModule: true,
  ...jest.requireActual("react-native-reanimated"),
  useReducedMotion: () => true,
}));

describe("Home", () => {
  function createEveningEvent(dayOfMonth, overrides) {
    return createTestEvent(
      buildSummerEvent(
        `Party ${dayOfMonth}`,
        `07-${dayOfMonth}T20:00`,
        `07-${dayOfMonth}T23:00`,
        overrides,
      ),
    );
  }

  test("shows the next three events of the stay that are not cancelled", async () => {
    setSummerClock("07-10T12:00");
    await Promise.all(
      [10, 11, 13, 14, 15].map((dayOfMonth) => createEveningEvent(dayOfMonth)),
    );
    await createEveningEvent(12, { status: "cancelled" });

    await renderApp({
      localSettings: {
        guestStay: { stayStart: "2027-07-11", stayEnd: "2027-07-18" },
      },
    });

    const titles = await screen.findAllByText(/^Party/);
    expect(titles.map((title) => title.props.children)).toEqual([
      "Party 11",
      "Party 13",
      "Party 14",
    ]);
  });

  test("shows the resort's next events once the stay is over", async () => {
    setSummerClock("07-10T12:00");
    await createEveningEvent(11);

    await renderApp({
      localSettings: {
        guestStay: { stayStart: "2027-07-01", stayEnd: "2027-07-05" },
      },
    });

    expect(await screen.findByText("Party 11")).toBeVisible();
    expect(screen.getByText("Your stay is over")).toBeVisible();
  });

  test("drops an event that ended while the app was in the background", async () => {
    setSummerClock("07-10T21:00");
    await createEveningEvent(10);
    const app = await renderApp();
    await screen.findByText("On now");

    await app.moveToBackground();
    setSummerClock("07-11T02:00");
    await app.moveToForeground();

    expect(
      await screen.findByText("No events in your dates yet."),
    ).toBeVisible();
  });

  test("shows only featured venues", async () => {
    await createTestVenue({ name: "Zenith", featured: true });
    await createTestVenue({ name: "Anchor" });

    await renderApp();

    expect(await screen.findByText("Zenith")).toBeVisible();
    expect(screen.queryByText("Anchor")).toBeNull();
  });

  test("with reduced motion, scrolls to the top without animation when its tab is pressed", async () => {
    await renderApp();

    await userEvent.press(await screen.findByTestId("tab-index"));

    await waitUntil(() =>
      expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({
        y: 0,
        animated: false,
      }),
    );
  });

  test("is offered when a link matches no route", async () => {
    const app = await renderApp({ location: "/unknown-route" });

    await pressButton("Go to Home");

    expect(app.getPathname()).toBe("/");
  });

  test("uses the dark palette when the appearance setting is dark", async () => {
    await renderApp({ localSettings: { appearance: "dark" } });

    expect(await screen.findByRole("heading", { name: "Glendi" })).toHaveStyle({
      color: "#F5F0EB",
    });
  });
});

describe("More", () => {
  const PATHS_BY_ROW_TITLE = {
    Profile: "/profile",
    Music: "/music",
    Videos: "/videos",
    Gallery: "/gallery",
    Map: "/map",
    Weather: "/weather",
    "Useful numbers": "/useful-numbers",
    "Where I'm staying": "/accommodation",
    "Community rules": "/community-rules",
    "Privacy notice": "/privacy",
    Editor: "/editor",
  };

  test("opens the screen of every row", async () => {
    const app = await renderApp({
      user: await createTestUser({ role: "editor" }),
      location: "/more",
    });

    for (const [rowTitle, expectedPath] of Object.entries(PATHS_BY_ROW_TITLE)) {
      await pressButton(rowTitle);
      await waitForPathname(app, expectedPath);
      await pressButton("Back");
    }
  });

  test("has no Editor row for a holidaymaker", async () => {
    await renderApp({
      user: await createTestUser({ displayName: "Ana" }),
      location: "/more",
    });

    await screen.findByText("Ana");
    expect(screen.queryByRole("button", { name: "Editor" })).toBeNull();
  });

  test("opens the Facebook page externally", async () => {
    await renderApp({ location: "/more" });

    await pressLink("Facebook page");

    expect(openURL).toHaveBeenCalledWith(getAppSetting("facebookPageUrl"));
  });

  test("shows the support address when no mail app is installed", async () => {
    openURL.mockRejectedValueOnce(new Error("No activity handles the intent"));
    await renderApp({ location: "/more" });

    await pressLink("Contact support");

    expect(
      await screen.findByText(
        `Write to us at ${getAppSetting("supportEmail")}.`,
      ),
    ).toBeVisible();
  });
});
