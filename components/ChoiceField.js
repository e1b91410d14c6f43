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

function ChoiceChip({ option, role, isChecked, onPress }) {
  const styles = useThemedStyles(createStyles);
  const color = isChecked ? "accent" : "text";

  return (
    <PressableControl
      role={role}
      label={option.accessibilityLabel ?? option.label}
      aria-checked={isChecked}
      onPress={onPress}
      style={[styles.chip, isChecked && styles.checkedChip]}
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

/** One chip per `{ value, label, icon }` of `options`. With `isMultiple`, `value` is an array. */
export default function ChoiceField({
  label,
  options,
  value,
  onValueChange,
  isMultiple = false,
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
      <View style={styles.chips}>
        {options.map((option) => (
          <ChoiceChip
            key={String(option.value)}
            option={option}
            role={isMultiple ? "checkbox" : "radio"}
            isChecked={
              isMultiple ? value.includes(option.value) : value === option.value
            }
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
    checkedChip: {
      borderColor: palette.accent,
      backgroundColor: palette.accentTint,
    },
  });
}
