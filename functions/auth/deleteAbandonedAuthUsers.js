import { getAuth } from "firebase-admin/auth";
import { onSchedule } from "firebase-functions/scheduler";
import { getUserDocument } from "../common/callers.js";
import { DAY_MS } from "../domain/durations.js";
import { deleteAuthUser } from "./authUsers.js";

const MIN_IDLE_MS = DAY_MS;
/** Earlier runs have checked older users, so a run does not read every profile. */
const MAX_IDLE_MS = 7 * DAY_MS;

async function isAuthUserAbandoned({ uid, metadata }) {
  const idleMs =
    Date.now() - Date.parse(metadata.lastSignInTime ?? metadata.creationTime);
  return (
    idleMs >= MIN_IDLE_MS &&
    idleMs <= MAX_IDLE_MS &&
    (await getUserDocument(uid)) === null
  );
}

/** Removes the e-mail address of anyone who verified it but never created a profile, and so cannot delete it. */
export const deleteAbandonedAuthUsers = onSchedule(
  { schedule: "every 24 hours", timeoutSeconds: 540 },
  async () => {
    let pageToken;
    do {
      const page = await getAuth().listUsers(undefined, pageToken);
      for (const authUser of page.users) {
        if (await isAuthUserAbandoned(authUser)) {
          await deleteAuthUser(authUser.uid);
        }
      }
      pageToken = page.pageToken;
    } while (pageToken);
  },
);
