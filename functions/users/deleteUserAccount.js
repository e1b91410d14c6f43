import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { requireAuthUserId } from "../common/callers.js";
import { parseArguments } from "../common/parseArguments.js";
import { startAccountDeletion } from "./accountDeletions.js";

const argumentsSchema = v.object({
  shouldDeleteMessages: v.nullish(v.boolean(), false),
});

/** Requires an Auth token but no profile, so that a retry after a lost response succeeds. */
export const deleteUserAccount = onCall(async (request) => {
  const { shouldDeleteMessages } = parseArguments(
    argumentsSchema,
    request.data,
  );
  await startAccountDeletion(requireAuthUserId(request), {
    shouldDeleteMessages,
  });
});
