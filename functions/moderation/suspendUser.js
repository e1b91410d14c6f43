import { getAuth } from "firebase-admin/auth";
import { getFirestore, Timestamp } from "firebase-admin/firestore";
import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { requireEditor } from "../common/callers.js";
import { createPermissionError } from "../common/errors.js";
import { parseArguments } from "../common/parseArguments.js";
import { idSchema } from "../domain/fieldSchemas.js";
import {
  computeSuspensionEnd,
  SUSPENSION_DURATIONS,
} from "../domain/suspensionDuration.js";
import { buildSuspension, getSuspensionReference } from "./suspensions.js";
import { requireTargetUser } from "./targetUser.js";

const argumentsSchema = v.object({
  userId: idSchema,
  duration: v.picklist(SUSPENSION_DURATIONS),
});

/** Suspends `userId` and returns `suspendedUntil`. It never shortens an active suspension. */
export const suspendUser = onCall(async (request) => {
  await requireEditor(request);
  const { userId, duration } = parseArguments(argumentsSchema, request.data);
  const user = await requireTargetUser(userId);
  if (user.role === "editor") {
    throw createPermissionError(
      "target-is-editor",
      `userId ${userId} has the editor role`,
    );
  }

  const { email } = await getAuth().getUser(userId);
  const suspendedUntilMs = Math.max(
    computeSuspensionEnd(duration, Date.now()),
    user.suspendedUntil ?? 0,
  );
  const suspendedUntil = Timestamp.fromMillis(suspendedUntilMs);
  const firestore = getFirestore();
  await firestore
    .batch()
    .update(firestore.collection("users").doc(userId), { suspendedUntil })
    .set(
      getSuspensionReference(email),
      buildSuspension(email, {
        userId,
        displayName: user.displayName,
        suspendedUntilMs,
      }),
    )
    .commit();
  return { suspendedUntil: suspendedUntilMs };
});
