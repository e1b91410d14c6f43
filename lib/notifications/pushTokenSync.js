import { isConnectionError } from "../api/errors";
import { deletePushToken, savePushToken } from "../api/pushTokens";
import { getBackoffDelayMs } from "../offline/backoff";
import { reportError } from "../reportError";

/**
 * Keeps the server's copy of this phone's push token with the right account. The `pushRegistration`
 * setting records what the server may hold, so that a deletion is retried after a restart too.
 */
export function createPushTokenSync({ firebase, pushPlatform, localSettings }) {
  let target = null;
  let savedToken = null;
  let failureCount = 0;
  let retryTimer = null;
  let lastAttempt = Promise.resolve();

  async function reconcileRegistration({ userId, pushToken }) {
    const registration = localSettings.store.getState().pushRegistration;
    if (registration && registration.userId !== userId) {
      savedToken = null;
      await deletePushToken(firebase, registration.pushToken);
      await localSettings.saveSetting("pushRegistration", null);
    }
    if (userId && pushToken && pushToken !== savedToken) {
      // Recorded first, because the server can commit a call whose response is lost.
      await localSettings.saveSetting("pushRegistration", {
        userId,
        pushToken,
      });
      await savePushToken(firebase, { userId, pushToken, pushPlatform });
      savedToken = pushToken;
    }
    failureCount = 0;
  }

  function handleFailure(error) {
    if (!isConnectionError(error)) {
      reportError(error);
    } else if (target) {
      failureCount += 1;
      clearTimeout(retryTimer);
      retryTimer = setTimeout(enqueueAttempt, getBackoffDelayMs(failureCount));
    }
  }

  /** Attempts run one at a time, so that a deletion never overtakes the save that it reverts. */
  function enqueueAttempt() {
    clearTimeout(retryTimer);
    lastAttempt = lastAttempt
      .then(() => target && reconcileRegistration(target))
      .catch(handleFailure);
  }

  /** A null `userId` deletes the token. A null `pushToken` means that it is not known yet. */
  function startSync({ userId, pushToken }) {
    target = { userId, pushToken };
    enqueueAttempt();
  }

  function stopSync() {
    target = null;
    clearTimeout(retryTimer);
  }

  return { startSync, stopSync };
}
