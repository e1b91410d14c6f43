import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "../../lib/designTokens";
import AppIcon from "../AppIcon";
import MetadataLine from "../MetadataLine";
import SurfaceCard from "../SurfaceCard";

export default function EndedEventsToggle({ eventCount, isExpanded, onPress }) {
  const label =
    eventCount === 1 ? "1 event has ended" : `${eventCount} events have ended`;

  return (
    <SurfaceCard
      label={label}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.toggle}
    >
      <MetadataLine icon="time-outline" text={label} variant="detailMedium" />
      <AppIcon
        name={isExpanded ? "chevron-up" : "chevron-down"}
        size={16}
        color="secondaryText"
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
});
