import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { getUserDocument, requireEditor } from "../common/callers.js";
import { parseArguments } from "../common/parseArguments.js";
import { idSchema } from "../domain/fieldSchemas.js";
import { MAX_PROFILES_PER_REQUEST } from "../domain/reports.js";

const argumentsSchema = v.object({
  userIds: v.pipe(v.array(idSchema), v.maxLength(MAX_PROFILES_PER_REQUEST)),
});

/** Returns the fields that an editor needs for moderation. Deleted accounts are omitted. */
export const getUserProfiles = onCall(async (request) => {
  await requireEditor(request);
  const { userIds } = parseArguments(argumentsSchema, request.data);
  const users = await Promise.all([...new Set(userIds)].map(getUserDocument));
  return {
    profiles: users.filter(Boolean).map((user) => ({
      userId: user.id,
      displayName: user.displayName,
      avatarUrl: user.avatarUrl,
      role: user.role,
      suspendedUntil: user.suspendedUntil,
    })),
  };
});
