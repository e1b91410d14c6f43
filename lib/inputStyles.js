import { StyleSheet } from "react-native";
import { RADII, TEXT_VARIANTS } from "./designTokens";

/** The styles shared by text, search, date and time fields. */
export function createInputStyles(palette) {
  return StyleSheet.create({
    box: {
      flexDirection: "row",
      alignItems: "center",
      gap: 10,
      minHeight: 52,
      paddingHorizontal: 14,
      borderRadius: RADII.control,
      borderWidth: 1,
      borderColor: palette.inputBorder,
      backgroundColor: palette.control,
    },
    focusedBox: { borderColor: palette.accent },
    invalidBox: { borderColor: palette.error },
    textInput: {
      ...TEXT_VARIANTS.input,
      flex: 1,
      alignSelf: "stretch",
      minWidth: 0,
      padding: 0,
      outlineStyle: "solid",
      outlineWidth: 0,
      color: palette.text,
    },
  });
}
