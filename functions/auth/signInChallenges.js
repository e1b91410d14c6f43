import { FieldValue, Timestamp, getFirestore } from "firebase-admin/firestore";
import { GRPC_CODE, retryOnConflict } from "../common/conflicts.js";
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

/** Deletes the challenge. Returns false if a concurrent call deleted it first. */
async function claimChallenge(reference) {
  try {
    await reference.delete({ exists: true });
    return true;
  } catch (error) {
    if (error.code === GRPC_CODE.NOT_FOUND) {
      return false;
    }
    throw error;
  }
}

/** Counts one attempt against each challenge of `email` that still accepts a code, and returns those challenges. */
async function countCodeAttempt(email) {
  const { docs } = await getChallengeCollection()
    .where("emailHash", "==", computeKeyedHash(email))
    .get();
  const challenges = docs.filter(
    (snapshot) =>
      isChallengeValid(snapshot) && snapshot.get("remainingAttemptCount") > 0,
  );
  const batch = getFirestore().batch();
  for (const challenge of challenges) {
    batch.update(
      challenge.ref,
      { remainingAttemptCount: FieldValue.increment(-1) },
      { lastUpdateTime: challenge.updateTime },
    );
  }
  await batch.commit();
  return challenges;
}

/** Stores one challenge per mail, so that a new request leaves earlier ones valid. `code` may be null. */
export async function storeChallenge({ email, code, linkToken }) {
  await getChallengeReference(email, linkToken).create({
    emailHash: computeKeyedHash(email),
    codeHash: code === null ? null : computeCodeHash(email, code),
    remainingAttemptCount: code === null ? 0 : MAX_CODE_ATTEMPTS,
    expiresAt: Timestamp.fromMillis(
      Date.now() + SIGN_IN_VALIDITY_MINUTES * MINUTE_MS,
    ),
  });
}

/** Consumes the challenge that matches `code`, or throws permission-denied. */
export async function redeemCode(email, code) {
  // The attempt is committed before the comparison, so parallel guesses cannot exceed MAX_CODE_ATTEMPTS.
  const challenges = await retryOnConflict(() => countCodeAttempt(email));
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
  if (!(await claimChallenge(challenge.ref))) {
    throw createPermissionError(
      "code-expired",
      "code was redeemed by a concurrent call",
    );
  }
}

/** Consumes the challenge that matches `linkToken`, or throws permission-denied. */
export async function redeemLinkToken(email, linkToken) {
  const challenge = await getChallengeReference(email, linkToken).get();
  if (!isChallengeValid(challenge) || !(await claimChallenge(challenge.ref))) {
    throw createPermissionError(
      "link-expired",
      "linkToken is unknown, expired or already redeemed",
    );
  }
}
