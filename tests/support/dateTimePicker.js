import { act, fireEvent, screen } from "@testing-library/react-native";
import { Platform } from "react-native";
import { getAndroidDialogOptions } from "./mocks/@react-native-community/datetimepicker";

/** As the native pickers do, changes only the fields of `mode`, and selects nothing before `minimumDate`. */
function buildSelectedDate({ mode, value, minimumDate }, valueText) {
  const selectedDate = new Date(value);
  if (mode === "date") {
    const [year, month, day] = valueText.split("-").map(Number);
    selectedDate.setFullYear(year, month - 1, day);
  } else {
    selectedDate.setHours(...valueText.split(":").map(Number));
  }
  if (selectedDate < minimumDate) {
    throw new RangeError(
      `valueText ${valueText} is before the picker's minimumDate ${minimumDate}`,
    );
  }
  return selectedDate;
}

/** Opens the date or time field named `label`, and selects `valueText` ("YYYY-MM-DD" or "HH:mm"). */
export async function selectPickerValue(label, valueText) {
  await fireEvent.press(await screen.findByRole("button", { name: label }));
  if (Platform.OS === "android") {
    const options = getAndroidDialogOptions();
    await act(() =>
      options.onValueChange({}, buildSelectedDate(options, valueText)),
    );
    return;
  }
  const picker = await screen.findByTestId("date-time-picker");
  await fireEvent(
    picker,
    "valueChange",
    {},
    buildSelectedDate(picker.props, valueText),
  );
  await fireEvent.press(screen.getByRole("button", { name: "Done" }));
}
