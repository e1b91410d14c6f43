import { StyleSheet, Switch, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "../lib/designTokens";
import { usePalette } from "../lib/hooks/usePalette";
import FieldFrame from "./FieldFrame";
import PressableControl from "./PressableControl";
import TitleBlock from "./TitleBlock";

/** The whole row is the control; the native Switch only displays `value`. */
export default function SwitchRow({
  label,
  hint,
  value,
  onValueChange,
  isDisabled,
  errorMessage,
}) {
  const palette = usePalette();

  return (
    <FieldFrame errorMessage={errorMessage}>
      <PressableControl
        role="switch"
        label={label}
        accessibilityHint={hint}
        aria-checked={value}
        isDisabled={isDisabled}
        onPress={() => onValueChange(!value)}
        style={styles.row}
      >
        <TitleBlock title={label} subtitle={hint} />
        <View aria-hidden style={styles.indicator}>
          <Switch
            value={value}
            trackColor={{
              false: palette.inputBorder,
              true: palette.accentFill,
            }}
            thumbColor={palette.onFill}
            ios_backgroundColor={palette.inputBorder}
          />
        </View>
      </PressableControl>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.lg,
    minHeight: MIN_TOUCH_SIZE,
  },
  indicator: { pointerEvents: "none" },
});
