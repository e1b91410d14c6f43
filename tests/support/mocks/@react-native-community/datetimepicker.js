import { View } from "react-native";

let androidDialogOptions = null;

export default function DateTimePicker(props) {
  return <View testID="date-time-picker" {...props} />;
}

export const DateTimePickerAndroid = {
  open(options) {
    androidDialogOptions = options;
  },
  async dismiss() {
    const wasOpen = androidDialogOptions !== null;
    androidDialogOptions = null;
    return wasOpen;
  },
};

/** Returns the options of the open Android dialog, or null if none is open. */
export function getAndroidDialogOptions() {
  return androidDialogOptions;
}
