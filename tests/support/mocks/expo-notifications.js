import { randomUUID } from "node:crypto";
import { Platform } from "react-native";
import { executeMockTask } from "./expo-task-manager";

export const AndroidImportance = { HIGH: 6 };
export const BackgroundNotificationTaskResult = {
  NewData: 0,
  NoData: 1,
  Failed: 2,
};
export const SchedulableTriggerInputTypes = { DATE: "date" };

const responseListeners = new Set();
const tokenListeners = new Set();
const registeredTaskNames = new Set();

/** The simulated system state, which tests read and write. By default the user denies the prompt. */
export const notificationSystem = {};

export function resetMock() {
  Object.assign(notificationSystem, {
    isPermissionGranted: false,
    shouldGrantPermission: false,
    permissionPromptCount: 0,
    pushToken: `device-${randomUUID()}`,
    channelIds: new Set(),
    scheduledRequests: new Map(),
    presentedData: [],
    lastResponse: null,
    handler: null,
  });
}
resetMock();

function addListener(listeners, listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

function buildNotification(data) {
  return {
    date: Date.now(),
    request: { identifier: randomUUID(), content: { data } },
  };
}

export function simulateNotificationTap(data) {
  const response = { notification: buildNotification(data) };
  notificationSystem.lastResponse = response;
  responseListeners.forEach((listener) => listener(response));
}

export async function simulateForegroundPush(data) {
  const behavior = await notificationSystem.handler.handleNotification(
    buildNotification(data),
  );
  if (behavior.shouldShowBanner) {
    notificationSystem.presentedData.push(data);
  }
}

export async function simulateDataOnlyPush(data) {
  for (const taskName of registeredTaskNames) {
    await executeMockTask(taskName, {
      notification: null,
      data: { dataString: JSON.stringify(data) },
    });
  }
}

export function simulateTokenIssue(pushToken) {
  notificationSystem.pushToken = pushToken;
  tokenListeners.forEach((listener) =>
    listener({ type: Platform.OS, data: pushToken }),
  );
}

export async function getPermissionsAsync() {
  return { granted: notificationSystem.isPermissionGranted };
}

export async function requestPermissionsAsync() {
  const canPrompt =
    Platform.OS === "ios" || notificationSystem.channelIds.size > 0;
  if (canPrompt && !notificationSystem.isPermissionGranted) {
    notificationSystem.permissionPromptCount += 1;
    notificationSystem.isPermissionGranted =
      notificationSystem.shouldGrantPermission;
  }
  return getPermissionsAsync();
}

export async function setNotificationChannelAsync(channelId) {
  notificationSystem.channelIds.add(channelId);
}

export async function getDevicePushTokenAsync() {
  // Both native modules emit the token event for every request.
  simulateTokenIssue(notificationSystem.pushToken);
  return { type: Platform.OS, data: notificationSystem.pushToken };
}

export function addPushTokenListener(listener) {
  return addListener(tokenListeners, listener);
}

export function addNotificationResponseReceivedListener(listener) {
  return addListener(responseListeners, listener);
}

export function getLastNotificationResponse() {
  return notificationSystem.lastResponse;
}

export function clearLastNotificationResponse() {
  notificationSystem.lastResponse = null;
}

export function setNotificationHandler(handler) {
  notificationSystem.handler = handler;
}

export async function registerTaskAsync(taskName) {
  registeredTaskNames.add(taskName);
  return null;
}

export async function scheduleNotificationAsync(request) {
  // iOS truncates the date to whole seconds and converts it to an interval.
  if (
    Platform.OS === "ios" &&
    Math.floor(request.trigger.date / 1000) * 1000 <= Date.now()
  ) {
    throw new Error("time interval must be greater than 0");
  }
  notificationSystem.scheduledRequests.set(request.identifier, request);
  return request.identifier;
}

export async function getAllScheduledNotificationsAsync() {
  // The trigger is omitted because its serialized form differs between platforms.
  return [...notificationSystem.scheduledRequests.values()].map(
    ({ identifier, content }) => ({
      identifier,
      content,
    }),
  );
}

export async function cancelScheduledNotificationAsync(identifier) {
  notificationSystem.scheduledRequests.delete(identifier);
}

export async function dismissAllNotificationsAsync() {
  notificationSystem.presentedData = [];
}
