import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { SPACING } from "../../lib/designTokens";
import { getEventImageUrl } from "../../lib/guide/eventImage";
import { formatEventStart } from "../../lib/guide/eventLabels";
import { getEventPhase } from "../../lib/guide/eventStatus";
import { useEventAttendance } from "../../lib/hooks/useAttendance";
import { useCurrentTime } from "../../lib/hooks/useCurrentTime";
import { useGuideDocument } from "../../lib/hooks/useGuideCollection";
import AppText from "../AppText";
import PhotoCard from "../guide/PhotoCard";
import MetadataLine from "../MetadataLine";
import EventPills, { buildEventAccessibilityText } from "./EventPills";

export default function EventPhotoCard({ event, isHero = false, style }) {
  const nowMs = useCurrentTime();
  const venue = useGuideDocument("venues", event.venueId);
  const { isAttending, attendeeCount } = useEventAttendance(event);
  const pillProps = {
    phase: getEventPhase(event, nowMs),
    isAttending,
    attendeeCount,
  };
  const startText = formatEventStart(event, nowMs);

  return (
    <PhotoCard
      label={event.title}
      aria-valuetext={buildEventAccessibilityText(
        [startText, venue?.name],
        pillProps,
      )}
      imageUrl={getEventImageUrl(event, venue)}
      minHeight={isHero ? 320 : 240}
      pills={<EventPills {...pillProps} countTone="overPhoto" />}
      onPress={() => router.navigate(`/events/${event.id}`)}
      captionStyle={isHero && styles.heroCaption}
      style={style}
    >
      <AppText variant="overline" color="onPhotoDetail">
        {startText}
      </AppText>
      <AppText
        variant={isHero ? "hero" : "heading"}
        color="onPhoto"
        numberOfLines={isHero ? 3 : 2}
        maxFontSizeMultiplier={1.3}
      >
        {event.title}
      </AppText>
      {venue && (
        <MetadataLine
          icon="location"
          text={venue.name}
          color="onPhotoDetail"
          variant="detailMedium"
        />
      )}
    </PhotoCard>
  );
}

const styles = StyleSheet.create({
  heroCaption: {
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.gutter,
  },
});
