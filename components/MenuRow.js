import { StyleSheet } from "react-native";
import { SPACING } from "../lib/designTokens";
import { useThemedStyles } from "../lib/hooks/useThemedStyles";
import AppIcon from "./AppIcon";
import IconTile from "./IconTile";
import PressableControl from "./PressableControl";
import TitleBlock from "./TitleBlock";

/** The `role` "link" marks a row that leaves the app. `trailing` replaces the icon at the end. */
export default function MenuRow({
  icon,
  iconColor,
  title,
  subtitle,
  numberOfLines,
  accessibilityLabel,
  role = "button",
  trailing,
  isDestructive = false,
  style,
  ...controlProps
}) {
  const styles = useThemedStyles(createStyles);

  return (
    <PressableControl
      role={role}
      label={accessibilityLabel ?? title}
      accessibilityHint={subtitle}
      style={[styles.row, style]}
      {...controlProps}
    >
      {icon && (
        <IconTile icon={icon} color={isDestructive ? "error" : iconColor} />
      )}
      <TitleBlock
        title={title}
        subtitle={subtitle}
        numberOfLines={numberOfLines}
        color={isDestructive ? "error" : "text"}
      />
      {trailing ?? (
        <AppIcon
          name={role === "link" ? "open-outline" : "chevron-forward"}
          size={16}
          color="secondaryText"
        />
      )}
    </PressableControl>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: 14,
      minHeight: 56,
      paddingVertical: SPACING.md,
      borderBottomWidth: StyleSheet.hairlineWidth,
      borderBottomColor: palette.border,
    },
  });
}
