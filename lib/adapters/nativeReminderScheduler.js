import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import {
  ANDROID_CHANNEL_ID,
  NOTIFICATION_TYPE,
} from "../../functions/domain/notifications";
import { subscribeToNotificationTaps } from "./notificationTaps";

const ANDROID_CHANNELS = [
  { id: ANDROID_CHANNEL_ID.events, name: "Event reminders and changes" },
  { id: ANDROID_CHANNEL_ID.messages, name: "Messages" },
];

function isReminderData(data) {
  return data?.type === NOTIFICATION_TYPE.eventReminder;
}

async function createAndroidChannels() {
  if (Platform.OS !== "android") {
    return;
  }
  for (const { id, name } of ANDROID_CHANNELS) {
    await Notifications.setNotificationChannelAsync(id, {
      name,
      // eslint-disable-next-line import/namespace -- The rule misses an export that follows a comment on its line.
      importance: Notifications.AndroidImportance.HIGH,
    });
  }
}

/**
 * Schedules reminders (`{ eventId, remindAt, title, body }`) as local notifications. It also owns the
 * system's notification permission, which covers pushes too.
 */
export function createNativeReminderScheduler() {
  return {
    async hasPermission() {
      // Android 12 grants permission without a request, so the channels cannot wait for one.
      await createAndroidChannels();
      const { granted } = await Notifications.getPermissionsAsync();
      return granted;
    },

    async requestPermission() {
      // Android 13 shows no prompt until a channel exists.
      await createAndroidChannels();
      const { granted } = await Notifications.requestPermissionsAsync();
      return granted;
    },

    async listReminders() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests
        .map((request) => request.content.data)
        .filter(isReminderData)
        .map(({ eventId, remindAt, title, body }) => ({
          eventId,
          remindAt,
          title,
          body,
        }));
    },

    /** Replaces any reminder with the same `eventId`. iOS rejects a `remindAt` that is not in the future. */
    async scheduleReminder(reminder) {
      await Notifications.scheduleNotificationAsync({
        identifier: reminder.eventId,
        content: {
          title: reminder.title,
          body: reminder.body,
          sound: true,
          // iOS returns a date trigger as a relative interval, so `listReminders` reads the data instead.
          data: { type: NOTIFICATION_TYPE.eventReminder, ...reminder },
        },
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: reminder.remindAt,
          channelId: ANDROID_CHANNEL_ID.events,
        },
      });
    },

    async cancelReminder(eventId) {
      await Notifications.cancelScheduledNotificationAsync(eventId);
    },

    async dismissDeliveredNotifications() {
      await Notifications.dismissAllNotificationsAsync();
    },

    onTap(listener) {
      return subscribeToNotificationTaps(isReminderData, listener);
    },
  };
}
