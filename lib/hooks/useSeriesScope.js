import { useOptionSheet } from "../contexts/OverlayContext";
import { formatCount } from "../countLabels";
import { countFollowingEvents } from "../editor/eventLists";
import { formatResortDateTime } from "../timeLabels";
import { useGuideCollection } from "./useGuideCollection";

/**
 * Returns `selectSeriesScope(event, title, { status })`, which resolves with `{ includesFollowing, eventCount }`,
 * or with null if the editor cancels. It asks only if the series has later events, with `status` if that is given.
 */
export function useSeriesScope() {
  const selectOption = useOptionSheet();
  const { documents: events } = useGuideCollection("events");

  return async function selectSeriesScope(event, title, { status } = {}) {
    const singleScope = { includesFollowing: false, eventCount: 1 };
    const affectedEvents = status
      ? events.filter((otherEvent) => otherEvent.status === status)
      : events;
    const eventCount = countFollowingEvents(affectedEvents, event) + 1;
    if (eventCount === 1) {
      return singleScope;
    }
    const selectedValue = await selectOption({
      title,
      dismissLabel: "Close",
      options: [
        {
          value: "single",
          label: "Only this event",
          detail: formatResortDateTime(event.startsAt),
          icon: "calendar",
        },
        {
          value: "following",
          label: "This and all that follow",
          detail: formatCount(eventCount, "event"),
          icon: "repeat",
        },
      ],
    });
    if (selectedValue === null) {
      return null;
    }
    return selectedValue === "single"
      ? singleScope
      : { includesFollowing: true, eventCount };
  };
}
