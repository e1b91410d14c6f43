import { onCall } from "firebase-functions/https";
import { requireSignedInUser } from "../common/callers.js";
import { removeAvatar } from "./removeAvatar.js";

export const deleteAvatar = onCall(async (request) => {
  const user = await requireSignedInUser(request);
  await removeAvatar(user.id);
});
