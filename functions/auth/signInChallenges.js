import { FieldValue, Timestamp, getFirestore } from "firebase-admin/firestore";
import { retryOnConflict } from "../common/conflicts.js";
import { createPermissionError } from "../common/errors.js";
import { computeKeyedHash } from "../common/keyedHash.js";
import { MINUTE_MS } from "../domain/durations.js";
import { SIGN_IN_VALIDITY_MINUTES } from "../domain/signIn.js";

const MAX_CODE_ATTEMPTS = 5;

function getChallengeCollection() {
  return getFirestore().collection("signInChallenges");
}

function getChallengeReference(email, linkToken) {
  return getChallengeCollection().doc(
    computeKeyedHash(`link:${email}:${linkToken}`),
  );
}

function computeCodeHash(email, code) {
  return computeKeyedHash(`code:${email}:${code}`);
}

// TTL deletion can lag by a day, so an expired challenge may still exist.
function isChallengeValid(snapshot) {
  return snapshot.exists && snapshot.get("expiresAt").toMillis() > Date.now();
}

/** True if `clientId` redeemed the challenge before, and is repeating a call whose response was lost. */
function isRedeemedByClient(snapshot, clientId) {
  return snapshot.get("redeemerHash") === computeKeyedHash(clientId);
}

/** Fails if `snapshot` is no longer current, so call it inside retryOnConflict. */
function markChallengeRedeemed(snapshot, clientId) {
  return snapshot.ref.update(
    { redeemerHash: computeKeyedHash(clientId), remainingAttemptCount: 0 },
    { lastUpdateTime: snapshot.updateTime },
  );
}

/** Binds the challenge to `clientId`. Returns false if it is invalid or another client redeemed it. */
function claimChallenge(reference, clientId) {
  return retryOnConflict(async () => {
    const snapshot = await reference.get();
    if (!isChallengeValid(snapshot)) {
      return false;
    }
    if (snapshot.get("redeemerHash")) {
      return isRedeemedByClient(snapshot, clientId);
    }
    await markChallengeRedeemed(snapshot, clientId);
    return true;
  });
}

async function listValidChallenges(email) {
  const { docs } = await getChallengeCollection()
    .where("emailHash", "==", computeKeyedHash(email))
    .get();
  return docs.filter(isChallengeValid);
}

/**
 * Counts one attempt against each challenge of `email` that still accepts a code. Returns those
 * challenges, and the ones that `clientId` redeemed.
 */
async function countCodeAttempt(email, clientId) {
  const challenges = await listValidChallenges(email);
  const openChallenges = challenges.filter(
    (snapshot) => snapshot.get("remainingAttemptCount") > 0,
  );
  const redeemedChallenges = challenges.filter((snapshot) =>
    isRedeemedByClient(snapshot, clientId),
  );
  const batch = getFirestore().batch();
  for (const challenge of openChallenges) {
    batch.update(
      challenge.ref,
      { remainingAttemptCount: FieldValue.increment(-1) },
      { lastUpdateTime: challenge.updateTime },
    );
  }
  await batch.commit();
  return [...openChallenges, ...redeemedChallenges];
}

/** Stores one challenge per mail, so that a new request leaves earlier ones valid. `code` may be null. */
export async function storeChallenge({ email, code, linkToken }) {
  await getChallengeReference(email, linkToken).create({
    emailHash: computeKeyedHash(email),
    codeHash: code === null ? null : computeCodeHash(email, code),
    remainingAttemptCount: code === null ? 0 : MAX_CODE_ATTEMPTS,
    redeemerHash: null,
    expiresAt: Timestamp.fromMillis(
      Date.now() + SIGN_IN_VALIDITY_MINUTES * MINUTE_MS,
    ),
  });
}

/** Redeems the challenge that matches `code` for `clientId`, or throws permission-denied. */
export async function redeemCode({ email, code, clientId }) {
  // The attempt is committed before the comparison, so parallel guesses cannot exceed MAX_CODE_ATTEMPTS.
  const challenges = await retryOnConflict(() =>
    countCodeAttempt(email, clientId),
  );
  if (challenges.length === 0) {
    throw createPermissionError(
      "code-expired",
      "email has no valid sign-in code",
    );
  }
  const codeHash = computeCodeHash(email, code);
  const challenge = challenges.find(
    (snapshot) => snapshot.get("codeHash") === codeHash,
  );
  if (!challenge) {
    throw createPermissionError(
      "code-incorrect",
      "code matches no valid sign-in code of email",
    );
  }
  if (!(await claimChallenge(challenge.ref, clientId))) {
    throw createPermissionError(
      "code-expired",
      "code was redeemed by a concurrent call",
    );
  }
}

/** Redeems the challenge that matches `linkToken` for `clientId`, or throws permission-denied. */
export async function redeemLinkToken({ email, linkToken, clientId }) {
  const reference = getChallengeReference(email, linkToken);
  if (!(await claimChallenge(reference, clientId))) {
    throw createPermissionError(
      "link-expired",
      "linkToken is unknown, expired or already redeemed",
    );
  }
}
