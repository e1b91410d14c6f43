import { useEffect } from "react";
import { useClientState } from "../contexts/ClientStateContext";
import { useStoreState } from "./useStoreState";

const DISABLED_STATE = {
  data: undefined,
  isLoading: false,
  isConnected: false,
  isOffline: false,
  syncedAt: null,
};

/**
 * Returns `{ data, isLoading, isConnected, isOffline, syncedAt }` for the listener `subscribe(observer)`.
 * `cacheKey` must identify the query, because one listener serves all its users; null disables the hook.
 */
export function useCachedSubscription(
  cacheKey,
  subscribe,
  { isPersisted = true } = {},
) {
  const { subscriptionRegistry } = useClientState();
  const subscription = cacheKey
    ? subscriptionRegistry.getSubscription({ cacheKey, subscribe, isPersisted })
    : null;

  useEffect(() => subscription?.addReference(), [subscription]);

  return useStoreState(subscription?.store) ?? DISABLED_STATE;
}
