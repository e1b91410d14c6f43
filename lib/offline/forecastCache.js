import { MINUTE_MS } from "../../functions/domain/durations";
import { MAX_FORECAST_AGE_MS } from "../../functions/domain/forecast";
import { isConnectionError } from "../api/errors";
import { reportError } from "../reportError";
import { buildPublicCacheKey } from "./storageKeys";
import { createStore, mergeState } from "./store";
import { readStoredValue, writeCachedValue } from "./storedValues";

const FORECAST_CACHE_KEY = buildPublicCacheKey("forecast");

/** Limits reads while the server's own forecast is stale, because the forecast service is down. */
const MIN_READ_INTERVAL_MS = 10 * MINUTE_MS;

/** Keeps the last forecast, and calls `fetchForecast()` again once it is over 3 hours old. */
export function createForecastCache({ storage, fetchForecast }) {
  const store = createStore({
    days: [],
    isLoading: true,
    hasReadFailed: false,
  });
  let isReading = false;
  let lastReadAt = 0;

  async function loadCache() {
    const days = await readStoredValue(storage, FORECAST_CACHE_KEY).catch(
      reportError,
    );
    if (days) {
      mergeState(store, { days, isLoading: false });
    }
  }

  async function refreshForecast() {
    if (isReading) {
      return;
    }
    isReading = true;
    try {
      const days = await fetchForecast();
      lastReadAt = Date.now();
      if (days.length > 0) {
        mergeState(store, { days });
        await writeCachedValue(storage, FORECAST_CACHE_KEY, days);
      }
      mergeState(store, { isLoading: false, hasReadFailed: false });
    } catch (error) {
      if (!isConnectionError(error)) {
        reportError(error);
      }
      mergeState(store, { isLoading: false, hasReadFailed: true });
    }
    isReading = false;
  }

  async function refreshStaleForecast() {
    const fetchedAt = store.getState().days[0]?.fetchedAt ?? 0;
    if (
      Date.now() - fetchedAt > MAX_FORECAST_AGE_MS &&
      Date.now() - lastReadAt > MIN_READ_INTERVAL_MS
    ) {
      await refreshForecast();
    }
  }

  return { store, loadCache, refreshForecast, refreshStaleForecast };
}
