import { router } from "expo-router";
import { formatEventStart } from "../../lib/guide/eventLabels";
import { hasEventEnded, isEventCancelled } from "../../lib/guide/eventStatus";
import { useAttendedEvents } from "../../lib/hooks/useAttendedEvents";
import { useCurrentTime } from "../../lib/hooks/useCurrentTime";
import NoticeBanner from "../NoticeBanner";

/** Names the next attended event that is cancelled, because a user who denied notifications gets no push for it. */
export default function CancelledAttendanceNotice({ style }) {
  const nowMs = useCurrentTime();
  const cancelledEvent = useAttendedEvents().find(
    (event) => isEventCancelled(event) && !hasEventEnded(event, nowMs),
  );

  if (!cancelledEvent) {
    return null;
  }
  // The date leads, because the next attended event can be another date of the same series.
  return (
    <NoticeBanner
      tone="error"
      icon="close-circle"
      title={`Cancelled: ${formatEventStart(cancelledEvent, nowMs)}`}
      message={cancelledEvent.title}
      actionLabel="See details"
      onActionPress={() => router.navigate(`/events/${cancelledEvent.id}`)}
      style={style}
    />
  );
}
