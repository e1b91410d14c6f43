import { signOutAuthUser } from "../api/auth";
import { reportError } from "../reportError";
import { createAccountState } from "./accountState";
import { buildAccountCachePrefix, SESSION_KEY } from "./storageKeys";
import { createStore } from "./store";
import {
  readStoredValue,
  removeStoredValues,
  writeDurableValue,
} from "./storedValues";

/**
 * `store` holds the signed-in account's state, or null for a guest. The session is stored apart from
 * Firebase Auth, which can take a minute to restore its user on a weak connection.
 */
export function createSession(dependencies) {
  const { services, storage, subscriptionRegistry } = dependencies;
  const store = createStore(null);

  function handleProfile({ userId, email }, profile) {
    return profile
      ? writeDurableValue(storage, SESSION_KEY, { userId, email, profile })
      : endSession();
  }

  async function openAccount(sessionRecord) {
    const account = createAccountState(dependencies, sessionRecord, {
      onProfile: (profile) =>
        handleProfile(sessionRecord, profile).catch(reportError),
      // The user did not choose to sign out, so the outboxes stay stored for the next sign-in.
      onAuthUserLost: () => closeAccount(account).catch(reportError),
    });
    await account.loadState();
    store.setState(account);
    return account;
  }

  async function closeAccount(account) {
    const cachePrefix = buildAccountCachePrefix(account.userId);
    account.stopSync();
    subscriptionRegistry.removeSubscriptions(cachePrefix);
    store.setState(null);
    await removeStoredValues(
      storage,
      (key) => key === SESSION_KEY || key.startsWith(cachePrefix),
    );
  }

  async function loadSession() {
    const sessionRecord = await readStoredValue(storage, SESSION_KEY);
    if (sessionRecord) {
      await openAccount(sessionRecord);
    }
  }

  /** Call it once Firebase Auth has signed in as `userId` and the profile exists. */
  async function startSession({ userId, email, profile }) {
    if (store.getState()) {
      await closeAccount(store.getState());
    }
    await writeDurableValue(storage, SESSION_KEY, { userId, email, profile });
    const account = await openAccount({ userId, email, profile });
    account.startSync();
  }

  /** Signs out, and removes the account's cache and unsent items from the phone. */
  async function endSession() {
    const account = store.getState();
    if (account) {
      await closeAccount(account);
      await Promise.all(
        Object.values(account.outboxes).map((outbox) => outbox.clearItems()),
      );
    }
    await signOutAuthUser(services.firebase);
  }

  return { store, loadSession, startSession, endSession };
}
