import { useClientState } from "../contexts/ClientStateContext";
import { useStoreState } from "./useStoreState";

/** Returns `{ documents, documentsById, isLoading, isOffline, syncedAt }`. `documents` has no fixed order. */
export function useGuideCollection(collectionName) {
  return useStoreState(useClientState().guideSyncsByName[collectionName].store);
}

/** Returns one document or undefined, and re-renders only when that document changes. */
export function useGuideDocument(collectionName, id) {
  const { store } = useClientState().guideSyncsByName[collectionName];
  return useStoreState(store, (state) => state.documentsById.get(id));
}
