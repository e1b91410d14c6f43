import { useRouter } from "expo-router";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../lib/designTokens";
import { getEventImageUrl } from "../../lib/guide/eventImage";
import { isEventCancelled } from "../../lib/guide/eventStatus";
import { useGuideDocument } from "../../lib/hooks/useGuideCollection";
import { formatResortDateTime } from "../../lib/timeLabels";
import CompactRow from "../CompactRow";
import MetadataLine from "../MetadataLine";
import RoundIconButton from "../RoundIconButton";
import StatusPill from "../StatusPill";

function EditorEventRow({ event, onActionsPress }) {
  const router = useRouter();
  const venue = useGuideDocument("venues", event.venueId);
  const startText = formatResortDateTime(event.startsAt);
  const label = `${event.title}, ${startText}`;

  return (
    <CompactRow
      title={event.title}
      accessibilityLabel={
        isEventCancelled(event) ? `${label}, cancelled` : label
      }
      imageUrl={getEventImageUrl(event, venue)}
      fallbackIcon="calendar"
      onPress={() => router.navigate(`/editor/events/${event.id}`)}
      trailing={
        <RoundIconButton
          icon="ellipsis-horizontal"
          label={`Actions for ${label}`}
          onPress={() => onActionsPress(event)}
        />
      }
    >
      <MetadataLine
        icon="calendar-outline"
        text={startText}
        numberOfLines={2}
      />
      {venue && <MetadataLine icon="location-outline" text={venue.name} />}
      <View style={styles.pills}>
        {isEventCancelled(event) && (
          <StatusPill label="Cancelled" tone="error" />
        )}
        {event.seriesId && <StatusPill label="Weekly" tone="neutral" />}
        {event.attendeeCount > 0 && (
          <StatusPill label={`${event.attendeeCount} going`} tone="accent" />
        )}
      </View>
    </CompactRow>
  );
}

export default memo(EditorEventRow);

const styles = StyleSheet.create({
  pills: {
    flexDirection: "row",
    flexWrap: "wrap",
    gap: SPACING.xs,
    marginTop: 2,
  },
});
