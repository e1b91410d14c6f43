/** Returns an observable value. Components read it through useStoreState. */
export function createStore(initialState) {
  let state = initialState;
  const listeners = new Set();

  return {
    getState: () => state,
    setState(nextState) {
      state = nextState;
      listeners.forEach((listener) => listener());
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

export function mergeState(store, fields) {
  store.setState({ ...store.getState(), ...fields });
}

/**
 * Returns a store that holds `deriveState(...states)` of `sourceStores`. It keeps its value's identity
 * while the JSON is equal, so an unrelated change in a source re-renders nothing.
 */
export function createDerivedStore(sourceStores, deriveState) {
  const computeState = () =>
    deriveState(...sourceStores.map((sourceStore) => sourceStore.getState()));
  const store = createStore(computeState());

  function updateState() {
    const nextState = computeState();
    if (JSON.stringify(nextState) !== JSON.stringify(store.getState())) {
      store.setState(nextState);
    }
  }

  sourceStores.forEach((sourceStore) => sourceStore.subscribe(updateState));
  return store;
}
