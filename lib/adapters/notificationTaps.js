import * as Notifications from "expo-notifications";

/**
 * Calls `listener` with the data of each tapped notification that satisfies `predicate`, including the
 * tap that launched the app. Returns the unsubscribe function.
 */
export function subscribeToNotificationTaps(predicate, listener) {
  function handleResponse(response) {
    const data = response?.notification.request.content.data;
    if (data && predicate(data)) {
      // The native module retains the response, and would return it to the next subscriber.
      Notifications.clearLastNotificationResponse();
      listener(data);
    }
  }

  const subscription =
    Notifications.addNotificationResponseReceivedListener(handleResponse);
  handleResponse(Notifications.getLastNotificationResponse());
  return () => subscription.remove();
}
