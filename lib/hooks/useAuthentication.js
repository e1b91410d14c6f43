import { useRef, useState } from "react";
import { createUserProfile } from "../api/account";
import { signInAuthUser, verifySignInCode } from "../api/signIn";
import { useLocalSetting } from "../contexts/LocalSettingsContext";
import { useServices } from "../contexts/ServicesContext";
import { useSessionActions } from "../contexts/SessionContext";

/** Turns a mailed code or link token into a session. A first sign-in sets `needsProfile` until `createProfile` is called. */
export function useAuthentication() {
  const { firebase } = useServices();
  const { startSession } = useSessionActions();
  const [guestStay] = useLocalSetting("guestStay");
  const [, saveRequest] = useLocalSetting("requestedSignIn");
  const [newUser, setNewUser] = useState(null);
  // The server accepts a secret once, so a retry after Auth failed has to reuse the reply.
  const repliesBySecretRef = useRef(new Map());

  async function verifyCredentials(credentials) {
    const repliesBySecret = repliesBySecretRef.current;
    const secret = `${credentials.email}:${credentials.code ?? credentials.linkToken}`;
    if (!repliesBySecret.has(secret)) {
      repliesBySecret.set(
        secret,
        await verifySignInCode(firebase, credentials),
      );
    }
    return repliesBySecret.get(secret);
  }

  async function submitCredentials(credentials) {
    const { customToken, profile } = await verifyCredentials(credentials);
    const user = {
      userId: await signInAuthUser(firebase, customToken),
      email: credentials.email,
    };
    if (profile) {
      await startSession({ ...user, profile });
    } else {
      setNewUser(user);
      saveRequest(null);
    }
  }

  async function createProfile({ displayName, hasAcceptedTerms }) {
    const profile = await createUserProfile(firebase, {
      displayName,
      hasAcceptedTerms,
      ...guestStay,
    });
    await startSession({ ...newUser, profile });
  }

  return { needsProfile: newUser !== null, submitCredentials, createProfile };
}
