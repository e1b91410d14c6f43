import { getFirestore } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { requireSignedInUser } from "../common/callers.js";
import { convertSnapshot } from "../common/documents.js";
import { parseArguments } from "../common/parseArguments.js";
import { idSchema } from "../domain/fieldSchemas.js";
import { isUserSuspended } from "../domain/profile.js";

const PAGE_SIZE = 20;
/** One extra row shows whether another page exists. An `in` filter accepts at most 30 values. */
const CANDIDATE_BATCH_SIZE = PAGE_SIZE + 1;

const argumentsSchema = v.object({
  eventId: idSchema,
  cursor: v.nullish(idSchema),
});

async function listCandidateIds(eventId, afterUserId) {
  const { docs: attendanceSnapshots } = await getFirestore()
    .collection("attendance")
    .where("eventId", "==", eventId)
    .where("allowContact", "==", true)
    .where("isListed", "==", true)
    .orderBy("userId")
    .startAfter(afterUserId)
    .limit(CANDIDATE_BATCH_SIZE)
    .get();
  return attendanceSnapshots.map((snapshot) => snapshot.get("userId"));
}

/** Returns those of `userIds` who have blocked `viewerId`, or whom `viewerId` has blocked. */
async function listUserIdsWithBlock(viewerId, userIds) {
  const blocks = getFirestore().collection("blocks");
  const [outgoingBlocks, incomingBlocks] = await Promise.all([
    blocks
      .where("blockerId", "==", viewerId)
      .where("blockedId", "in", userIds)
      .get(),
    blocks
      .where("blockedId", "==", viewerId)
      .where("blockerId", "in", userIds)
      .get(),
  ]);
  return [
    ...outgoingBlocks.docs.map((snapshot) => snapshot.get("blockedId")),
    ...incomingBlocks.docs.map((snapshot) => snapshot.get("blockerId")),
  ];
}

/** Checks each of `userIds` against its profile, because the `allowContact` copied to attendance can lag. */
async function listVisibleUsers(viewerId, userIds) {
  if (userIds.length === 0) {
    return [];
  }
  const firestore = getFirestore();
  const [userSnapshots, userIdsWithBlock] = await Promise.all([
    firestore.getAll(
      ...userIds.map((userId) => firestore.collection("users").doc(userId)),
    ),
    listUserIdsWithBlock(viewerId, userIds),
  ]);
  const excludedIds = new Set([viewerId, ...userIdsWithBlock]);
  return userSnapshots
    .map(convertSnapshot)
    .filter(
      (user) =>
        user?.allowContact &&
        !isUserSuspended(user) &&
        !excludedIds.has(user.id),
    );
}

/**
 * Returns a page of the other attendees whom the caller may contact. `nextCursor` is the id of the
 * page's last attendee, and is null unless a visible one follows, so it reveals no hidden attendee.
 */
export const listAttendees = onCall(async (request) => {
  const { eventId, cursor } = parseArguments(argumentsSchema, request.data);
  const viewer = await requireSignedInUser(request);

  const visibleUsers = [];
  let afterUserId = cursor ?? "";
  let hasMoreCandidates = true;
  while (hasMoreCandidates && visibleUsers.length <= PAGE_SIZE) {
    const candidateIds = await listCandidateIds(eventId, afterUserId);
    visibleUsers.push(...(await listVisibleUsers(viewer.id, candidateIds)));
    afterUserId = candidateIds.at(-1);
    hasMoreCandidates = candidateIds.length === CANDIDATE_BATCH_SIZE;
  }

  const attendees = visibleUsers
    .slice(0, PAGE_SIZE)
    .map(({ id, displayName, avatarUrl = null }) => ({
      userId: id,
      displayName,
      avatarUrl,
    }));
  return {
    attendees,
    nextCursor:
      visibleUsers.length > PAGE_SIZE ? attendees.at(-1).userId : null,
  };
});
