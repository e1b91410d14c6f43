import { onDocumentCreated } from "firebase-functions/firestore";
import { deleteUserData } from "./deleteUserData.js";

/** The first pass over a deleted account. purgeUserDataHourly repeats it, so it needs no retry. */
export const purgeUserData = onDocumentCreated(
  { document: "accountDeletions/{userId}", timeoutSeconds: 540 },
  async (triggerEvent) => {
    await deleteUserData(triggerEvent.params.userId, triggerEvent.data.data());
  },
);
