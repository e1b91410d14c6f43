import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";
import { subscribeToReminderUpdates } from "../../lib/notifications/reminderSync";
import {
  buildAccountCacheKey,
  buildPublicCacheKey,
} from "../../lib/offline/storageKeys";
import { signOutOnScreen } from "../support/accountActions";
import { createTestAttendance } from "../support/chatData";
import { updateDocument } from "../support/database";
import {
  notificationSystem,
  simulateDataOnlyPush,
  simulateNotificationTap,
} from "../support/mocks/expo-notifications";
import { createPushRecipient, waitForPushes } from "../support/pushInbox";
import { renderApp, waitForPathname } from "../support/renderApp";
import { createTestEvent, createTestVenue } from "../support/testData";
import { pressButton } from "../support/userActions";

// The event starts at 23:00 in resort time, and moves to 21:00.
const ORIGINAL_REMINDER = {
  time: "2077-07-09T19:00:00.000Z",
  title: "Foam Party",
  body: "Starts at 23:00 · Blue Bar",
};
const MOVED_REMINDER = {
  time: "2077-07-09T17:00:00.000Z",
  title: "Foam Party",
  body: "Starts at 21:00 · Blue Bar",
};
const MOVED_FIELDS = { startsAt: Date.parse("2077-07-09T18:00Z") };

let user;
let event;

beforeEach(async () => {
  notificationSystem.isPermissionGranted = true;
  const venue = await createTestVenue({ name: "Blue Bar" });
  [user, event] = await Promise.all([
    createPushRecipient({ pushToken: notificationSystem.pushToken }),
    createTestEvent({
      title: "Foam Party",
      venueId: venue.id,
      startsAt: Date.parse("2077-07-09T20:00Z"),
    }),
  ]);
});

function listScheduledReminders() {
  return [...notificationSystem.scheduledRequests.values()].map(
    ({ content, trigger }) => ({
      time: new Date(trigger.date).toISOString(),
      title: content.title,
      body: content.body,
    }),
  );
}

function waitForReminders(expectedReminders) {
  return waitFor(() =>
    expect(listScheduledReminders()).toEqual(expectedReminders),
  );
}

function updateEvent(fields) {
  return updateDocument(`events/${event.id}`, {
    ...fields,
    updatedAt: Date.now(),
  });
}

async function renderAsAttendee() {
  await createTestAttendance(user, event);
  const app = await renderApp({ user });
  await waitForReminders([ORIGINAL_REMINDER]);
  return app;
}

/** Changes the event while the app is closed, delivers the server's data-only push, and relaunches offline. */
async function changeEventWhileClosed(app, fields) {
  let remindersWhileClosed;
  subscribeToReminderUpdates(app.services);
  await app.disconnect();
  await app.restart({
    location: "/events",
    async onClosed() {
      await updateEvent(fields);
      const [, dataOnlyPush] = await waitForPushes(user.pushToken, 2);
      await simulateDataOnlyPush(dataOnlyPush.data.body);
      remindersWhileClosed = listScheduledReminders();
    },
  });
  return remindersWhileClosed;
}

async function attendEventOffline() {
  Object.assign(notificationSystem, {
    isPermissionGranted: false,
    shouldGrantPermission: true,
  });
  const app = await renderApp({ user, location: `/events/${event.id}` });
  await screen.findAllByText("Blue Bar");
  await app.disconnect();
  await pressButton("I'm going");
}

test("schedules a reminder on attending offline", async () => {
  await attendEventOffline();

  await waitForReminders([ORIGINAL_REMINDER]);
});

test("cancels the reminder on withdrawing offline", async () => {
  await attendEventOffline();
  await waitForReminders([ORIGINAL_REMINDER]);

  await pressButton("You're going");

  await waitForReminders([]);
});

test("adds a reminder and keeps the others while the stored attendance is unknown", async () => {
  const otherEvent = await createTestEvent({ title: "Boat Party" });
  const app = await renderAsAttendee();
  await app.disconnect();
  await app.restart({
    location: `/events/${otherEvent.id}`,
    onClosed: () =>
      AsyncStorage.removeItem(buildAccountCacheKey(user.id, "attendance")),
  });

  await pressButton("I'm going");

  await waitForReminders([
    ORIGINAL_REMINDER,
    expect.objectContaining({ title: "Boat Party" }),
  ]);
});

test("cancels a reminder on withdrawing while the stored attendance is unknown", async () => {
  const app = await renderAsAttendee();
  await app.disconnect();
  await app.restart({
    location: `/events/${event.id}`,
    onClosed: () =>
      AsyncStorage.removeItem(buildAccountCacheKey(user.id, "attendance")),
  });
  await pressButton("I'm going");

  await pressButton("You're going");

  await waitForReminders([]);
});

test("keeps the reminder of a queued attendance when the cached events are lost", async () => {
  const app = await renderApp({ user, location: `/events/${event.id}` });
  await screen.findAllByText("Blue Bar");
  await app.disconnect();
  await pressButton("I'm going");
  await waitForReminders([ORIGINAL_REMINDER]);

  await app.restart({
    location: "/chat",
    onClosed: () =>
      AsyncStorage.removeItem(buildPublicCacheKey("events/metadata")),
  });

  await screen.findByText(/^Offline/);
  expect(listScheduledReminders()).toEqual([ORIGINAL_REMINDER]);
});

test("keeps one reminder, at 20:00, when the event moves to 21:00", async () => {
  await renderAsAttendee();

  await updateEvent(MOVED_FIELDS);
  await waitForReminders([MOVED_REMINDER]);
});

test("cancels the reminder of a moved event that is then cancelled", async () => {
  await renderAsAttendee();
  await updateEvent(MOVED_FIELDS);
  await waitForReminders([MOVED_REMINDER]);

  await updateEvent({ status: "cancelled" });

  await waitForReminders([]);
});

test("moves the reminder by a data-only push while the app is closed", async () => {
  const app = await renderAsAttendee();

  expect(await changeEventWhileClosed(app, MOVED_FIELDS)).toEqual([
    MOVED_REMINDER,
  ]);
});

test("does not let the stale cache restore a reminder that a data-only push cancelled", async () => {
  const app = await renderAsAttendee();

  await changeEventWhileClosed(app, { status: "cancelled" });

  await screen.findByText(/^Offline/);
  expect(listScheduledReminders()).toEqual([]);
});

test("restores a lost reminder on a return to the foreground", async () => {
  const app = await renderAsAttendee();
  await app.moveToBackground();
  notificationSystem.scheduledRequests.clear();

  await app.moveToForeground();

  await waitForReminders([ORIGINAL_REMINDER]);
});

test("opens the event when a tap on its reminder launches the app", async () => {
  const app = await renderAsAttendee();
  const [request] = notificationSystem.scheduledRequests.values();

  await app.restart({
    onClosed: () => simulateNotificationTap(request.content.data),
  });

  await waitForPathname(app, `/events/${event.id}`);
});

test("clears reminders and delivered notifications on sign-out", async () => {
  const app = await renderAsAttendee();
  notificationSystem.presentedData.push({ type: "direct-message" });

  await signOutOnScreen(app);

  await waitForReminders([]);
  expect(notificationSystem.presentedData).toEqual([]);
});
