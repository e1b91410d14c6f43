import { getFirestore } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { requireSignedInUser } from "../common/callers.js";
import { parseArguments } from "../common/parseArguments.js";
import { pushTokenSchema, releasePushToken } from "./pushTokens.js";

const argumentsSchema = v.object({
  pushToken: pushTokenSchema,
  pushPlatform: v.picklist(["ios", "android"]),
});

export const savePushToken = onCall(async (request) => {
  const { pushToken, pushPlatform } = parseArguments(
    argumentsSchema,
    request.data,
  );
  const user = await requireSignedInUser(request);
  if (user.pushToken !== pushToken || user.pushPlatform !== pushPlatform) {
    await getFirestore()
      .collection("users")
      .doc(user.id)
      .update({ pushToken, pushPlatform });
  }
  // Releasing after the write guarantees that parallel saves never leave the token with two accounts.
  await releasePushToken(pushToken, { retainedUserId: user.id });
});
