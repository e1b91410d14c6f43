import { formatAttendedEventsText } from "../../lib/guide/attendedEventsText";
import { selectUpcomingEvents } from "../../lib/guide/eventSelection";
import { useCurrentTime } from "../../lib/hooks/useCurrentTime";
import { useTextSharing } from "../../lib/hooks/useTextSharing";
import RoundIconButton from "../RoundIconButton";

/** Renders nothing if every one of `attendedEvents` has ended. */
export default function ShareAttendedEventsButton({
  attendedEvents,
  venuesById,
}) {
  const nowMs = useCurrentTime();
  const shareText = useTextSharing();
  const upcomingEvents = selectUpcomingEvents(attendedEvents, nowMs);

  if (upcomingEvents.length === 0) {
    return null;
  }
  return (
    <RoundIconButton
      icon="share-outline"
      label="Share my plan"
      onPress={() =>
        shareText(formatAttendedEventsText(upcomingEvents, venuesById, nowMs))
      }
    />
  );
}
