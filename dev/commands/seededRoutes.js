import { getFirestore } from "firebase-admin/firestore";
import { TEST_LOGINS } from "../backend/seed/testLogins.js";

function buildSampleQuery(segmentName) {
  const firestore = getFirestore();
  switch (segmentName) {
    case "conversations":
      return firestore
        .collection("conversations")
        .where("memberIds", "array-contains", TEST_LOGINS[0].userId);
    case "events":
      return firestore.collection("events").orderBy("attendeeCount", "desc");
    case "gallery":
      return firestore
        .collection("photos")
        .where("status", "==", "approved")
        .orderBy("createdAt", "desc");
    case "useful-numbers":
      return firestore.collection("usefulNumbers");
    case "venues":
      return firestore.collection("venues").where("featured", "==", true);
    default:
      return firestore.collection(segmentName);
  }
}

/** Returns `routePattern` with its trailing `[id]` replaced by the id of a seeded document. */
export async function resolveSeededRoute(routePattern) {
  if (!routePattern.endsWith("[id]")) return routePattern;
  const snapshot = await buildSampleQuery(routePattern.split("/").at(-2))
    .limit(1)
    .get();
  return routePattern.replace("[id]", snapshot.docs[0].id);
}
