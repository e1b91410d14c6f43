import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "../lib/designTokens";
import AppIcon from "./AppIcon";
import AppText from "./AppText";
import FieldFrame from "./FieldFrame";
import PressableControl from "./PressableControl";

export default function CheckboxField({
  label,
  value,
  onValueChange,
  errorMessage,
}) {
  const uncheckedColor = errorMessage ? "error" : "secondaryText";

  return (
    <FieldFrame errorMessage={errorMessage} style={styles.field}>
      <PressableControl
        role="checkbox"
        label={label}
        aria-checked={value}
        onPress={() => onValueChange(!value)}
        style={styles.row}
      >
        <AppIcon
          name={value ? "checkbox" : "square-outline"}
          size={26}
          color={value ? "accent" : uncheckedColor}
        />
        <AppText variant="input" style={styles.label}>
          {label}
        </AppText>
      </PressableControl>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: { gap: 0 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  label: { flex: 1 },
});
