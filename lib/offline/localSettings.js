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
  signInClientId: null,
  deletingUserId: null,
  openPickerPurpose: null,
  pushRegistration: null,
  hasRequestedNotificationPermission: false,
};

/** The settings that belong to the phone and not to an account. */
export function createLocalSettings(storage) {
  const store = createStore(DEFAULT_SETTINGS);
  const changedSettings = {};
  let isLoaded = false;

  async function loadSettings() {
    const storedSettings = await readStoredValue(storage, SETTINGS_KEY);
    mergeState(store, { ...storedSettings, ...changedSettings });
    isLoaded = true;
  }

  async function writeSettings() {
    // After a failed read the store holds defaults, which must not replace the stored settings.
    if (!isLoaded) {
      await loadSettings();
    }
    await writeDurableValue(storage, SETTINGS_KEY, store.getState());
  }

  /** Applies `value` at once. If the write fails, the next successful one stores it. */
  function saveSetting(name, value) {
    changedSettings[name] = value;
    mergeState(store, changedSettings);
    return writeSettings().catch(reportError);
  }

  return { store, loadSettings, saveSetting };
}
