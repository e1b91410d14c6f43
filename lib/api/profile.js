import { doc } from "firebase/firestore";
import { commitWrite } from "./commitWrite";
import { subscribeToDocument } from "./subscriptions";

export function subscribeToProfile({ firestore }, userId, observer) {
  return subscribeToDocument(doc(firestore, "users", userId), observer);
}

export function updateProfile({ firestore }, userId, fields) {
  return commitWrite(firestore, (transaction) =>
    transaction.update(doc(firestore, "users", userId), fields),
  );
}
