// The records are stored so that a data-only push can update them while no component is mounted, and
// so that an older cached event cannot revert that update at the next offline launch.
import AsyncStorage from "@react-native-async-storage/async-storage";
import { NOTIFICATION_TYPE } from "../../functions/domain/notifications";
import { buildPublicCacheKey } from "../offline/storageKeys";
import { readStoredValue, writeCachedValue } from "../offline/storedValues";
import { reportError } from "../reportError";
import { applyNewerRecords, computeReminderChanges } from "./reminderRecords";

const RECORDS_KEY = buildPublicCacheKey("reminderRecords");

let lastUpdate = Promise.resolve();

/** `canCancel(eventId)` protects the reminders whose records may only be missing from the cache. */
async function updateReminders(
  reminderScheduler,
  { computeRecords, canCancel },
) {
  const records = computeRecords(
    (await readStoredValue(AsyncStorage, RECORDS_KEY)) ?? [],
  );
  await writeCachedValue(AsyncStorage, RECORDS_KEY, records);

  const { obsoleteReminders, missingReminders } = computeReminderChanges({
    records,
    scheduledReminders: await reminderScheduler.listReminders(),
    nowMs: Date.now(),
  });
  await Promise.all(
    obsoleteReminders
      .filter(({ eventId }) => canCancel(eventId))
      .map(({ eventId }) => reminderScheduler.cancelReminder(eventId)),
  );
  if (
    missingReminders.length > 0 &&
    (await reminderScheduler.hasPermission())
  ) {
    await Promise.all(
      missingReminders.map((reminder) =>
        reminderScheduler.scheduleReminder(reminder),
      ),
    );
  }
}

/** Updates run one at a time, because each reads what the previous one wrote. */
function enqueueUpdate(reminderScheduler, update) {
  lastUpdate = lastUpdate
    .then(() => updateReminders(reminderScheduler, update))
    .catch(reportError);
  return lastUpdate;
}

/** Schedules the reminders of `records`, and cancels that of every other event for which `isEventKnown(eventId)` is true. */
export function syncReminders(reminderScheduler, { records, isEventKnown }) {
  return enqueueUpdate(reminderScheduler, {
    computeRecords: (storedRecords) => [
      ...storedRecords.filter(({ eventId }) => !isEventKnown(eventId)),
      ...applyNewerRecords(records, storedRecords),
    ],
    canCancel: isEventKnown,
  });
}

/** Applies data-only pushes to the reminders. Call it from the entry point: a background launch renders nothing. */
export function subscribeToReminderUpdates({ pushGateway, reminderScheduler }) {
  return pushGateway.onReceive(async ({ type, ...record }) => {
    if (type === NOTIFICATION_TYPE.reminderUpdate) {
      await enqueueUpdate(reminderScheduler, {
        computeRecords: (storedRecords) =>
          applyNewerRecords(storedRecords, [record]),
        canCancel: (eventId) => eventId === record.eventId,
      });
    }
  });
}
