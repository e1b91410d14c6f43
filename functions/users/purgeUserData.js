import { onDocumentCreated } from "firebase-functions/firestore";
import { deleteUserData } from "./deleteUserData.js";

/** The first pass over a deleted account. purgeUserDataHourly repeats it, so it needs no retry. */
export const purgeUserData = onDocumentCreated(
  { document: "accountDeletions/{userId}", timeoutSeconds: 540 },
  async (event) => {
    await deleteUserData(event.params.userId, event.data.data());
  },
);
