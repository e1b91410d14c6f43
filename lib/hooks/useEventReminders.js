import { useEffect, useEffectEvent } from "react";
import { useServices } from "../contexts/ServicesContext";
import { buildReminderRecords } from "../notifications/reminderRecords";
import {
  syncReminders,
  syncRemindersOfEvents,
} from "../notifications/reminderSync";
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
  const pendingEventIds = useOutboxItems("mutations")
    .filter((item) => item.type === "setAttendance")
    .map((item) => item.payload.eventId);
  // Before the first sync, or after the cache is lost, only the attendance in the outbox is known.
  const hasAllRecords =
    isAttendanceLoaded &&
    (attendedEventIds.size === 0 || events.syncedAt !== null);

  function syncRecords() {
    if (hasAllRecords) {
      syncReminders(reminderScheduler, records);
    } else {
      syncRemindersOfEvents(reminderScheduler, records, pendingEventIds);
    }
  }

  // Any user's attendance rebuilds `records`, so the effect depends on their content and not their identity.
  const recordsJson = JSON.stringify(records);
  const handleChange = useEffectEvent(syncRecords);
  useEffect(() => handleChange(), [recordsJson, hasAllRecords, hasPermission]);
  useForegroundEffect(syncRecords);
}
