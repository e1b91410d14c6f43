import { assertAuthUser } from "./auth";
import { callFunction } from "./callFunction";

export async function savePushToken(
  firebase,
  { userId, pushToken, pushPlatform },
) {
  await assertAuthUser(firebase, userId);
  await callFunction(firebase, "savePushToken", { pushToken, pushPlatform });
}

export function deletePushToken(firebase, pushToken) {
  return callFunction(firebase, "deletePushToken", { pushToken });
}
