import { runTransaction } from "firebase/firestore";

/** Commits what `addWrite(transaction)` adds. Offline it rejects, where setDoc would never settle. */
export async function commitWrite(firestore, addWrite) {
  await runTransaction(
    firestore,
    async (transaction) => addWrite(transaction),
    { maxAttempts: 1 },
  );
}
