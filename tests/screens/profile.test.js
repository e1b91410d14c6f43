import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { openURL } from "expo-linking";
import { signOutOnScreen } from "../support/accountActions";
import { sendRoomMessage } from "../support/chatData";
import {
  readCollection,
  readDocument,
  waitForDocument,
} from "../support/database";
import { renderApp, waitForPathname } from "../support/renderApp";
import { createTestUser } from "../support/testData";
import { pressButton } from "../support/userActions";

async function openProfile({ profile, ...options } = {}) {
  const user = await createTestUser({ displayName: "Zenobia", ...profile });
  return {
    user,
    app: await renderApp({ user, location: "/profile", ...options }),
  };
}

async function pressSwitch(name) {
  await fireEvent.press(await screen.findByRole("switch", { name }));
}

async function submitName(displayName) {
  await pressButton("Name");
  await fireEvent.changeText(
    await screen.findByLabelText("Display name"),
    displayName,
  );
  await pressButton("Save name");
}

async function readPhoneStorage() {
  return JSON.stringify(
    await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  );
}

test("saves a new display name", async () => {
  const { user } = await openProfile();

  await submitName("  Maria  ");

  await waitForDocument(`users/${user.id}`, { displayName: "Maria" });
});

test("shows an error for a one-character name", async () => {
  await openProfile();

  await submitName("M");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    "Your name needs 2 to 30 characters.",
  );
});

test("shows an offline change of the contact switch at once, and saves it on reconnection", async () => {
  const { user, app } = await openProfile({ isOffline: true });

  await pressSwitch("Allow attendees to contact me");

  expect(
    screen.getByRole("switch", { name: "Allow attendees to contact me" }),
  ).toBeChecked();
  await app.reconnect();
  await waitForDocument(`users/${user.id}`, { allowContact: true });
});

test("keeps a guest's dark appearance across a restart", async () => {
  const app = await renderApp({ location: "/profile" });
  await fireEvent.press(await screen.findByRole("radio", { name: "Dark" }));

  await app.restart({ location: "/profile" });

  expect(await screen.findByRole("heading", { name: "Profile" })).toHaveStyle({
    color: "#F5F0EB",
  });
});

test("tells a suspended user so", async () => {
  await openProfile({ profile: { suspendedUntil: Date.UTC(2099, 6, 9) } });

  expect(
    await screen.findByText(/^Your account is suspended until/),
  ).toBeOnTheScreen();
});

test("links the privacy notice to the support address", async () => {
  await renderApp({ location: "/privacy", isOffline: true });
  await screen.findByText("What we store with an account");

  await fireEvent.press(screen.getByRole("link", { name: "Contact support" }));

  expect(openURL).toHaveBeenCalledWith("mailto:support@glendi.example");
});

describe("signing out", () => {
  test("removes the account's data from the phone", async () => {
    const { user, app } = await openProfile();

    await signOutOnScreen(app);

    await waitFor(async () =>
      expect(await readPhoneStorage()).not.toContain(user.id),
    );
  });

  test("warns of an unsent change, which is still sent if the user cancels", async () => {
    const { user, app } = await openProfile({ isOffline: true });
    await pressSwitch("Allow attendees to contact me");

    await pressButton("Sign out");

    await screen.findByText("You'll lose what hasn't been sent yet: 1 change.");
    await pressButton("Cancel");
    await app.reconnect();
    await waitForDocument(`users/${user.id}`, { allowContact: true });
  });
});

describe("deleting the account", () => {
  async function openDeletion(options) {
    const phone = await openProfile(options);
    await pressButton("Delete account");
    return phone;
  }

  async function confirmDeletion() {
    await pressButton("Delete my account");
    await pressButton("Delete");
  }

  test("returns to Home and clears the phone", async () => {
    const { user, app } = await openDeletion({
      localSettings: {
        guestDisplayName: "Zenobia",
        guestStay: { stayStart: "2099-07-09", stayEnd: "2099-07-16" },
        accommodationLocation: {
          name: "Olive Studios",
          lat: 39.386,
          lon: 20.113,
        },
      },
    });

    await confirmDeletion();

    await waitForPathname(app, "/");
    const personalDataPattern = new RegExp(
      `Zenobia|2099-07|Olive Studios|${user.id}`,
    );
    await waitFor(async () =>
      expect(await readPhoneStorage()).not.toMatch(personalDataPattern),
    );
  });

  test("keeps the messages by default", async () => {
    const { user } = await openDeletion();
    await sendRoomMessage(user);

    await confirmDeletion();

    await waitFor(async () =>
      expect(
        await readCollection("conversations/resort/messages"),
      ).toMatchObject([{ senderDisplayName: null }]),
    );
  });

  test("deletes the messages on request", async () => {
    const { user } = await openDeletion();
    await sendRoomMessage(user);

    await pressSwitch("Delete my messages too");
    await confirmDeletion();

    await waitFor(async () =>
      expect(await readCollection("conversations/resort/messages")).toEqual([]),
    );
  });

  test("completes on the phone when the response is lost", async () => {
    const { app } = await openDeletion();
    const droppedResponse = app.dropNextResponse("deleteUserAccount");

    await confirmDeletion();
    await droppedResponse;

    expect(
      await screen.findByText("Your account has been deleted"),
    ).toBeOnTheScreen();
  });

  test("says that it needs a connection, and keeps the account", async () => {
    const { user } = await openDeletion({ isOffline: true });

    await confirmDeletion();

    await screen.findByText(
      "Can't connect right now. Check your signal and try again.",
    );
    expect(await readDocument(`users/${user.id}`)).not.toBeNull();
  });
});
