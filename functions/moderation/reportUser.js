import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { requireSignedInUser } from "../common/callers.js";
import { parseArguments } from "../common/parseArguments.js";
import { idSchema } from "../domain/fieldSchemas.js";
import { REPORT_REASONS } from "../domain/reports.js";
import { createReport } from "./reports.js";
import { requireTargetUser } from "./targetUser.js";

const argumentsSchema = v.object({
  userId: idSchema,
  reason: v.picklist(REPORT_REASONS.user),
});

export const reportUser = onCall(async (request) => {
  const { userId, reason } = parseArguments(argumentsSchema, request.data);
  const reporter = await requireSignedInUser(request);
  await requireTargetUser(userId);
  await createReport(
    {
      targetType: "user",
      targetKey: `user_${userId}`,
      senderId: userId,
      reporterId: reporter.id,
      reason,
    },
    // Unlike a message or a photo, a user's profile and behavior can change after a review.
    { canReopen: true },
  );
});
