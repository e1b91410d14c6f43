import { getFirestore } from "firebase-admin/firestore";
import * as v from "valibot";
import { retryOnConflict } from "../common/conflicts.js";

export const pushTokenSchema = v.pipe(
  v.string(),
  v.regex(/^[!-~]{1,1024}$/, "Expected 1 to 1024 printable ASCII characters."),
);

/** Removes `pushToken` from every account that holds it, except `retainedUserId`. */
export function releasePushToken(pushToken, { retainedUserId } = {}) {
  return retryOnConflict(async () => {
    const holders = await getFirestore()
      .collection("users")
      .where("pushToken", "==", pushToken)
      .get();
    await Promise.all(
      holders.docs
        .filter((holder) => holder.id !== retainedUserId)
        .map((holder) =>
          holder.ref.update(
            { pushToken: null, pushPlatform: null },
            { lastUpdateTime: holder.updateTime },
          ),
        ),
    );
  });
}
