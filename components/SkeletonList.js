import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../lib/designTokens";
import SkeletonBlock from "./SkeletonBlock";
import SurfaceCard from "./SurfaceCard";

/** The loading state of a list of compact rows. */
export default function SkeletonList({
  label = "Loading",
  rowCount = 5,
  style,
}) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      style={[styles.list, style]}
    >
      {Array.from({ length: rowCount }, (_, rowIndex) => (
        <SurfaceCard key={rowIndex} style={styles.row}>
          <SkeletonBlock style={styles.thumbnail} />
          <View style={styles.lines}>
            <SkeletonBlock style={styles.titleLine} />
            <SkeletonBlock style={styles.detailLine} />
          </View>
        </SurfaceCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {
    flexShrink: 1,
    gap: SPACING.sm,
    padding: SPACING.lg,
    overflow: "hidden",
  },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
  },
  thumbnail: { width: 72, height: 72, borderRadius: RADII.control },
  lines: { flex: 1, gap: 10 },
  titleLine: { width: "70%", height: 16 },
  detailLine: { width: "45%", height: 12 },
});
