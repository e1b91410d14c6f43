import { FieldValue, Timestamp } from "firebase-admin/firestore";
import { retryOnConflict } from "../common/conflicts.js";
import { createPermissionError } from "../common/errors.js";
import { computeKeyedHash } from "../common/keyedHash.js";
import { getRateLimitReference } from "../common/rateLimits.js";
import { DAY_MS, MINUTE_MS } from "../domain/durations.js";
import { SIGN_IN_VALIDITY_MINUTES } from "../domain/signIn.js";

const MAX_CODE_MAILS_PER_DAY = 10;
const CODE_MAIL_INTERVAL_MS = 30_000;
// Equal to a link's validity: whenever a stranger's request blocks the owner's, the inbox holds a valid link.
const LINK_ONLY_MAIL_INTERVAL_MS = SIGN_IN_VALIDITY_MINUTES * MINUTE_MS;

function getQuotaReference(email) {
  return getRateLimitReference(`signInMail_${computeKeyedHash(email)}`);
}

/** Returns whether the latest of `mailTimes` held a code, and the time until the next mail is allowed. */
function getQuotaStatus(mailTimes, nowMs) {
  const intervalMs =
    mailTimes.length < MAX_CODE_MAILS_PER_DAY
      ? CODE_MAIL_INTERVAL_MS
      : LINK_ONLY_MAIL_INTERVAL_MS;
  return {
    isCodeIncluded: mailTimes.length <= MAX_CODE_MAILS_PER_DAY,
    retryAfterMs: (mailTimes.at(-1) ?? 0) + intervalMs - nowMs,
  };
}

/**
 * Counts one mail to `email` at `nowMs` and returns `{ isCodeIncluded, retryAfterMs }` for it.
 * If it is too early, throws rate-limited with the same two details for the previous mail.
 */
export function reserveMailQuota(email, nowMs) {
  return retryOnConflict(async () => {
    const snapshot = await getQuotaReference(email).get();
    const previousMailTimes = (snapshot.get("usageTimes") ?? []).filter(
      (mailMs) => mailMs > nowMs - DAY_MS,
    );
    const previousStatus = getQuotaStatus(previousMailTimes, nowMs);
    if (previousStatus.retryAfterMs > 0) {
      throw createPermissionError(
        "rate-limited",
        `The next mail to email is allowed in ${previousStatus.retryAfterMs} ms`,
        previousStatus,
      );
    }

    const usageTimes = [...previousMailTimes, nowMs];
    const fields = {
      usageTimes,
      expiresAt: Timestamp.fromMillis(nowMs + DAY_MS),
    };
    if (snapshot.exists) {
      await snapshot.ref.update(fields, {
        lastUpdateTime: snapshot.updateTime,
      });
    } else {
      await snapshot.ref.create(fields);
    }
    return getQuotaStatus(usageTimes, nowMs);
  });
}

/** Undoes the reservation made at `reservedAtMs`, so that a mail that was never sent does not block a retry. */
export async function releaseMailQuota(email, reservedAtMs) {
  await getQuotaReference(email).update({
    usageTimes: FieldValue.arrayRemove(reservedAtMs),
  });
}
