import { useEffect } from "react";
import { getResortDate } from "../../functions/domain/resortTime";
import { useClientState } from "../contexts/ClientStateContext";
import { useCurrentTime } from "./useCurrentTime";
import { useStoreState } from "./useStoreState";

/** Returns the cached forecast, and reads it again when it is stale. `today` is undefined if no day matches. */
export function useForecast() {
  const { forecastCache, connectionStore } = useClientState();
  const { days, isLoading, hasReadFailed } = useStoreState(forecastCache.store);
  const { isConnected, isOffline } = useStoreState(connectionStore);
  const nowMs = useCurrentTime();
  const todayDate = getResortDate(nowMs);

  // Runs each minute and after each reconnection, which rejects a read that is in progress.
  useEffect(() => {
    forecastCache.refreshStaleForecast();
  }, [forecastCache, nowMs, isConnected]);

  return {
    days,
    todayDate,
    today: days.find((day) => day.date === todayDate),
    fetchedAt: days[0]?.fetchedAt ?? null,
    isLoading: isLoading && !isOffline,
    isOffline: isOffline || hasReadFailed,
    refreshForecast: forecastCache.refreshForecast,
  };
}
