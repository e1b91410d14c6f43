import { useState } from "react";
import { formatEventStart } from "../../lib/guide/eventLabels";
import { selectUpcomingVenueEvents } from "../../lib/guide/eventSelection";
import { getEventPhase } from "../../lib/guide/eventStatus";
import { useCurrentTime } from "../../lib/hooks/useCurrentTime";
import { useGuideCollection } from "../../lib/hooks/useGuideCollection";
import EventRow from "../events/EventRow";
import ResortTimeNote from "../events/ResortTimeNote";
import DetailSection from "../guide/DetailSection";
import PillButton from "../PillButton";

const PAGE_SIZE = 5;

export default function VenueEventsSection({ venueId }) {
  const nowMs = useCurrentTime();
  const { documents } = useGuideCollection("events");
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const events = selectUpcomingVenueEvents(documents, venueId, nowMs);

  if (events.length === 0) {
    return null;
  }
  return (
    <DetailSection title="Coming up here">
      <ResortTimeNote epochMs={nowMs} />
      {events.slice(0, visibleCount).map((event) => (
        <EventRow
          key={event.id}
          event={event}
          showsVenue={false}
          phase={getEventPhase(event, nowMs)}
          timeText={formatEventStart(event, nowMs)}
        />
      ))}
      {events.length > visibleCount && (
        <PillButton
          label="Show more events"
          variant="outline"
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </DetailSection>
  );
}
