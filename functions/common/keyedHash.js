import { createHmac } from "node:crypto";
import { getSetting } from "./settings.js";

/** Returns the hexadecimal HMAC-SHA256 of `text`, which cannot be brute-forced without the key. */
export function computeKeyedHash(text) {
  return createHmac("sha256", getSetting("SIGN_IN_HASH_KEY"))
    .update(text)
    .digest("hex");
}
