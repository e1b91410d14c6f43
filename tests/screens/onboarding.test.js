import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { waitForDocument } from "../support/database";
import { selectPickerValue } from "../support/dateTimePicker";
import { renderApp, waitForPathname } from "../support/renderApp";
import { createTestEvent, createTestUser } from "../support/testData";
import { pressButton } from "../support/userActions";

const STAY = { stayStart: "2099-07-09", stayEnd: "2099-07-16" };

describe("onboarding", () => {
  test("is not shown again after it is skipped", async () => {
    const app = await renderApp({ needsOnboarding: true });
    await pressButton("Skip");
    await screen.findByTestId("tab-index");

    await app.restart();

    expect(await screen.findByTestId("tab-index")).toBeOnTheScreen();
  });

  test("saves the stay and the name with no connection", async () => {
    const app = await renderApp({ needsOnboarding: true, isOffline: true });
    await pressButton("Get started");
    await selectPickerValue("Arrive", "2099-07-09");
    await selectPickerValue("Leave", "2099-07-16");
    await fireEvent.changeText(screen.getByLabelText("Display name"), " Ana ");

    await pressButton("Show me what's on");

    await screen.findByTestId("tab-index");
    await app.navigate("/profile");
    expect(await screen.findByText("Hi, Ana")).toBeOnTheScreen();
    expect(screen.getByText("9 – 16 Jul")).toBeOnTheScreen();
  });

  test("does not replace a linked event when sign-in is closed", async () => {
    const event = await createTestEvent();
    const location = `/events/${event.id}`;
    const app = await renderApp({ needsOnboarding: true, location });
    await pressButton("I'm going");

    await pressButton("Continue as a guest");

    await waitForPathname(app, location);
  });

  test("accepts an empty form", async () => {
    await renderApp({ needsOnboarding: true });
    await pressButton("Get started");

    await pressButton("Show me what's on");

    expect(await screen.findByTestId("tab-index")).toBeOnTheScreen();
  });

  test.each(["A", "A".repeat(31)])(
    "shows an error for the name %s and keeps it",
    async (displayName) => {
      await renderApp({ needsOnboarding: true });
      await pressButton("Get started");
      await fireEvent.changeText(
        await screen.findByLabelText("Display name"),
        displayName,
      );

      await pressButton("Show me what's on");

      expect(await screen.findByRole("alert")).toHaveTextContent(
        "Your name needs 2 to 30 characters.",
      );
      expect(screen.getByLabelText("Display name")).toHaveDisplayValue(
        displayName,
      );
    },
  );
});

describe("the stay form", () => {
  async function openStayForm(options) {
    await renderApp({ location: "/profile", ...options });
    await pressButton("Your stay");
  }

  test.each([
    [
      "Arrive",
      "2099-07-17",
      "17 Jul 2099",
      "You can't leave before you arrive.",
    ],
    ["Leave", "2099-09-07", "7 Sep 2099", "A stay can be at most 60 days."],
  ])(
    "shows an error for %s %s and keeps the date",
    async (label, date, expectedDateText, expectedMessage) => {
      await openStayForm({ localSettings: { guestStay: STAY } });
      await selectPickerValue(label, date);

      await pressButton("Save dates");

      expect(await screen.findByRole("alert")).toHaveTextContent(
        expectedMessage,
      );
      expect(screen.getByText(expectedDateText)).toBeOnTheScreen();
    },
  );

  test("removes the error under Leave when Arrive is corrected", async () => {
    await openStayForm({ localSettings: { guestStay: STAY } });
    await selectPickerValue("Arrive", "2099-07-17");
    await pressButton("Save dates");
    await screen.findByRole("alert");

    await selectPickerValue("Arrive", "2099-07-10");

    await waitFor(() => expect(screen.queryByRole("alert")).toBeNull());
  });

  test("asks for the second date", async () => {
    await openStayForm();
    await selectPickerValue("Arrive", "2099-07-09");

    await pressButton("Save dates");

    expect(await screen.findByRole("alert")).toHaveTextContent(
      "Pick the day you leave.",
    );
  });

  test("counts the days and the events of the chosen dates", async () => {
    await createTestEvent({ startsAt: Date.UTC(2099, 6, 10, 20) });
    await createTestEvent({ startsAt: Date.UTC(2099, 6, 20, 20) });

    await openStayForm({ localSettings: { guestStay: STAY } });

    expect(
      await screen.findByText("1 event while you're here"),
    ).toBeOnTheScreen();
    expect(screen.getByText("8 days in Kavos")).toBeOnTheScreen();
  });

  test("clears a guest's dates", async () => {
    await openStayForm({ localSettings: { guestStay: STAY } });

    await pressButton("Clear dates");

    expect(await screen.findByText("Add your dates")).toBeOnTheScreen();
  });

  test("saves a signed-in user's dates to the profile and closes", async () => {
    const user = await createTestUser(STAY);
    await openStayForm({ user });
    await selectPickerValue("Leave", "2099-07-20");

    await pressButton("Save dates");

    await screen.findByText("9 – 20 Jul");
    await waitForDocument(`users/${user.id}`, { stayEnd: "2099-07-20" });
  });

  test("asks before it discards changed dates", async () => {
    await openStayForm();
    await selectPickerValue("Arrive", "2099-07-09");

    await pressButton("Close");

    expect(await screen.findByText("Discard your changes?")).toBeOnTheScreen();
  });
});
