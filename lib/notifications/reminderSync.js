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

async function updateReminders(reminderScheduler, computeRecords) {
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
    obsoleteReminders.map(({ eventId }) =>
      reminderScheduler.cancelReminder(eventId),
    ),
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
function enqueueUpdate(reminderScheduler, computeRecords) {
  lastUpdate = lastUpdate
    .then(() => updateReminders(reminderScheduler, computeRecords))
    .catch(reportError);
  return lastUpdate;
}

/** Schedules the reminders of `records`, and cancels all others. */
export function syncReminders(reminderScheduler, records) {
  return enqueueUpdate(reminderScheduler, (storedRecords) =>
    applyNewerRecords(records, storedRecords),
  );
}

/** Applies data-only pushes to the reminders. Call it from the entry point: a background launch renders nothing. */
export function subscribeToReminderUpdates({ pushGateway, reminderScheduler }) {
  return pushGateway.onReceive(async ({ type, ...record }) => {
    if (type === NOTIFICATION_TYPE.reminderUpdate) {
      await enqueueUpdate(reminderScheduler, (storedRecords) =>
        applyNewerRecords(storedRecords, [record]),
      );
    }
  });
}
