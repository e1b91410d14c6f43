import {
  collection,
  doc,
  getDocFromServer,
  limit,
  orderBy,
  query,
  Timestamp,
  where,
} from "firebase/firestore";
import { BLOCKED_TERMS_PATH } from "../../functions/domain/blockedTerms";
import { splitIntoChunks } from "../../functions/domain/chunks";
import { MAX_PROFILES_PER_REQUEST } from "../../functions/domain/reports";
import { callFunction } from "./callFunction";
import {
  convertSnapshot,
  subscribeToDocument,
  subscribeToQuery,
} from "./subscriptions";

/** Later reports enter the query as the oldest are resolved. */
const MAX_OPEN_REPORT_COUNT = 300;

export function subscribeToOpenReports({ firestore }, observer) {
  const openReports = query(
    collection(firestore, "reports"),
    where("status", "==", "open"),
    orderBy("createdAt"),
    limit(MAX_OPEN_REPORT_COUNT),
  );
  return subscribeToQuery(openReports, observer);
}

export function subscribeToSuspensions({ firestore }, observer) {
  const activeSuspensions = query(
    collection(firestore, "suspensions"),
    where("suspendedUntil", ">", Timestamp.now()),
    orderBy("suspendedUntil"),
  );
  return subscribeToQuery(activeSuspensions, observer);
}

export function subscribeToBlockedTerms({ firestore }, observer) {
  return subscribeToDocument(doc(firestore, BLOCKED_TERMS_PATH), observer);
}

/** Returns the photo, or null if it was deleted or unpublished, which the rules report as a denial. */
export async function fetchReportedPhoto({ firestore }, photoId) {
  try {
    return convertSnapshot(
      await getDocFromServer(doc(firestore, "photos", photoId)),
    );
  } catch (error) {
    if (error.code === "permission-denied") {
      return null;
    }
    throw error;
  }
}

export async function fetchUserProfiles(firebase, userIds) {
  const requests = splitIntoChunks(userIds, MAX_PROFILES_PER_REQUEST).map(
    (chunk) => callFunction(firebase, "getUserProfiles", { userIds: chunk }),
  );
  return (await Promise.all(requests)).flatMap((result) => result.profiles);
}

export function resolveReports(firebase, { targetKey, status }) {
  return callFunction(firebase, "resolveReports", { targetKey, status });
}

export function removeRoomMessage(firebase, messageId) {
  return callFunction(firebase, "removeRoomMessage", { messageId });
}

export function resetUserProfile(firebase, { userId, fieldName }) {
  return callFunction(firebase, "resetUserProfile", { userId, fieldName });
}

export function suspendUser(firebase, { userId, duration }) {
  return callFunction(firebase, "suspendUser", { userId, duration });
}

export function liftSuspension(firebase, suspensionId) {
  return callFunction(firebase, "liftSuspension", { suspensionId });
}

export function addBlockedTerms(firebase, termsText) {
  return callFunction(firebase, "addBlockedTerms", { termsText });
}

export function removeBlockedTerm(firebase, term) {
  return callFunction(firebase, "removeBlockedTerm", { term });
}
