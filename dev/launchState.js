import AsyncStorage from "@react-native-async-storage/async-storage";
import { signInWithCustomToken } from "firebase/auth";
import { SESSION_KEY, SETTINGS_KEY } from "../lib/offline/storageKeys";
import { writeDurableValue } from "../lib/offline/storedValues";

/** Stores what an earlier launch would have left on the phone. `account` is a result of `readAccountState`. */
export async function storeLaunchState(firebase, { localSettings, account }) {
  await writeDurableValue(AsyncStorage, SETTINGS_KEY, localSettings);
  if (account) {
    await signInWithCustomToken(firebase.auth, account.customToken);
    await writeDurableValue(AsyncStorage, SESSION_KEY, account.session);
  }
}
