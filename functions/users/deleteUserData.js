import { getFirestore } from "firebase-admin/firestore";
import { deleteAuthUser } from "../auth/authUsers.js";
import { retryOnConflict } from "../common/conflicts.js";
import { deleteAttendance } from "../events/attendance.js";
import { anonymizeSuspension } from "../moderation/suspensions.js";
import { deleteUserMedia } from "../photos/deleteUserMedia.js";
import { deleteDocuments } from "./bulkWrites.js";
import { purgeConversations, purgeMessages } from "./purgeChatData.js";
import { settlePromises } from "./settlePromises.js";

async function findDocuments(collectionName, fieldName, userId) {
  const snapshot = await getFirestore()
    .collection(collectionName)
    .where(fieldName, "==", userId)
    .get();
  return snapshot.docs;
}

function purgeAttendance(userId) {
  return retryOnConflict(async () => {
    const attendanceSnapshots = await findDocuments(
      "attendance",
      "userId",
      userId,
    );
    for (const attendanceSnapshot of attendanceSnapshots) {
      const eventSnapshot = await getFirestore()
        .doc(`events/${attendanceSnapshot.get("eventId")}`)
        .get();
      await deleteAttendance({ eventSnapshot, attendanceSnapshot });
    }
    return attendanceSnapshots.length;
  });
}

/** Other users' blocks of `userId` are deleted too, because they hold the name. */
async function purgeBlocks(userId) {
  return deleteDocuments([
    ...(await findDocuments("blocks", "blockerId", userId)),
    ...(await findDocuments("blocks", "blockedId", userId)),
  ]);
}

/** A report is deleted with its target. The report of a message that stays can still be reviewed. */
async function purgeReports(userId, { shouldDeleteMessages }) {
  const reports = await findDocuments("reports", "senderId", userId);
  return deleteDocuments(
    reports.filter(
      (report) =>
        shouldDeleteMessages || report.get("targetType") !== "message",
    ),
  );
}

/**
 * Removes the data of the deleted account `userId`, and returns the number of items that it found.
 * Each step is idempotent and independent, so an outage of the object store delays only the media.
 */
export async function deleteUserData(userId, { shouldDeleteMessages }) {
  const itemCounts = await settlePromises([
    deleteAuthUser(userId),
    deleteUserMedia(userId),
    purgeAttendance(userId),
    purgeBlocks(userId),
    purgeMessages(userId, { shouldDeleteMessages }),
    purgeConversations(userId, { shouldDeleteMessages }),
    purgeReports(userId, { shouldDeleteMessages }),
    anonymizeSuspension(userId),
  ]);
  return itemCounts.reduce((totalCount, itemCount) => totalCount + itemCount);
}
