import { randomBytes, randomInt } from "node:crypto";
import { onCall } from "firebase-functions/https";
import { sendMail } from "../clients/smtpClient.js";
import { createUnavailableError } from "../common/errors.js";
import { computeKeyedHash } from "../common/keyedHash.js";
import { parseArguments } from "../common/parseArguments.js";
import { consumeRateLimit } from "../common/rateLimits.js";
import { HOUR_MS } from "../domain/durations.js";
import {
  LINK_TOKEN_LENGTH,
  SIGN_IN_CODE_LENGTH,
  signInRequestSchema,
} from "../domain/signIn.js";
import { releaseMailQuota, reserveMailQuota } from "./mailQuota.js";
import { storeChallenge } from "./signInChallenges.js";
import { buildSignInMail } from "./signInMail.js";

/** All the guests of a hotel share one network address. */
const NETWORK_RATE_LIMIT = {
  maxCount: 300,
  windowMs: HOUR_MS,
  reason: "network-rate-limited",
};

/** Returns the last X-Forwarded-For entry, which Google's front end appends. A client can forge the others. */
function getNetworkAddress({ headers }) {
  return (headers["x-forwarded-for"] ?? "").split(",").at(-1).trim();
}

function generateCode() {
  return String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(
    SIGN_IN_CODE_LENGTH,
    "0",
  );
}

/** Mails a code and a link. It never looks the account up, so the reply cannot show whether one exists. */
export const requestSignInCode = onCall(async (request) => {
  const { email } = parseArguments(signInRequestSchema, request.data);
  const networkHash = computeKeyedHash(getNetworkAddress(request.rawRequest));
  await consumeRateLimit(`signInNetwork_${networkHash}`, NETWORK_RATE_LIMIT);

  const requestedAtMs = Date.now();
  const { isCodeIncluded, retryAfterMs } = await reserveMailQuota(
    email,
    requestedAtMs,
  );
  const challenge = {
    email,
    code: isCodeIncluded ? generateCode() : null,
    linkToken: randomBytes(LINK_TOKEN_LENGTH / 2).toString("hex"),
  };

  try {
    await sendMail(buildSignInMail(challenge));
  } catch (error) {
    await releaseMailQuota(email, requestedAtMs);
    throw createUnavailableError("The sign-in mail could not be sent", error);
  }
  // Stored only after the send: a failed send uses no quota, so it must not leave a code to guess.
  await storeChallenge(challenge);
  return { isCodeIncluded, retryAfterMs };
});
