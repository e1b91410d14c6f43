import {
  fireEvent,
  screen,
  waitFor,
  within,
} from "@testing-library/react-native";
import { parseSummerTime } from "./summerEvents";
import { advanceClock } from "./testClock";

/** Sets the running clock to `dateTime`, an argument of parseSummerTime. */
export function setSummerClock(dateTime) {
  advanceClock(parseSummerTime(dateTime) - Date.now());
}

export async function selectFilterChip(name) {
  await fireEvent.press(await screen.findByRole("tab", { name }));
}

export async function pressLink(name) {
  await fireEvent.press(await screen.findByRole("link", { name }));
}

export async function enterSearchQuery(query) {
  await fireEvent.changeText(await screen.findByRole("searchbox"), query);
}

/** Waits until the buttons in the element `testId` have exactly `expectedLabels`, in order. */
export function waitForButtonLabels(testId, expectedLabels) {
  return waitFor(() => {
    const buttons = within(screen.getByTestId(testId)).queryAllByRole("button");
    expect(buttons.map((button) => button.props.accessibilityLabel)).toEqual(
      expectedLabels,
    );
  });
}

export async function openTab(routeName) {
  await fireEvent.press(await screen.findByTestId(`tab-${routeName}`));
}
