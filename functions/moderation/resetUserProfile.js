import { getFirestore } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { requireEditor } from "../common/callers.js";
import { parseArguments } from "../common/parseArguments.js";
import { idSchema } from "../domain/fieldSchemas.js";
import { RESET_DISPLAY_NAME } from "../domain/reports.js";
import { replaceAvatar } from "../photos/replaceAvatar.js";
import { updateDocuments } from "../users/bulkWrites.js";
import { requireTargetUser } from "./targetUser.js";

const argumentsSchema = v.object({
  userId: idSchema,
  fieldName: v.picklist(["displayName", "avatar"]),
});

async function resetDisplayName(userId) {
  const firestore = getFirestore();
  await firestore
    .collection("users")
    .doc(userId)
    .update({ displayName: RESET_DISPLAY_NAME });
  // A trigger copies the name to conversations, but each message shows its own copy.
  const messages = await firestore
    .collectionGroup("messages")
    .where("senderId", "==", userId)
    .select()
    .get();
  await updateDocuments(messages.docs, {
    senderDisplayName: RESET_DISPLAY_NAME,
  });
}

export const resetUserProfile = onCall(async (request) => {
  await requireEditor(request);
  const { userId, fieldName } = parseArguments(argumentsSchema, request.data);
  await requireTargetUser(userId);
  if (fieldName === "avatar") {
    await replaceAvatar(userId, null);
  } else {
    await resetDisplayName(userId);
  }
});
