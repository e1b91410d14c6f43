import { fireEvent, screen } from "@testing-library/react-native";
import { getFirestore } from "firebase-admin/firestore";
import { MINUTE_MS } from "../../functions/domain/durations";
import {
  enterSignInCode,
  requestMailFromOtherPhone,
  requestMailOnScreen,
  signInWithCode,
  signOutOnScreen,
  submitEmail,
  submitNewProfile,
} from "../support/accountActions";
import {
  readCollection,
  updateDocument,
  waitForDocument,
} from "../support/database";
import { waitForSignInCode } from "../support/mailInbox";
import { renderApp, waitForPathname } from "../support/renderApp";
import { advanceClock } from "../support/testClock";
import { createTestEmail, createTestUser } from "../support/testData";
import { getIncorrectCode } from "../support/testSignIn";
import { pressButton } from "../support/userActions";

const GUEST_STAY = { stayStart: "2099-07-09", stayEnd: "2099-07-16" };

async function openSignIn(options) {
  const app = await renderApp({ location: "/profile", ...options });
  await pressButton("Sign in");
  return app;
}

function findSignOutButton() {
  return screen.findByRole("button", { name: "Sign out" });
}

test("shows an error for a malformed address and keeps it", async () => {
  await openSignIn();

  await submitEmail("ana@example");

  expect(await screen.findByRole("alert")).toHaveTextContent(
    "Enter an email address like name@example.com.",
  );
  expect(screen.getByLabelText("Email address")).toHaveDisplayValue(
    "ana@example",
  );
});

test("signs a returning user in with a padded upper-case address and a code pasted with a space", async () => {
  const user = await createTestUser();
  await openSignIn();

  await submitEmail(` ${user.email.toUpperCase()} `);
  const code = await waitForSignInCode(user.email);
  await enterSignInCode(`${code.slice(0, 3)} ${code.slice(3)}`);

  expect(await findSignOutButton()).toBeOnTheScreen();
});

test("shows an error for an incorrect code and keeps it", async () => {
  await openSignIn();
  const { code } = await requestMailOnScreen(createTestEmail());

  await enterSignInCode(getIncorrectCode(code));

  expect(await screen.findByRole("alert")).toHaveTextContent(
    "That code isn't right. Check the email and try again.",
  );
  expect(screen.getByLabelText("Sign-in code")).toHaveDisplayValue(
    getIncorrectCode(code),
  );
});

test("refuses an expired code, then accepts a resent one", async () => {
  const user = await createTestUser();
  await openSignIn();
  const { code } = await requestMailOnScreen(user.email);
  const [challenge] = await readCollection("signInChallenges");
  await updateDocument(`signInChallenges/${challenge.id}`, {
    expiresAt: Date.now() - 1,
  });
  await enterSignInCode(code);
  await screen.findByText(
    "That code has expired or been used. Ask for a new one.",
  );
  await getFirestore().recursiveDelete(getFirestore().collection("rateLimits"));
  advanceClock(MINUTE_MS);

  await pressButton("Send again");
  await screen.findByRole("button", {
    name: /^Send again in 0:\d\d$/,
    disabled: true,
  });
  await enterSignInCode(
    await waitForSignInCode(user.email, { messageCount: 2 }),
  );

  expect(await findSignOutButton()).toBeOnTheScreen();
});

test("offers the code field when the address was mailed a moment ago", async () => {
  const user = await createTestUser();
  await openSignIn();
  const { code } = await requestMailFromOtherPhone(user.email);

  await submitEmail(user.email);
  await screen.findByText(`Use the latest one we sent to ${user.email}`);
  await enterSignInCode(code);

  expect(await findSignOutButton()).toBeOnTheScreen();
});

test("offers no code field for a mail that holds only the link", async () => {
  const resendAt = Date.now() + 10 * MINUTE_MS;
  const requestedSignIn = {
    email: "ana@example.com",
    isMailSent: true,
    isCodeIncluded: false,
    resendAt,
    expiresAt: resendAt,
  };

  await openSignIn({ localSettings: { requestedSignIn } });

  await screen.findByText("Tap the link in the email on this phone.");
  expect(screen.queryByLabelText("Sign-in code")).toBeNull();
});

test("says that it can't sign in while offline, and sends the mail on a retry", async () => {
  const app = await openSignIn({ isOffline: true });
  await submitEmail(createTestEmail());
  await screen.findByText("Can't sign in right now");

  await app.reconnect();
  await pressButton("Email me a code");

  expect(await screen.findByLabelText("Sign-in code")).toBeOnTheScreen();
});

test.each(["functions", "auth"])(
  "accepts the same code on a retry after %s was unreachable",
  async (serviceName) => {
    const user = await createTestUser();
    const app = await openSignIn();
    const { code } = await requestMailOnScreen(user.email);
    app.connection.proxies[serviceName].disconnect();
    await enterSignInCode(code);
    await screen.findByText("Can't sign in right now");

    await app.reconnect();
    await pressButton("Sign in");

    expect(await findSignOutButton()).toBeOnTheScreen();
  },
);

test("accepts the same code after a lost response and a restart", async () => {
  const user = await createTestUser();
  const app = await openSignIn();
  const { code } = await requestMailOnScreen(user.email);
  const responseDrop = app.dropNextResponse("verifySignInCode");
  await enterSignInCode(code);
  await responseDrop;

  await app.restart({ location: "/profile" });
  await pressButton("Sign in");
  await enterSignInCode(code);

  expect(await findSignOutButton()).toBeOnTheScreen();
});

test("returns to the typed address for a correction", async () => {
  const email = createTestEmail();
  await openSignIn();
  await requestMailOnScreen(email);

  await pressButton("Use a different email");

  expect(await screen.findByLabelText("Email address")).toHaveDisplayValue(
    email,
  );
});

test("returns to the tab that prompted sign-in", async () => {
  const user = await createTestUser();
  const app = await openSignIn({ location: "/chat" });

  await signInWithCode(user.email);

  await waitForPathname(app, "/chat");
});

test("replaces a returning user's past stay with the guest's", async () => {
  const user = await createTestUser({
    stayStart: "2020-07-01",
    stayEnd: "2020-07-08",
  });
  await openSignIn({ localSettings: { guestStay: GUEST_STAY } });

  await signInWithCode(user.email);

  await waitForDocument(`users/${user.id}`, GUEST_STAY);
});

test("refuses a used code after a sign-out on the same phone", async () => {
  const user = await createTestUser();
  const app = await openSignIn();
  const { code } = await requestMailOnScreen(user.email);
  await enterSignInCode(code);
  await findSignOutButton();
  await signOutOnScreen(app);
  await pressButton("Sign in");
  await submitEmail(user.email);

  await enterSignInCode(code);

  expect(await screen.findByRole("alert")).toHaveTextContent(/^That code /);
});

describe("a first sign-in", () => {
  let app;

  beforeEach(async () => {
    app = await openSignIn({
      localSettings: { guestDisplayName: "Ana", guestStay: GUEST_STAY },
    });
    await signInWithCode(createTestEmail());
  });

  test("creates the profile with the guest's name and stay", async () => {
    await submitNewProfile();

    await findSignOutButton();
    expect(await readCollection("users")).toMatchObject([
      { displayName: "Ana", ...GUEST_STAY },
    ]);
  });

  test("leaves neither the name nor the stay for the next user of the phone", async () => {
    await submitNewProfile();
    await findSignOutButton();

    await signOutOnScreen(app);

    expect(screen.getByText("You're a guest")).toBeOnTheScreen();
    expect(screen.getByText("Add your dates")).toBeOnTheScreen();
  });

  test("requires a name, the age confirmation and the community rules", async () => {
    await fireEvent.changeText(
      await screen.findByLabelText("Display name"),
      "A",
    );

    await pressButton("Create account");

    expect(
      await screen.findByText("Your name needs 2 to 30 characters."),
    ).toBeOnTheScreen();
    expect(
      screen.getByText("You need to be 18 or over to have an account."),
    ).toBeOnTheScreen();
    expect(
      screen.getByText("Accept the community rules to carry on."),
    ).toBeOnTheScreen();
  });

  test("keeps the form while the user reads the community rules", async () => {
    await fireEvent.changeText(
      await screen.findByLabelText("Display name"),
      "Maria",
    );

    await pressButton("Community rules");
    await screen.findByText("Adults only");
    await pressButton("Done");

    expect(await screen.findByLabelText("Display name")).toHaveDisplayValue(
      "Maria",
    );
  });
});
