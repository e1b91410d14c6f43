import {
  collection,
  doc,
  limit,
  orderBy,
  query,
  where,
} from "firebase/firestore";
import { subscribeToDocument, subscribeToQuery } from "./subscriptions";

/** Observes the `limitCount` direct conversations of `userId` that were active most recently. */
export function subscribeToInbox(
  { firestore },
  { userId, limitCount },
  observer,
) {
  const inboxQuery = query(
    collection(firestore, "conversations"),
    where("memberIds", "array-contains", userId),
    orderBy("lastMessageAt", "desc"),
    limit(limitCount),
  );
  return subscribeToQuery(inboxQuery, observer);
}

/** Observes a direct conversation, which is null until its first message. */
export function subscribeToConversation(
  { firestore },
  conversationId,
  observer,
) {
  return subscribeToDocument(
    doc(firestore, "conversations", conversationId),
    observer,
  );
}
