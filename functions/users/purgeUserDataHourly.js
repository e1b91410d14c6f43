import { getFirestore } from "firebase-admin/firestore";
import { onSchedule } from "firebase-functions/scheduler";
import { MINUTE_MS } from "../domain/durations.js";
import { deleteUserData } from "./deleteUserData.js";
import { settlePromises } from "./settlePromises.js";

// A call or an upload that began before the deletion can still write during this time.
const MIN_RECORD_AGE_MS = 30 * MINUTE_MS;

async function resumeDeletion(deletionSnapshot) {
  const ageMs = Date.now() - deletionSnapshot.get("requestedAt").toMillis();
  const itemCount = await deleteUserData(
    deletionSnapshot.id,
    deletionSnapshot.data(),
  );
  if (itemCount === 0 && ageMs >= MIN_RECORD_AGE_MS) {
    await deletionSnapshot.ref.delete({
      lastUpdateTime: deletionSnapshot.updateTime,
    });
  }
}

/** Completes interrupted deletions, and removes data that a call in flight wrote after the first pass. */
export const purgeUserDataHourly = onSchedule(
  { schedule: "every 60 minutes", timeoutSeconds: 540 },
  async () => {
    const { docs: deletionSnapshots } = await getFirestore()
      .collection("accountDeletions")
      .get();
    await settlePromises(deletionSnapshots.map(resumeDeletion));
  },
);
