import { getFirestore } from "firebase-admin/firestore";

/** Runs `writeChange` and returns the trigger event of the document at `path`, for a trigger's `run`. */
export async function captureTriggerEvent(path, writeChange) {
  const reference = getFirestore().doc(path);
  const before = await reference.get();
  await writeChange();
  return {
    time: new Date().toISOString(),
    data: { before, after: await reference.get() },
  };
}
