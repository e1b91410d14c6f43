/** The `type` field of a notification's data payload. */
export const NOTIFICATION_TYPE = {
  directMessage: "direct-message",
  eventChange: "event-change",
  eventDeletion: "event-deletion",
  eventReminder: "event-reminder",
  newReport: "new-report",
  reminderUpdate: "reminder-update",
};

export const ANDROID_CHANNEL_ID = { events: "events", messages: "messages" };
