import AsyncStorage from "@react-native-async-storage/async-storage";
import { initializeApp } from "firebase/app";
// eslint-disable-next-line import/named -- Only the package's React Native build exports it.
import { getReactNativePersistence, initializeAuth } from "firebase/auth";
import { getFirestore } from "firebase/firestore";
import { getFunctions } from "firebase/functions";
import { FUNCTIONS_REGION } from "../../functions/domain/deployment";

/** Creates the `firebase` service for the project in `firebaseOptions`. `persistence` stores the Auth user. */
export function createFirebaseClient(
  firebaseOptions,
  persistence = getReactNativePersistence(AsyncStorage),
) {
  const app = initializeApp(firebaseOptions);
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app, FUNCTIONS_REGION),
  };
}
