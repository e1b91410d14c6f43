import { StyleSheet, View } from "react-native";
import { getToneColors, RADII, SPACING } from "../lib/designTokens";
import { usePalette } from "../lib/hooks/usePalette";
import AppIcon from "./AppIcon";
import AppText from "./AppText";

export default function StatusPill({ label, icon, tone = "accent", style }) {
  const { foreground, background } = getToneColors(usePalette(), tone);

  return (
    <View style={[styles.pill, { backgroundColor: background }, style]}>
      {icon && <AppIcon name={icon} size={12} color={foreground} />}
      <AppText variant="badge" style={[styles.label, { color: foreground }]}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: SPACING.xs,
    maxWidth: "100%",
    paddingHorizontal: 9,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.pill,
  },
  label: { flexShrink: 1 },
});
