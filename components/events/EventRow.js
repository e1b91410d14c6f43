import { router } from "expo-router";
import { memo } from "react";
import { getEventImageUrl } from "../../lib/guide/eventImage";
import { useEventAttendance } from "../../lib/hooks/useAttendance";
import { useGuideDocument } from "../../lib/hooks/useGuideCollection";
import { useIsNarrowWindow } from "../../lib/hooks/useIsNarrowWindow";
import CompactRow from "../CompactRow";
import MetadataLine from "../MetadataLine";
import EventPills, { buildEventAccessibilityText } from "./EventPills";

/** `phase` comes from getEventPhase. `overlappingTitle` names another attended event at the same time. */
function EventRow({
  event,
  phase,
  timeText,
  overlappingTitle,
  showsVenue = true,
  style,
}) {
  const venue = useGuideDocument("venues", event.venueId);
  const { isAttending, attendeeCount } = useEventAttendance(event);
  const isNarrowWindow = useIsNarrowWindow();
  const pillProps = { phase, isAttending, attendeeCount };
  const venueName = showsVenue && venue?.name;
  const overlapText = overlappingTitle && `Overlaps with ${overlappingTitle}`;

  return (
    <CompactRow
      title={event.title}
      valueText={buildEventAccessibilityText(
        [timeText, venueName, overlapText],
        pillProps,
      )}
      imageUrl={getEventImageUrl(event, venue)}
      fallbackIcon="calendar-outline"
      hasChevron={false}
      imageSize={showsVenue && !isNarrowWindow ? 88 : 72}
      onPress={() => router.navigate(`/events/${event.id}`)}
      style={style}
    >
      <MetadataLine
        icon="time-outline"
        text={timeText}
        color="accent"
        variant="detailBold"
        numberOfLines={2}
      />
      {venueName && <MetadataLine icon="location-outline" text={venueName} />}
      {overlapText && (
        <MetadataLine
          icon="warning"
          text={overlapText}
          color="warning"
          variant="detailMedium"
          numberOfLines={2}
        />
      )}
      <EventPills {...pillProps} />
    </CompactRow>
  );
}

export default memo(EventRow);
