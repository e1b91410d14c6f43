import StatusPill from "../StatusPill";

export const EVENT_PHASE_PILLS = {
  cancelled: { label: "Cancelled", icon: "close-circle", tone: "error" },
  inProgress: { label: "On now", icon: "radio", tone: "solid" },
  ended: { label: "Ended", tone: "neutral" },
};

/** Renders nothing for the phase "upcoming". */
export default function EventPhasePill({ phase }) {
  const pillProps = EVENT_PHASE_PILLS[phase];
  return pillProps ? <StatusPill {...pillProps} /> : null;
}
