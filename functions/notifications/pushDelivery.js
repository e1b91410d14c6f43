// Triggers can repeat, so each delivery first creates a lock document in pushDeliveries.
import { getFirestore, Timestamp } from "firebase-admin/firestore";
import { sendPushes } from "../clients/pushRelay.js";
import { retryOnConflict } from "../common/conflicts.js";
import { DAY_MS, HOUR_MS } from "../domain/durations.js";
import { releasePushToken } from "./pushTokens.js";

const MAX_TRIGGER_AGE_MS = HOUR_MS;

/** A trigger with `retry` is redelivered while the relay is down. This bounds how late its push can be. */
export function isTriggerExpired(triggerEvent) {
  return Date.now() - Date.parse(triggerEvent.time) > MAX_TRIGGER_AGE_MS;
}

function acquireLock(lockReference, durationMs) {
  return retryOnConflict(async () => {
    const lock = await lockReference.get();
    if (lock.exists && lock.get("expiresAt").toMillis() > Date.now()) {
      return false;
    }
    const fields = { expiresAt: Timestamp.fromMillis(Date.now() + durationMs) };
    if (lock.exists) {
      await lockReference.update(fields, { lastUpdateTime: lock.updateTime });
    } else {
      await lockReference.create(fields);
    }
    return true;
  });
}

/**
 * Sends those of `pushes` whose recipient has a token, unless `deliveryKey` was used in the last
 * `windowMs`. A relay failure releases the key and rejects, so that the trigger's retry can send.
 */
export async function deliverPushesOnce(
  deliveryKey,
  pushes,
  { windowMs = DAY_MS } = {},
) {
  const deliverablePushes = pushes.filter((push) => push.recipient?.pushToken);
  const lockReference = getFirestore()
    .collection("pushDeliveries")
    .doc(deliveryKey);
  if (
    deliverablePushes.length === 0 ||
    !(await acquireLock(lockReference, windowMs))
  ) {
    return;
  }

  let unregisteredTokens;
  try {
    unregisteredTokens = await sendPushes(deliverablePushes);
  } catch (error) {
    await lockReference.delete();
    throw error;
  }
  await Promise.all(
    unregisteredTokens.map((pushToken) => releasePushToken(pushToken)),
  );
}
