import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { RADII, SHADOWS, SPACING } from "../../lib/designTokens";
import { formatEventStart } from "../../lib/guide/eventLabels";
import { selectUpcomingVenueEvents } from "../../lib/guide/eventSelection";
import {
  isEventCancelled,
  isEventInProgress,
} from "../../lib/guide/eventStatus";
import { formatVenueDistance } from "../../lib/guide/venueLabels";
import { useCurrentTime } from "../../lib/hooks/useCurrentTime";
import { useGuideCollection } from "../../lib/hooks/useGuideCollection";
import { useThemedStyles } from "../../lib/hooks/useThemedStyles";
import MenuRow from "../MenuRow";
import VenueRow from "../venues/VenueRow";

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
      numberOfLines={1}
      title={nextEvent.title}
      subtitle={
        isEventInProgress(nextEvent, nowMs)
          ? "On now"
          : formatEventStart(nextEvent, nowMs)
      }
      accessibilityLabel={`Next event: ${nextEvent.title}`}
      onPress={() => router.navigate(`/events/${nextEvent.id}`)}
      style={styles.eventRow}
    />
  );
}

/** `coordinates` is the user's position, or null. No text wraps, so that the card stays below the selected pin. */
export default function VenuePinCard({ venue, coordinates }) {
  const styles = useThemedStyles(createStyles);

  return (
    <View style={styles.card}>
      <VenueRow
        hasChevron
        numberOfLines={1}
        imageSize={56}
        venue={venue}
        distanceText={formatVenueDistance(venue, coordinates)}
        accessibilityLabel={`Open ${venue.name}`}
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
