import { collection, getDocsFromServer } from "firebase/firestore";
import { convertSnapshot } from "./subscriptions";

/** Returns the days in id order, which is date order. */
export async function fetchForecast({ firestore }) {
  const snapshot = await getDocsFromServer(collection(firestore, "forecast"));
  return snapshot.docs.map(convertSnapshot);
}
