import { useEffect, useEffectEvent } from "react";
import { useServices } from "../contexts/ServicesContext";
import { buildReminderRecords } from "../notifications/reminderRecords";
import { syncReminders } from "../notifications/reminderSync";
import { useAttendedEventIds, useIsAttendanceLoaded } from "./useAttendance";
import { useForegroundEffect } from "./useForegroundEffect";
import { useGuideCollection } from "./useGuideCollection";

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
  // After the cache is lost, missing attendance or events must not cancel the scheduled reminders.
  const canSync =
    isAttendanceLoaded &&
    (attendedEventIds.size === 0 || events.syncedAt !== null);

  function syncRecords() {
    if (canSync) {
      syncReminders(reminderScheduler, records);
    }
  }

  // Any user's attendance rebuilds `records`, so the effect depends on their content and not their identity.
  const recordsJson = JSON.stringify(records);
  const handleChange = useEffectEvent(syncRecords);
  useEffect(() => handleChange(), [recordsJson, canSync, hasPermission]);
  useForegroundEffect(syncRecords);
}
