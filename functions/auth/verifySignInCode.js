import { randomUUID } from "node:crypto";
import { getAuth } from "firebase-admin/auth";
import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { getUserDocument } from "../common/callers.js";
import { parseArguments } from "../common/parseArguments.js";
import {
  codeCredentialsSchema,
  linkCredentialsSchema,
} from "../domain/signIn.js";
import { getAccountDeletionReference } from "../users/accountDeletions.js";
import { createAuthUser, deleteAuthUser, findAuthUser } from "./authUsers.js";
import { redeemCode, redeemLinkToken } from "./signInChallenges.js";

const argumentsSchema = v.intersect([
  v.lazy((data) =>
    data.linkToken ? linkCredentialsSchema : codeCredentialsSchema,
  ),
  v.object({
    clientId: v.nullish(v.pipe(v.string(), v.uuid()), () => randomUUID()),
  }),
]);

async function findOrCreateAuthUser(email) {
  const authUser = await findAuthUser({ email });
  if (!authUser) {
    return createAuthUser(email);
  }
  const deletionSnapshot = await getAccountDeletionReference(
    authUser.uid,
  ).get();
  if (!deletionSnapshot.exists) {
    return authUser;
  }
  // The purge has not reached this Auth user yet, and a deleted id is never reused.
  await deleteAuthUser(authUser.uid);
  return createAuthUser(email);
}

/**
 * Exchanges a mailed code or link token for `customToken`. `profile` is null on a first sign-in.
 * Only a call with the same `clientId`, a random secret of the caller, can repeat the exchange.
 */
export const verifySignInCode = onCall(async (request) => {
  const credentials = parseArguments(argumentsSchema, request.data);
  if (credentials.linkToken) {
    await redeemLinkToken(credentials);
  } else {
    await redeemCode(credentials);
  }

  const { uid } = await findOrCreateAuthUser(credentials.email);
  const [customToken, profile] = await Promise.all([
    getAuth().createCustomToken(uid),
    getUserDocument(uid),
  ]);
  return { customToken, profile };
});
