import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "../lib/designTokens";
import { useThemedStyles } from "../lib/hooks/useThemedStyles";
import AppText from "./AppText";
import PressableControl from "./PressableControl";

/** `color` draws a dot before the label, as a legend. */
export default function FilterChip({ label, color, isSelected, onPress }) {
  const styles = useThemedStyles(createStyles);

  return (
    <PressableControl
      role="tab"
      label={label}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.touchTarget}
    >
      <View style={[styles.chip, isSelected && styles.selectedChip]}>
        {color && (
          <View
            style={[styles.dot, !isSelected && { backgroundColor: color }]}
          />
        )}
        <AppText
          variant={isSelected ? "detailBold" : "detailMedium"}
          color={isSelected ? "onFill" : "secondaryText"}
          maxFontSizeMultiplier={1.5}
        >
          {label}
        </AppText>
      </View>
    </PressableControl>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    touchTarget: { minHeight: MIN_TOUCH_SIZE, justifyContent: "center" },
    chip: {
      flexDirection: "row",
      alignItems: "center",
      gap: 6,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      borderRadius: RADII.pill,
      backgroundColor: palette.control,
    },
    selectedChip: { backgroundColor: palette.accentFill },
    dot: {
      width: 8,
      height: 8,
      borderRadius: RADII.pill,
      backgroundColor: palette.onFill,
    },
  });
}
