import { connectAuthEmulator } from "firebase/auth";
import { connectFirestoreEmulator } from "firebase/firestore";
import { connectFunctionsEmulator } from "firebase/functions";
import { LOOPBACK_HOST, PROJECT_ID } from "./addresses.js";

export const EMULATOR_FIREBASE_OPTIONS = {
  projectId: PROJECT_ID,
  apiKey: "emulator-api-key",
};

/** Points the `firebase` service at the emulators on `host` and `ports`, and returns it. */
export function connectToEmulators(firebase, { host = LOOPBACK_HOST, ports }) {
  connectAuthEmulator(firebase.auth, `http://${host}:${ports.auth}`, {
    disableWarnings: true,
  });
  connectFirestoreEmulator(firebase.firestore, host, ports.firestore);
  connectFunctionsEmulator(firebase.functions, host, ports.functions);
  return firebase;
}
