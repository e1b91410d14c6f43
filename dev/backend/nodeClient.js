import { randomUUID } from "node:crypto";
import { getAuth } from "firebase-admin/auth";
import { deleteApp, initializeApp } from "firebase/app";
import {
  inMemoryPersistence,
  initializeAuth,
  signInWithCustomToken,
} from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";
import { FUNCTIONS_REGION } from "../../functions/domain/deployment.js";
import {
  connectToEmulators,
  EMULATOR_FIREBASE_OPTIONS,
} from "./emulatorClient.js";

/** Creates a `firebase` service for a test or script, connected to the emulators on `ports` as a guest. */
export function createNodeClient(ports) {
  const app = initializeApp(EMULATOR_FIREBASE_OPTIONS, randomUUID());
  const firebase = {
    auth: initializeAuth(app, { persistence: inMemoryPersistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
  return connectToEmulators(firebase, { ports });
}

export async function signInAsUser(firebase, userId) {
  await signInWithCustomToken(
    firebase.auth,
    await getAuth().createCustomToken(userId),
  );
}

export function closeClient(firebase) {
  return deleteApp(firebase.auth.app);
}
