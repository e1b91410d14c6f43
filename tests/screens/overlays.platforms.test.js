import {
  act,
  fireEvent,
  renderHook,
  screen,
} from "@testing-library/react-native";
import OverlayProvider from "../../components/overlays/OverlayProvider";
import {
  useConfirmDialog,
  useOptionSheet,
  useToastMessage,
} from "../../lib/contexts/OverlayContext";
import { pressButton } from "../support/userActions";

const DIALOG_PROPS = { title: "Block Ana?", confirmLabel: "Block" };
const SHEET_PROPS = {
  title: "Message",
  options: [{ value: "report", label: "Report" }],
};

function useOverlayActions() {
  return {
    requestConfirmation: useConfirmDialog(),
    selectOption: useOptionSheet(),
    showToast: useToastMessage(),
  };
}

async function renderOverlays() {
  const { result } = await renderHook(useOverlayActions, {
    wrapper: OverlayProvider,
  });
  return result.current;
}

/** Returns a mock function that is called with the result of `openOverlay(props)`. */
async function openPrompt(openOverlay, props) {
  const onResolve = jest.fn();
  await act(() => {
    openOverlay(props).then(onResolve);
  });
  return onResolve;
}

test.each([
  ["Block", true],
  ["Cancel", false],
])(
  "the dialog button %j resolves to %s and closes the dialog",
  async (buttonName, expectedResult) => {
    const { requestConfirmation } = await renderOverlays();
    const onResolve = await openPrompt(requestConfirmation, DIALOG_PROPS);

    await pressButton(buttonName);

    expect(onResolve).toHaveBeenCalledWith(expectedResult);
    expect(screen.queryByText("Block Ana?")).toBeNull();
  },
);

test("a press on the backdrop resolves to null", async () => {
  const { requestConfirmation } = await renderOverlays();
  const onResolve = await openPrompt(requestConfirmation, DIALOG_PROPS);

  await fireEvent.press(
    screen.getByTestId("overlay-backdrop", { includeHiddenElements: true }),
  );

  expect(onResolve).toHaveBeenCalledWith(null);
});

test("the option sheet resolves to the selected value", async () => {
  const { selectOption } = await renderOverlays();
  const onResolve = await openPrompt(selectOption, SHEET_PROPS);

  await pressButton("Report");

  expect(onResolve).toHaveBeenCalledWith("report");
});

test("a dialog requested while a sheet is open is shown after that sheet", async () => {
  const { requestConfirmation, selectOption } = await renderOverlays();
  await openPrompt(selectOption, SHEET_PROPS);
  await openPrompt(requestConfirmation, DIALOG_PROPS);
  expect(screen.queryByText("Block Ana?")).toBeNull();

  await pressButton("Cancel");

  expect(screen.getByText("Block Ana?")).toBeVisible();
});

describe("with fake timers", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  test("a toast that replaces another is shown for its own 3.5 seconds", async () => {
    const { showToast } = await renderOverlays();
    await act(() => showToast({ title: "First" }));
    await act(() => jest.advanceTimersByTime(3000));

    await act(() => showToast({ title: "Second" }));

    await act(() => jest.advanceTimersByTime(3400));
    expect(screen.getByText("Second")).toBeVisible();
    await act(() => jest.advanceTimersByTime(100));
    expect(screen.queryByText("Second")).toBeNull();
  });
});
