import { NOTIFICATION_TYPE } from "../../functions/domain/notifications";

export const REPORTS_PATH = "/editor/reports";

/** Returns the path that a notification with `data` opens, or null for a data-only or unknown one. */
export function getNotificationPath(data) {
  switch (data.type) {
    case NOTIFICATION_TYPE.directMessage:
      return `/conversations/${data.conversationId}`;
    case NOTIFICATION_TYPE.eventChange:
    case NOTIFICATION_TYPE.eventReminder:
      return `/events/${data.eventId}`;
    case NOTIFICATION_TYPE.eventDeletion:
      return "/events";
    case NOTIFICATION_TYPE.newReport:
      return REPORTS_PATH;
    default:
      return null;
  }
}

/** Returns whether to show a notification that arrives while the screen at `pathname` is open. */
export function shouldPresentNotification(data, pathname) {
  if (data.type === NOTIFICATION_TYPE.directMessage) {
    return getNotificationPath(data) !== pathname;
  }
  return data.type !== NOTIFICATION_TYPE.reminderUpdate;
}
