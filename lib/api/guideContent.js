import { collection, query, Timestamp, where } from "firebase/firestore";
import { DAY_MS } from "../../functions/domain/durations";
import { subscribeToQuery } from "./subscriptions";

/** Covers the whole of the longest stay. */
const EVENT_HISTORY_MS = 60 * DAY_MS;

function buildGuideQuery(firestore, { collectionName, updatedSinceMs }) {
  const reference = collection(firestore, collectionName);
  if (updatedSinceMs !== null) {
    return query(
      reference,
      where("updatedAt", ">=", Timestamp.fromMillis(updatedSinceMs)),
    );
  }
  if (collectionName === "events") {
    return query(
      reference,
      where(
        "endsAt",
        ">=",
        Timestamp.fromMillis(Date.now() - EVENT_HISTORY_MS),
      ),
    );
  }
  return reference;
}

/** Listens to the documents changed since `updatedSinceMs`, or to the whole collection if it is null. */
export function subscribeToGuideCollection(
  { firestore },
  { collectionName, updatedSinceMs },
  observer,
) {
  return subscribeToQuery(
    buildGuideQuery(firestore, { collectionName, updatedSinceMs }),
    observer,
  );
}
