import { reportError } from "../reportError";
import { SETTINGS_KEY } from "./storageKeys";
import { createStore, mergeState } from "./store";
import { readStoredValue, writeDurableValue } from "./storedValues";

const DEFAULT_SETTINGS = {
  appearance: "system",
  hasCompletedOnboarding: false,
  guestDisplayName: "",
  guestStay: null,
  accommodationLocation: null,
  signInIntent: null,
  requestedSignIn: null,
  openPickerPurpose: null,
  pushRegistration: null,
  hasRequestedNotificationPermission: false,
};

/** The settings that belong to the phone and not to an account. */
export function createLocalSettings(storage) {
  const store = createStore(DEFAULT_SETTINGS);

  async function loadSettings() {
    mergeState(store, await readStoredValue(storage, SETTINGS_KEY));
  }

  /** Applies `value` at once. If the write fails, the next successful one stores it. */
  function saveSetting(name, value) {
    mergeState(store, { [name]: value });
    return writeDurableValue(storage, SETTINGS_KEY, store.getState()).catch(
      reportError,
    );
  }

  return { store, loadSettings, saveSetting };
}
