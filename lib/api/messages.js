import { collection, limit, orderBy, query } from "firebase/firestore";
import { subscribeToQuery } from "./subscriptions";

/** Observes the newest `limitCount` messages of `conversationId`, newest first. */
export function subscribeToMessages(
  { firestore },
  { conversationId, limitCount },
  observer,
) {
  const messageQuery = query(
    collection(firestore, "conversations", conversationId, "messages"),
    orderBy("createdAt", "desc"),
    limit(limitCount),
  );
  return subscribeToQuery(messageQuery, observer);
}
