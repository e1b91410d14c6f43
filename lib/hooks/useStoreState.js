import { useSyncExternalStore } from "react";
import { createStore } from "../offline/store";

const ABSENT_STORE = createStore(undefined);

function selectWholeState(state) {
  return state;
}

/**
 * Returns `selectValue(state)`, and re-renders only when that changes, so `selectValue` must not
 * build a new object. Returns undefined if `store` is absent, as an account's stores are for a guest.
 */
export function useStoreState(store, selectValue = selectWholeState) {
  return useSyncExternalStore((store ?? ABSENT_STORE).subscribe, () =>
    store ? selectValue(store.getState()) : undefined,
  );
}
