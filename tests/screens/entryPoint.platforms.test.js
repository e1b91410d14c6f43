// Evaluates the production index.js. Nothing is rendered, as in a background launch, so no connection is opened.
import { init } from "@sentry/react-native";
import Constants from "expo-constants";
import { deleteApp, getApp } from "firebase/app";
import { AppRegistry } from "react-native";
import { NOTIFICATION_TYPE } from "../../functions/domain/notifications";
import { createNativeReminderScheduler } from "../../lib/adapters/nativeReminderScheduler";
import { syncReminders } from "../../lib/notifications/reminderSync";
import {
  notificationSystem,
  simulateDataOnlyPush,
} from "../support/mocks/expo-notifications";

let sentryOptions;

function buildReminderRecord({ updatedAt, body }) {
  const eventId = "event";
  const remindAt = Date.parse("2077-07-09T19:00Z");
  return {
    eventId,
    updatedAt,
    reminder: { eventId, remindAt, title: "Foam Party", body },
  };
}

beforeAll(() => {
  Object.assign(Constants.expoConfig.extra, {
    firebaseApiKey: "test-firebase-key",
    firebaseProjectId: "demo-glendi",
    sentryDsn: "https://key@sentry.example.com/1",
  });
  require("../../index");
  // Jest clears the mock's calls before each test.
  [sentryOptions] = init.mock.lastCall;
});

afterAll(() => deleteApp(getApp()));

test("registers the root component", () => {
  expect(AppRegistry.getAppKeys()).toContain("main");
});

test("uses the operator's Firebase project", () => {
  expect(getApp().options).toEqual({
    apiKey: "test-firebase-key",
    projectId: "demo-glendi",
  });
});

test("starts Sentry with the operator's DSN", () => {
  expect(sentryOptions.dsn).toBe("https://key@sentry.example.com/1");
});

test("updates a reminder on a data-only push", async () => {
  notificationSystem.isPermissionGranted = true;
  await syncReminders(createNativeReminderScheduler(), {
    records: [buildReminderRecord({ updatedAt: 1, body: "Starts at 23:00" })],
    isEventKnown: () => true,
  });

  await simulateDataOnlyPush({
    type: NOTIFICATION_TYPE.reminderUpdate,
    ...buildReminderRecord({
      updatedAt: 2,
      body: "Starts at 23:00 · Blue Bar",
    }),
  });

  expect([...notificationSystem.scheduledRequests.values()]).toMatchObject([
    { content: { body: "Starts at 23:00 · Blue Bar" } },
  ]);
});
