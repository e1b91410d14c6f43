import { useClientState } from "../contexts/ClientStateContext";
import { useStoreState } from "./useStoreState";

export function useIsOffline() {
  return useStoreState(
    useClientState().connectionStore,
    (connection) => connection.isOffline,
  );
}
