import { createListenerSet } from "./listenerSet";

/** An in-memory reminder scheduler that grants permission on request. `emitTap(data)` simulates a tap. */
export function createFakeReminderScheduler() {
  const remindersByEventId = new Map();
  const tapListeners = createListenerSet();
  let isPermissionGranted = false;

  return {
    async hasPermission() {
      return isPermissionGranted;
    },
    async requestPermission() {
      isPermissionGranted = true;
      return isPermissionGranted;
    },
    async listReminders() {
      return [...remindersByEventId.values()];
    },
    async scheduleReminder(reminder) {
      remindersByEventId.set(reminder.eventId, reminder);
    },
    async cancelReminder(eventId) {
      remindersByEventId.delete(eventId);
    },
    // The fake delivers no notification, so it has nothing to dismiss.
    async dismissDeliveredNotifications() {},
    onTap: tapListeners.addListener,
    emitTap: tapListeners.notifyListeners,
  };
}
