import { useEffect, useEffectEvent } from "react";
import { useServices } from "../contexts/ServicesContext";
import { buildReminderRecords } from "../notifications/reminderRecords";
import { syncReminders } from "../notifications/reminderSync";
import { useAttendedEventIds } from "./useAttendance";
import { useForegroundEffect } from "./useForegroundEffect";
import { useGuideCollection } from "./useGuideCollection";

/** Keeps one local reminder for each attended event. A guest attends none, so signing out cancels them all. */
export function useEventReminders({ hasPermission }) {
  const { reminderScheduler } = useServices();
  const attendedEventIds = useAttendedEventIds();
  const events = useGuideCollection("events");
  const venues = useGuideCollection("venues");
  const records = buildReminderRecords({
    attendedEventIds,
    eventsById: events.documentsById,
    venuesById: venues.documentsById,
  });
  // Until the events are known, an attended event that is missing from them is not a deleted one.
  const canSync = attendedEventIds.size === 0 || events.syncedAt !== null;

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
