import { selectAttendedEvents } from "../guide/eventSelection";
import { useAttendedEventIds } from "./useAttendance";
import { useGuideCollection } from "./useGuideCollection";

/** Returns the events that the user attends, by start time, including cancelled and ended ones. */
export function useAttendedEvents() {
  const { documents } = useGuideCollection("events");
  return selectAttendedEvents(documents, useAttendedEventIds());
}
