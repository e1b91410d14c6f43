import { getAuth } from "firebase-admin/auth";
import { getFirestore } from "firebase-admin/firestore";
import { splitIntoChunks } from "../../../functions/domain/chunks.js";
import { convertInstants } from "../convertInstants.js";
import { buildSeed } from "./buildSeed.js";

const MAX_BATCH_SIZE = 500;

async function replaceAuthUsers(users) {
  // The Auth emulator refuses to import a uid that exists.
  await getAuth().deleteUsers(users.map(({ userId }) => userId));
  const { errors } = await getAuth().importUsers(
    users.map(({ userId, email }) => ({
      uid: userId,
      email,
      emailVerified: true,
    })),
  );
  if (errors.length > 0) {
    throw new Error(`importUsers failed for ${errors.length} users`, {
      cause: errors[0].error,
    });
  }
}

async function writeDocuments(documents) {
  const firestore = getFirestore();
  for (const chunk of splitIntoChunks(documents, MAX_BATCH_SIZE)) {
    const batch = firestore.batch();
    for (const { path, fields } of chunk) {
      batch.set(firestore.doc(path), convertInstants(fields));
    }
    await batch.commit();
  }
}

/** Writes a season dated from `nowMs` through the default firebase-admin app. */
export async function seedDatabase({ mediaBaseUrl, nowMs }) {
  const { users, documents } = buildSeed({ mediaBaseUrl, nowMs });
  await replaceAuthUsers(users);
  await writeDocuments(documents);
}
