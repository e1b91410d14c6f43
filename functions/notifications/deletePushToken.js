import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { parseArguments } from "../common/parseArguments.js";
import { pushTokenSchema, releasePushToken } from "./pushTokens.js";

const argumentsSchema = v.object({ pushToken: pushTokenSchema });

/** Needs no sign-in, because a phone that signed out offline calls it later. The token is the credential. */
export const deletePushToken = onCall(async (request) => {
  const { pushToken } = parseArguments(argumentsSchema, request.data);
  await releasePushToken(pushToken);
});
