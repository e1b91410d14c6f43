import { ActivityIndicator, StyleSheet } from "react-native";
import { getButtonAppearance } from "../lib/buttonVariants";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "../lib/designTokens";
import { usePalette } from "../lib/hooks/usePalette";
import AppIcon from "./AppIcon";
import AppText from "./AppText";
import PressableControl from "./PressableControl";

/** `size` is "small", "medium" or "large". While `isBusy`, it shows a spinner and ignores presses. */
export default function PillButton({
  label,
  accessibilityLabel,
  icon,
  variant = "primary",
  size = "medium",
  isBusy = false,
  isDisabled = false,
  style,
  ...controlProps
}) {
  const { contentColor, surfaceStyle } = getButtonAppearance(
    usePalette(),
    variant,
  );
  const isSmall = size === "small";

  return (
    <PressableControl
      label={accessibilityLabel ?? label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      hitSlop={isSmall ? SPACING.xs : 0}
      style={[styles.button, styles[size], surfaceStyle, style]}
      {...controlProps}
    >
      {isBusy && (
        <ActivityIndicator aria-hidden size="small" color={contentColor} />
      )}
      {!isBusy && icon && (
        <AppIcon name={icon} size={isSmall ? 16 : 18} color={contentColor} />
      )}
      <AppText
        variant={isSmall ? "detailBold" : "rowTitle"}
        align="center"
        style={[styles.label, { color: contentColor }]}
      >
        {label}
      </AppText>
    </PressableControl>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  small: {
    minHeight: MIN_TOUCH_SIZE - 2 * SPACING.xs,
    paddingHorizontal: 14,
    gap: 6,
  },
  medium: { minHeight: 48, paddingHorizontal: SPACING.lg },
  large: { minHeight: 54, paddingHorizontal: SPACING.xl },
  label: { flexShrink: 1 },
});
