import { act, screen, waitFor } from "@testing-library/react-native";
import { createFakePushGateway } from "../../dev/fakes/fakePushGateway";
import { signInWithCode, signOutOnScreen } from "../support/accountActions";
import {
  createTestUserPair,
  readMessageBodies,
  sendDirectMessage,
} from "../support/chatData";
import { submitMessage } from "../support/chatScreen";
import { readDocument } from "../support/database";
import {
  notificationSystem,
  simulateForegroundPush,
  simulateNotificationTap,
  simulateTokenIssue,
} from "../support/mocks/expo-notifications";
import { waitForPushes } from "../support/pushInbox";
import { renderApp, waitForPathname } from "../support/renderApp";
import { createTestEvent, createTestUser } from "../support/testData";
import { pressButton } from "../support/userActions";

let ana;
let ben;
let conversationId;

beforeEach(async () => {
  ({ ana, ben, conversationId } = await createTestUserPair());
});

function waitForStoredToken(user, expectedToken) {
  return waitFor(async () =>
    expect((await readDocument(`users/${user.id}`)).pushToken).toBe(
      expectedToken,
    ),
  );
}

async function renderRegisteredApp() {
  notificationSystem.isPermissionGranted = true;
  const app = await renderApp({ user: ana });
  await waitForStoredToken(ana, notificationSystem.pushToken);
  return app;
}

describe("permission", () => {
  test("is requested at the first attendance, and the token is then stored", async () => {
    notificationSystem.shouldGrantPermission = true;
    await renderApp({
      user: ana,
      location: `/events/${(await createTestEvent()).id}`,
    });
    await screen.findByRole("button", { name: "I'm going" });
    expect(notificationSystem.permissionPromptCount).toBe(0);

    await pressButton("I'm going");

    await waitForStoredToken(ana, notificationSystem.pushToken);
  });

  test("is not requested again after a denial, and no token is stored", async () => {
    const [firstEvent, secondEvent] = await Promise.all([
      createTestEvent(),
      createTestEvent(),
    ]);
    const app = await renderApp({
      user: ana,
      location: `/events/${firstEvent.id}`,
    });
    await pressButton("I'm going");
    await waitFor(() =>
      expect(notificationSystem.permissionPromptCount).toBe(1),
    );
    await app.restart({ location: `/events/${secondEvent.id}` });

    await pressButton("I'm going");

    await waitFor(async () =>
      expect(
        await readDocument(`attendance/${secondEvent.id}_${ana.id}`),
      ).not.toBeNull(),
    );
    expect(notificationSystem.permissionPromptCount).toBe(1);
    expect((await readDocument(`users/${ana.id}`)).pushToken).toBeNull();
  });

  test.each([
    { isDirect: true, expectedPromptCount: 1 },
    { isDirect: false, expectedPromptCount: 0 },
  ])(
    "has a prompt count of $expectedPromptCount after a message with isDirect $isDirect",
    async ({ isDirect, expectedPromptCount }) => {
      const targetId = isDirect ? conversationId : "resort";
      await renderApp({ user: ana, location: `/conversations/${targetId}` });

      await submitMessage("Hello");

      await waitFor(async () =>
        expect(await readMessageBodies(targetId)).toEqual(["Hello"]),
      );
      expect(notificationSystem.permissionPromptCount).toBe(
        expectedPromptCount,
      );
    },
  );

  test("is requested when an editor opens the reports", async () => {
    await renderApp({
      user: await createTestUser({ role: "editor" }),
      location: "/editor/reports",
    });

    await waitFor(() =>
      expect(notificationSystem.permissionPromptCount).toBe(1),
    );
  });
});

describe("token", () => {
  test("is replaced when the system issues a new one", async () => {
    await renderRegisteredApp();

    await act(() => simulateTokenIssue("rotated-token"));

    await waitForStoredToken(ana, "rotated-token");
  });

  test("is deleted when permission is revoked in the system settings", async () => {
    const app = await renderRegisteredApp();
    await app.moveToBackground();
    notificationSystem.isPermissionGranted = false;

    await app.moveToForeground();

    await waitForStoredToken(ana, null);
  });

  test("is deleted after an offline sign-out, a restart and a reconnection", async () => {
    const app = await renderRegisteredApp();
    await app.disconnect();
    await signOutOnScreen(app);
    await app.restart();

    await app.reconnect();

    await waitForStoredToken(ana, null);
  });

  test("receives only the next account's pushes after an offline sign-out", async () => {
    const [firstSender, secondSender] = await Promise.all([
      createTestUser(),
      createTestUser({ displayName: "Cleo" }),
    ]);
    const app = await renderRegisteredApp();
    await app.disconnect();
    await signOutOnScreen(app);
    await app.reconnect();
    await app.navigate("/sign-in");
    await signInWithCode(ben.email);
    await waitForStoredToken(ben, notificationSystem.pushToken);

    await sendDirectMessage(firstSender, ana);
    await sendDirectMessage(secondSender, ben);

    expect(await waitForPushes(notificationSystem.pushToken)).toMatchObject([
      { title: "Cleo" },
    ]);
    expect((await readDocument(`users/${ana.id}`)).pushToken).toBeNull();
  });
});

describe("routing", () => {
  test("a tap that launches the app opens the conversation once, above Home", async () => {
    simulateNotificationTap({ type: "direct-message", conversationId });
    const app = await renderApp({ user: ana });
    await waitForPathname(app, `/conversations/${conversationId}`);

    await app.goBack();

    await waitForPathname(app, "/");
    expect(notificationSystem.lastResponse).toBeNull();
  });

  test.each([
    [{ type: "event-change", eventId: "foam" }, "/events/foam"],
    [{ type: "event-deletion", eventId: "foam" }, "/events"],
    [{ type: "new-report" }, "/editor/reports"],
  ])(
    "a tap on %j from the fake gateway opens %s",
    async (data, expectedPathname) => {
      const pushGateway = createFakePushGateway();
      const app = await renderApp({
        user: await createTestUser({ role: "editor" }),
        services: { pushGateway },
      });

      await act(() => pushGateway.emitTap(data));

      await waitForPathname(app, expectedPathname);
    },
  );

  test("the foreground shows no banner for the open conversation or for a data-only push", async () => {
    await renderApp({
      user: ana,
      location: `/conversations/${conversationId}`,
    });
    await screen.findByLabelText("Message");

    await simulateForegroundPush({ type: "direct-message", conversationId });
    await simulateForegroundPush({ type: "reminder-update" });
    await simulateForegroundPush({
      type: "direct-message",
      conversationId: "a_b",
    });

    expect(notificationSystem.presentedData).toEqual([
      { type: "direct-message", conversationId: "a_b" },
    ]);
  });
});
