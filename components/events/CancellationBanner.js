import { useEventAttendance } from "../../lib/hooks/useAttendance";
import NoticeBanner from "../NoticeBanner";

/** The attendance toggle of a cancelled event is disabled, so an attendee withdraws here. */
export default function CancellationBanner({ event }) {
  const { isAttending, setAttendance } = useEventAttendance(event);

  return (
    <NoticeBanner
      tone="error"
      icon="close-circle"
      title="This event has been cancelled"
      message={event.cancellationReason}
      actionLabel={isAttending && "Remove from my plan"}
      onActionPress={() => setAttendance({ isAttending: false })}
    />
  );
}
