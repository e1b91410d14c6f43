import { useEffect, useEffectEvent } from "react";
import { useServices } from "../contexts/ServicesContext";
import { buildReminderRecords } from "../notifications/reminderRecords";
import { syncReminders } from "../notifications/reminderSync";
import { findPendingAttendance } from "../offline/pendingMutations";
import { useAttendedEventIds, useIsAttendanceLoaded } from "./useAttendance";
import { useForegroundEffect } from "./useForegroundEffect";
import { useGuideCollection } from "./useGuideCollection";
import { useOutboxItems } from "./useOutbox";

/** Keeps one local reminder for each attended event. A guest attends none, so signing out cancels them all. */
export function useEventReminders({ hasPermission }) {
  const { reminderScheduler } = useServices();
  const attendedEventIds = useAttendedEventIds();
  const isAttendanceLoaded = useIsAttendanceLoaded();
  const events = useGuideCollection("events");
  const venues = useGuideCollection("venues");
  const records = buildReminderRecords({
    attendedEventIds,
    eventsById: events.documentsById,
    venuesById: venues.documentsById,
  });
  const mutationItems = useOutboxItems("mutations");
  const areEventsLoaded = events.syncedAt !== null;

  /** False if `eventId` may be absent from `records` only because the first sync is pending or the cache was lost. */
  function isEventKnown(eventId) {
    if (attendedEventIds.has(eventId)) {
      return areEventsLoaded;
    }
    return (
      isAttendanceLoaded ||
      findPendingAttendance(mutationItems, eventId) !== undefined
    );
  }

  function syncRecords() {
    syncReminders(reminderScheduler, { records, isEventKnown });
  }

  // Any user's attendance rebuilds `records`, so the effect depends on their content and not their identity.
  const recordsJson = JSON.stringify(records);
  const handleChange = useEffectEvent(syncRecords);
  useEffect(
    () => handleChange(),
    [recordsJson, isAttendanceLoaded, areEventsLoaded, hasPermission],
  );
  useForegroundEffect(syncRecords);
}
