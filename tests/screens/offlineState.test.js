import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, userEvent, within } from "@testing-library/react-native";
import { getFirestore } from "firebase-admin/firestore";
import { signOut } from "firebase/auth";
import {
  updateDocument,
  waitForDocument,
  writeDocument,
} from "../support/database";
import { renderApp } from "../support/renderApp";
import { createTestEvent, createTestUser } from "../support/testData";
import { pressButton } from "../support/userActions";
import { waitUntil } from "../support/waitUntil";

/** Opens an event that has 7 attendees, cuts the connection, and presses "I'm going". */
async function attendEventOffline() {
  const [user, event] = await Promise.all([
    createTestUser(),
    createTestEvent({ title: "Foam party", attendeeCount: 7 }),
  ]);
  const app = await renderApp({ user, location: `/events/${event.id}` });
  await screen.findByRole("button", { name: "I'm going" });
  await app.disconnect();
  await pressButton("I'm going");
  await screen.findByRole("button", { name: "You're going" });
  return { app, user, event };
}

async function getAccountStorageKeys(user) {
  return (await AsyncStorage.getAllKeys()).filter(
    (key) => key.includes(user.id) || key === "glendi/session",
  );
}

describe("the cache", () => {
  test("a cold start with no connection shows stored events with the offline note", async () => {
    await createTestEvent({ title: "Foam party" });
    const app = await renderApp({ location: "/events" });
    await screen.findByText("Foam party");
    await app.disconnect();

    await app.restart({ location: "/events" });

    expect(
      await screen.findByText(/^Offline – last updated/),
    ).toBeOnTheScreen();
    expect(screen.getByText("Foam party")).toBeOnTheScreen();
  });

  test("a reconnection removes the offline note", async () => {
    const app = await renderApp({
      location: "/useful-numbers",
      isOffline: true,
    });
    await screen.findByText(/^Offline/);

    await app.reconnect();

    await waitUntil(() => expect(screen.queryByText(/^Offline/)).toBeNull());
  });

  test("a cache of an unknown version is read again, without an event that was deleted meanwhile", async () => {
    await createTestEvent({ title: "Foam party" });
    const deletedEvent = await createTestEvent({ title: "Boat party" });
    const app = await renderApp({ location: "/events" });
    await screen.findByText("Boat party");

    await app.restart({
      location: "/events",
      async onClosed() {
        await AsyncStorage.setItem(
          "glendi/cache/public/events/metadata",
          '{"version":99}',
        );
        await writeDocument(`events/${deletedEvent.id}`, {
          deletedAt: 1,
          updatedAt: 1,
        });
      },
    });

    expect(await screen.findByText("Foam party")).toBeOnTheScreen();
    expect(screen.queryByText("Boat party")).toBeNull();
  });
});

describe("attendance set offline", () => {
  test("is still shown after a restart", async () => {
    const { app, event } = await attendEventOffline();

    await app.restart({ location: `/events/${event.id}` });

    expect(await screen.findByTestId("attendee-count")).toHaveTextContent(
      "8 going",
    );
  });

  test("raises the count by exactly 1 after a restart and a reconnection", async () => {
    const { app, event } = await attendEventOffline();
    await app.restart({ location: `/events/${event.id}` });

    await app.reconnect();

    await waitForDocument(`events/${event.id}`, { attendeeCount: 8 });
    await waitUntil(() =>
      expect(screen.getByTestId("attendee-count")).toHaveTextContent("8 going"),
    );
  });

  test("survives an unreadable cache", async () => {
    const { app, event } = await attendEventOffline();
    await app.restart({
      onClosed: () =>
        AsyncStorage.setItem("glendi/cache/public/events/0", '{"version":99}'),
    });

    await app.reconnect();

    await waitForDocument(`events/${event.id}`, { attendeeCount: 8 });
  });

  test("tells the user why it was refused", async () => {
    const { app, event } = await attendEventOffline();
    await updateDocument(`events/${event.id}`, { status: "cancelled" });

    await app.reconnect();

    expect(await screen.findByTestId("confirm-dialog")).toHaveTextContent(
      /This event has been cancelled\./,
    );
  });

  test("is sent again when the user retries a refusal", async () => {
    const { app, event } = await attendEventOffline();
    await updateDocument(`events/${event.id}`, { status: "cancelled" });
    await app.reconnect();
    const dialog = within(await screen.findByTestId("confirm-dialog"));
    await updateDocument(`events/${event.id}`, { status: "scheduled" });

    await userEvent.press(dialog.getByRole("button", { name: "Try again" }));

    await waitForDocument(`events/${event.id}`, { attendeeCount: 8 });
  });
});

describe("the session", () => {
  test("an account deleted on another phone is cleared from this one", async () => {
    const user = await createTestUser();
    await renderApp({ user });

    await getFirestore().doc(`users/${user.id}`).delete();

    await waitUntil(async () =>
      expect(await getAccountStorageKeys(user)).toEqual([]),
    );
  });

  test("a lost Auth user ends the session but keeps the outbox", async () => {
    const { app, user } = await attendEventOffline();

    await signOut(app.services.firebase.auth);

    await waitUntil(async () =>
      expect(await getAccountStorageKeys(user)).toEqual([
        `glendi/outbox/${user.id}/mutations`,
      ]),
    );
  });
});
