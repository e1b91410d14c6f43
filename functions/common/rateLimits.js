// Sliding-window limits. A rateLimits document holds the times of the usages inside its window.
import { getFirestore, Timestamp } from "firebase-admin/firestore";
import { retryOnConflict } from "./conflicts.js";
import { createPermissionError } from "./errors.js";

export function getRateLimitReference(key) {
  return getFirestore().collection("rateLimits").doc(key);
}

/**
 * Adds one usage to `batch`, conditional on `snapshot` being current, so commit it inside
 * retryOnConflict. Throws `reason` with `retryAfterMs` if `windowMs` already holds `maxCount` usages.
 */
export function addRateLimitUsage(
  batch,
  snapshot,
  { maxCount, windowMs, reason = "rate-limited" },
) {
  const nowMs = Date.now();
  const usageTimes = (snapshot.get("usageTimes") ?? []).filter(
    (usageMs) => usageMs > nowMs - windowMs,
  );
  if (usageTimes.length >= maxCount) {
    throw createPermissionError(
      reason,
      `The limit of ${maxCount} per ${windowMs} ms is reached`,
      {
        retryAfterMs: usageTimes.at(-maxCount) + windowMs - nowMs,
      },
    );
  }
  const fields = {
    usageTimes: [...usageTimes, nowMs],
    expiresAt: Timestamp.fromMillis(nowMs + windowMs),
  };
  if (snapshot.exists) {
    batch.update(snapshot.ref, fields, { lastUpdateTime: snapshot.updateTime });
  } else {
    batch.create(snapshot.ref, fields);
  }
}

/** Records one usage of `key` on its own, or throws as addRateLimitUsage does. */
export function consumeRateLimit(key, limit) {
  return retryOnConflict(async () => {
    const batch = getFirestore().batch();
    addRateLimitUsage(batch, await getRateLimitReference(key).get(), limit);
    await batch.commit();
  });
}
