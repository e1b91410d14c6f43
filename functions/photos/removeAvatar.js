import { replaceAvatar } from "./replaceAvatar.js";

export function removeAvatar(userId) {
  return replaceAvatar(userId, null);
}
