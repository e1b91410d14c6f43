import * as Notifications from "expo-notifications";
import * as TaskManager from "expo-task-manager";
import { Platform } from "react-native";
import { NOTIFICATION_TYPE } from "../../functions/domain/notifications";
import { reportError } from "../reportError";
import { subscribeToNotificationTaps } from "./notificationTaps";

const RECEIVE_PUSH_TASK_NAME = "receive-push";

/**
 * The PushGateway over APNs and FCM. Create it while the entry point is evaluated: a data-only push
 * starts the bundle without rendering, and its task must be defined by then.
 */
export function createNativePushGateway() {
  const receiveListeners = new Set();

  TaskManager.defineTask(RECEIVE_PUSH_TASK_NAME, async ({ data: payload }) => {
    const dataString = payload.data?.dataString;
    if (!dataString) {
      return Notifications.BackgroundNotificationTaskResult.NoData;
    }
    const data = JSON.parse(dataString);
    await Promise.all([...receiveListeners].map((listener) => listener(data)));
    return Notifications.BackgroundNotificationTaskResult.NewData;
  });
  Notifications.registerTaskAsync(RECEIVE_PUSH_TASK_NAME).catch(reportError);

  return {
    platform: Platform.OS,

    /** Resolves with the device token, or with null without notification permission. Never prompts. */
    async register() {
      const { granted } = await Notifications.getPermissionsAsync();
      if (!granted) {
        return null;
      }
      const { data: pushToken } = await Notifications.getDevicePushTokenAsync();
      return pushToken;
    },

    /** Also fires for every `register()`, with an unchanged token. */
    onToken(listener) {
      const subscription = Notifications.addPushTokenListener(({ data }) =>
        listener(data),
      );
      return () => subscription.remove();
    },

    /** Delivers data-only pushes in every app state. The process runs until `listener` settles. */
    onReceive(listener) {
      receiveListeners.add(listener);
      return () => receiveListeners.delete(listener);
    },

    onTap(listener) {
      return subscribeToNotificationTaps(
        (data) => data.type !== NOTIFICATION_TYPE.eventReminder,
        listener,
      );
    },

    /** `shouldPresent(data)` decides whether a notification is shown while the app is in the foreground. */
    setForegroundFilter(shouldPresent) {
      Notifications.setNotificationHandler({
        async handleNotification(notification) {
          const isPresented = shouldPresent(
            notification.request.content.data ?? {},
          );
          return {
            shouldShowBanner: isPresented,
            shouldShowList: isPresented,
            shouldPlaySound: isPresented,
            shouldSetBadge: false,
          };
        },
        handleError: (notificationId, error) => reportError(error),
      });
    },
  };
}
