import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { RADII, SHADOWS, SPACING } from "../../lib/designTokens";
import { formatEventStart } from "../../lib/guide/eventLabels";
import { selectUpcomingVenueEvents } from "../../lib/guide/eventSelection";
import {
  isEventCancelled,
  isEventInProgress,
} from "../../lib/guide/eventStatus";
import { useCurrentTime } from "../../lib/hooks/useCurrentTime";
import { useGuideCollection } from "../../lib/hooks/useGuideCollection";
import { useThemedStyles } from "../../lib/hooks/useThemedStyles";
import { getVenueCategory } from "../../lib/venueCategories";
import CompactRow from "../CompactRow";
import MenuRow from "../MenuRow";

function NextEventRow({ venueId }) {
  const styles = useThemedStyles(createStyles);
  const { documents: events } = useGuideCollection("events");
  const nowMs = useCurrentTime();
  const nextEvent = selectUpcomingVenueEvents(events, venueId, nowMs).find(
    (event) => !isEventCancelled(event),
  );

  if (!nextEvent) {
    return null;
  }
  return (
    <MenuRow
      icon="calendar"
      title={nextEvent.title}
      subtitle={
        isEventInProgress(nextEvent, nowMs)
          ? "On now"
          : formatEventStart(nextEvent, nowMs)
      }
      accessibilityLabel={`Next event: ${nextEvent.title}`}
      onPress={() => router.push(`/events/${nextEvent.id}`)}
      style={styles.eventRow}
    />
  );
}

export default function VenuePinCard({ venue }) {
  const styles = useThemedStyles(createStyles);
  const category = getVenueCategory(venue.category);

  return (
    <View style={styles.card}>
      <CompactRow
        title={venue.name}
        subtitle={[category.label, venue.hours].filter(Boolean).join(" · ")}
        accessibilityLabel={`Open ${venue.name}`}
        imageUrl={venue.imageUrls[0]}
        fallbackIcon={category.icon}
        onPress={() => router.push(`/venues/${venue.id}`)}
        style={styles.venueRow}
      />
      <NextEventRow venueId={venue.id} />
    </View>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    card: {
      borderRadius: RADII.card,
      backgroundColor: palette.card,
      boxShadow: SHADOWS.large,
    },
    venueRow: { borderWidth: 0 },
    eventRow: {
      marginHorizontal: SPACING.md,
      borderBottomWidth: 0,
      borderTopWidth: 1,
      borderTopColor: palette.border,
    },
  });
}
