import { randomUUID } from "expo-crypto";
import { useState } from "react";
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
  const [storedClientId, saveClientId] = useLocalSetting("signInClientId");
  const [newUser, setNewUser] = useState(null);

  async function verifyCredentials(credentials) {
    // Stored until the session starts, so that the same mail works after a lost response or a restart.
    const clientId = storedClientId ?? randomUUID();
    await saveClientId(clientId);
    return verifySignInCode(firebase, { ...credentials, clientId });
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
