import { fireEvent, screen } from "@testing-library/react-native";
import { requestSignInCode } from "../../lib/api/signIn";
import { waitForMailMessage } from "./mailInbox";
import { createTestClient } from "./testClient";
import { parseSignInMail } from "./testSignIn";
import { pressButton, pressDialogButton } from "./userActions";

export async function submitEmail(email) {
  await fireEvent.changeText(
    await screen.findByLabelText("Email address"),
    email,
  );
  await pressButton("Email me a code");
}

/** Submits `email` on the open sign-in screen, and returns the parsed mail. */
export async function requestMailOnScreen(email) {
  await submitEmail(email);
  await screen.findByText("Check your email");
  return parseSignInMail(await waitForMailMessage(email));
}

export async function requestMailFromOtherPhone(email) {
  const { firebase } = await createTestClient(null);
  await requestSignInCode(firebase, email);
  return parseSignInMail(await waitForMailMessage(email));
}

export async function enterSignInCode(code) {
  await fireEvent.changeText(
    await screen.findByLabelText("Sign-in code"),
    code,
  );
}

/** Completes the e-mail and code steps of the open sign-in screen. */
export async function signInWithCode(email) {
  const { code } = await requestMailOnScreen(email);
  await enterSignInCode(code);
}

/** Completes the profile step of a first sign-in. Without `displayName`, it keeps the prefilled name. */
export async function submitNewProfile(displayName) {
  const nameField = await screen.findByLabelText("Display name");
  if (displayName) await fireEvent.changeText(nameField, displayName);
  await fireEvent.press(
    screen.getByRole("checkbox", { name: "I am 18 or over" }),
  );
  await fireEvent.press(
    screen.getByRole("checkbox", { name: "I accept the community rules" }),
  );
  await pressButton("Create account");
}

/** Opens Profile in `app` and signs out. */
export async function signOutOnScreen(app) {
  await app.navigate("/profile");
  await pressButton("Sign out");
  await pressDialogButton("Sign out");
  await screen.findByRole("button", { name: "Sign in" });
}
