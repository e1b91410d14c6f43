import { getFirestore } from "firebase-admin/firestore";
import { onSchedule } from "firebase-functions/scheduler";
import { deleteUserData } from "./deleteUserData.js";
import { settlePromises } from "./settlePromises.js";

async function resumeDeletion(deletionSnapshot) {
  const itemCount = await deleteUserData(
    deletionSnapshot.id,
    deletionSnapshot.data(),
  );
  if (itemCount === 0) {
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
