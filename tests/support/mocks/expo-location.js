const DEFAULT_STATE = {
  status: "undetermined",
  requestResult: "denied",
  isServiceEnabled: true,
  coordinates: null,
  accuracyMeters: 10,
};

let state = DEFAULT_STATE;
const watchers = new Set();

function getPermissionResponse() {
  const { status } = state;
  return {
    status,
    granted: status === "granted",
    canAskAgain: status !== "denied",
    expires: "never",
  };
}

function getPosition() {
  const { lat, lon } = state.coordinates;
  return {
    coords: { latitude: lat, longitude: lon, accuracy: state.accuracyMeters },
    timestamp: Date.now(),
  };
}

function emitPosition() {
  if (state.coordinates) {
    watchers.forEach((watcher) => watcher(getPosition()));
  }
}

function assertPermissionGranted() {
  if (state.status !== "granted") {
    throw new Error("Not authorized to use location services");
  }
}

export const Accuracy = { High: 4 };

export async function getForegroundPermissionsAsync() {
  return getPermissionResponse();
}

export async function requestForegroundPermissionsAsync() {
  if (state.status === "undetermined") {
    state = { ...state, status: state.requestResult };
  }
  return getPermissionResponse();
}

export async function hasServicesEnabledAsync() {
  return state.isServiceEnabled;
}

export async function getCurrentPositionAsync() {
  assertPermissionGranted();
  if (!state.isServiceEnabled || !state.coordinates) {
    throw new Error("Current location is unavailable");
  }
  return getPosition();
}

export async function watchPositionAsync(options, watcher) {
  assertPermissionGranted();
  watchers.add(watcher);
  setTimeout(emitPosition, 0);
  return { remove: () => watchers.delete(watcher) };
}

/** Test control. `fields` overrides DEFAULT_STATE; `requestResult` is the user's answer to the system dialog. */
export function setLocationState(fields) {
  state = { ...state, ...fields };
  emitPosition();
}

/** Test control. */
export function getWatcherCount() {
  return watchers.size;
}

export function resetMock() {
  state = DEFAULT_STATE;
  watchers.clear();
}
