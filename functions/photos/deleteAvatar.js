import { onCall } from "firebase-functions/https";
import { requireSignedInUser } from "../common/callers.js";
import { replaceAvatar } from "./replaceAvatar.js";

export const deleteAvatar = onCall(async (request) => {
  const user = await requireSignedInUser(request);
  await replaceAvatar(user.id, null);
});
