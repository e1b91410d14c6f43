import { useSession } from "../../lib/contexts/SessionContext";
import ContactDisabledNotice from "../chat/ContactDisabledNotice";
import SuspensionNotice from "../moderation/SuspensionNotice";
import SurfaceCard from "../SurfaceCard";
import SwitchRow from "../SwitchRow";

/** Tells an attendee whether others see them on the list, and lets them change that. */
export default function AttendeeVisibilityControl({
  isListed,
  onListedChange,
}) {
  const { profile, isSuspended } = useSession();

  if (isSuspended) {
    return <SuspensionNotice />;
  }
  if (!profile.allowContact) {
    return (
      <ContactDisabledNotice
        title="You're hidden from this list"
        message="With contact on, people see your name on the events you're going to, and can message you."
      />
    );
  }
  return (
    <SurfaceCard>
      <SwitchRow
        label="Show me on this list"
        hint={
          isListed
            ? "People can see you're going."
            : "You're hidden from this event's list."
        }
        value={isListed}
        onValueChange={onListedChange}
      />
    </SurfaceCard>
  );
}
