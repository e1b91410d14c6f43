import { act, screen } from "@testing-library/react-native";
import {
  requestMailFromOtherPhone,
  requestMailOnScreen,
  signOutOnScreen,
  submitNewProfile,
} from "../support/accountActions";
import { readCollection } from "../support/database";
import { emitIncomingUrl } from "../support/mocks/expo-linking";
import { renderApp, waitForPathname } from "../support/renderApp";
import {
  createTestEmail,
  createTestEvent,
  createTestUser,
} from "../support/testData";
import { pressButton } from "../support/userActions";

function getLinkPath({ linkQuery }) {
  return `/sign-in-link?${linkQuery}`;
}

/** Delivers the link as the system does to a running app. The router parses this differently from a path. */
function openDeepLink(mail) {
  return act(async () => emitIncomingUrl(`glendi:/${getLinkPath(mail)}`));
}

/** Taps "I'm going" as a guest, and requests a mail for an existing account. */
async function startSignInFromEvent() {
  const user = await createTestUser({ email: `o'brien+${createTestEmail()}` });
  const event = await createTestEvent();
  const app = await renderApp({ location: `/events/${event.id}` });
  await pressButton("I'm going");
  return { app, user, mail: await requestMailOnScreen(user.email) };
}

test("completes the action when the link opens over the code step", async () => {
  const { app, mail } = await startSignInFromEvent();

  await openDeepLink(mail);

  expect(
    await screen.findByRole("button", { name: "You're going" }),
  ).toBeOnTheScreen();
  await app.goBack();
  await waitForPathname(app, "/");
});

test("completes the action when the link starts the app", async () => {
  const { app, mail } = await startSignInFromEvent();

  await app.restart({ location: getLinkPath(mail) });

  expect(
    await screen.findByRole("button", { name: "You're going" }),
  ).toBeOnTheScreen();
});

test.each([
  ["the Close button", () => pressButton("Close")],
  ["the system's back action", (app) => app.goBack()],
])(
  "drops the action after the user leaves sign-in by %s",
  async (_description, leaveSignIn) => {
    const { app, mail } = await startSignInFromEvent();
    await leaveSignIn(app);
    await screen.findByRole("button", { name: "I'm going" });

    await openDeepLink(mail);

    await waitForPathname(app, "/");
    expect(await readCollection("attendance")).toEqual([]);
  },
);

test("shows the address and waits for confirmation if another phone requested the link", async () => {
  const email = createTestEmail();
  await renderApp({
    location: getLinkPath(await requestMailFromOtherPhone(email)),
  });
  await screen.findByText("Is this you?");
  expect(screen.getByText(email)).toBeOnTheScreen();

  await pressButton("Continue as a guest");

  await screen.findByTestId("tab-index");
  expect(await readCollection("signInChallenges")).toMatchObject([
    { redeemerHash: null },
  ]);
});

describe("on a first launch", () => {
  let app;

  beforeEach(async () => {
    const mail = await requestMailFromOtherPhone(createTestEmail());
    app = await renderApp({
      needsOnboarding: true,
      location: getLinkPath(mail),
    });
  });

  test("creates the account, opens Home and never shows onboarding", async () => {
    await pressButton("Sign in");
    await submitNewProfile("Ana");
    await screen.findByTestId("tab-index");

    await signOutOnScreen(app);
    await app.goBack();

    expect(await screen.findByTestId("tab-index")).toBeOnTheScreen();
  });

  test("opens onboarding if the user declines", async () => {
    await pressButton("Continue as a guest");

    expect(await screen.findByText("Welcome to Glendi")).toBeOnTheScreen();
  });
});

test.each([
  [
    `email=ana%40example.com&linkToken=${"0".repeat(64)}`,
    "This link has expired or been used. Ask for a new one.",
  ],
  [
    "email=ana%40example.com&linkToken=12ab",
    "Part of it is missing. Ask for a new one.",
  ],
])("offers a new mail for the link %s", async (linkQuery, expectedMessage) => {
  const requestedSignIn = {
    email: "ana@example.com",
    resendAt: 0,
    expiresAt: Date.now() + 600_000,
  };
  await renderApp({
    location: getLinkPath({ linkQuery }),
    localSettings: { requestedSignIn },
  });
  await screen.findByText(expectedMessage);

  await pressButton("Get a new email");

  expect(
    await screen.findByRole("button", { name: "Send again" }),
  ).toBeEnabled();
});

test("keeps the open session when another account's link is opened", async () => {
  const user = await createTestUser();

  await renderApp({
    user,
    location: getLinkPath(await requestMailFromOtherPhone(createTestEmail())),
  });

  await screen.findByText("You're signed in");
  expect(screen.getByText(user.email)).toBeOnTheScreen();
});
