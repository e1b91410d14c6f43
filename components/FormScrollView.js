import { StyleSheet } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { SPACING } from "../lib/designTokens";

// The distance from the caret to the keyboard, which leaves the field's error message visible.
const CARET_OFFSET = 72;

export default function FormScrollView({
  contentContainerStyle,
  ...scrollViewProps
}) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={CARET_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...scrollViewProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.lg, padding: SPACING.gutter },
});
