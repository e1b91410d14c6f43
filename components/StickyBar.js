import { StyleSheet, View } from "react-native";
import { SPACING } from "../lib/designTokens";
import { useThemedStyles } from "../lib/hooks/useThemedStyles";

/** A row of actions for the `footer` of ScreenContainer, which adds the bottom inset. */
export default function StickyBar({ style, children }) {
  const styles = useThemedStyles(createStyles);

  return <View style={[styles.bar, style]}>{children}</View>;
}

function createStyles(palette) {
  return StyleSheet.create({
    bar: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.md,
      paddingHorizontal: SPACING.gutter,
      paddingVertical: SPACING.md,
      borderTopWidth: 1,
      borderTopColor: palette.border,
      backgroundColor: palette.card,
    },
  });
}
