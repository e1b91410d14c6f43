import { useEffect, useEffectEvent, useState } from "react";
import { isConnectionError } from "../api/errors";
import { getBackoffDelayMs } from "../offline/backoff";
import { reportError } from "../reportError";
import { useIsOffline } from "./useIsOffline";

/**
 * Returns the latest result of `fetchValue()`, or undefined before the first. It fetches when
 * `requestKey` changes and on reconnection, and retries connection errors with backoff.
 */
export function useFetchedValue(requestKey, fetchValue) {
  const isOffline = useIsOffline();
  const [value, setValue] = useState();
  const fetchCurrentValue = useEffectEvent(fetchValue);

  useEffect(() => {
    let isCurrent = true;
    let retryTimer;

    function startAttempt(attemptCount) {
      fetchCurrentValue().then(
        (fetchedValue) => isCurrent && setValue(fetchedValue),
        (error) => {
          if (!isConnectionError(error)) {
            reportError(error);
          } else if (isCurrent) {
            retryTimer = setTimeout(
              () => startAttempt(attemptCount + 1),
              getBackoffDelayMs(attemptCount),
            );
          }
        },
      );
    }

    if (!isOffline) {
      startAttempt(1);
    }
    return () => {
      isCurrent = false;
      clearTimeout(retryTimer);
    };
  }, [requestKey, isOffline]);

  return value;
}
