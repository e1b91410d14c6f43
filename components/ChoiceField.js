import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "../lib/designTokens";
import { useThemedStyles } from "../lib/hooks/useThemedStyles";
import AppIcon from "./AppIcon";
import AppText from "./AppText";
import FieldFrame from "./FieldFrame";
import PressableControl from "./PressableControl";

function toggleValue(values, toggledValue) {
  return values.includes(toggledValue)
    ? values.filter((value) => value !== toggledValue)
    : [...values, toggledValue];
}

function ChoiceChip({ option, role, isChecked, isCompact, onPress }) {
  const styles = useThemedStyles(createStyles);
  const color = isChecked ? "accent" : "text";

  return (
    <PressableControl
      role={role}
      label={option.accessibilityLabel ?? option.label}
      aria-checked={isChecked}
      onPress={onPress}
      hitSlop={isCompact ? SPACING.xs / 2 : 0}
      style={[
        styles.chip,
        isCompact && styles.compactChip,
        isChecked && styles.checkedChip,
      ]}
    >
      {option.icon && <AppIcon name={option.icon} size={16} color={color} />}
      <AppText
        variant={isChecked ? "detailBold" : "detailMedium"}
        color={color}
      >
        {option.label}
      </AppText>
    </PressableControl>
  );
}

/**
 * One chip per `{ value, label, icon }` of `options`. With `isMultiple`, `value` is an array.
 * With `isCompact`, the chips divide one row equally, which suits labels of up to 3 letters.
 */
export default function ChoiceField({
  label,
  options,
  value,
  onValueChange,
  isMultiple = false,
  isCompact = false,
  errorMessage,
  hint,
  style,
}) {
  const styles = useThemedStyles(createStyles);

  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      style={style}
    >
      <View style={isCompact ? styles.compactChips : styles.chips}>
        {options.map((option) => (
          <ChoiceChip
            key={String(option.value)}
            option={option}
            role={isMultiple ? "checkbox" : "radio"}
            isChecked={
              isMultiple ? value.includes(option.value) : value === option.value
            }
            isCompact={isCompact}
            onPress={() =>
              onValueChange(
                isMultiple ? toggleValue(value, option.value) : option.value,
              )
            }
          />
        ))}
      </View>
    </FieldFrame>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
    chip: {
      flexDirection: "row",
      alignItems: "center",
      gap: 6,
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: 14,
      borderRadius: RADII.pill,
      borderWidth: 1.5,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
    compactChips: { flexDirection: "row", gap: SPACING.xs },
    compactChip: {
      flex: 1,
      justifyContent: "center",
      paddingHorizontal: 0,
      borderRadius: RADII.control,
    },
    checkedChip: {
      borderColor: palette.accent,
      backgroundColor: palette.accentTint,
    },
  });
}
