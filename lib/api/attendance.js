import { collection, query, where } from "firebase/firestore";
import { subscribeToQuery } from "./subscriptions";

export function subscribeToAttendance({ firestore }, userId, observer) {
  return subscribeToQuery(
    query(collection(firestore, "attendance"), where("userId", "==", userId)),
    observer,
  );
}
