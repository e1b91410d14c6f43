import { StyleSheet } from "react-native";
import { RADII } from "../lib/designTokens";
import AppIcon from "./AppIcon";
import AppText from "./AppText";
import SurfaceCard from "./SurfaceCard";

/** An icon, a `value` and its `label`. `color` is a palette key. */
export default function MetricPill({ icon, value, label, color = "accent" }) {
  return (
    <SurfaceCard style={styles.pill}>
      <AppIcon name={icon} size={14} color={color} />
      <AppText variant="detailBold" color={color}>
        {value}
      </AppText>
      {Boolean(label) && (
        <AppText variant="caption" color="secondaryText">
          {label}
        </AppText>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: 9,
    borderRadius: RADII.pill,
  },
});
