import * as v from "valibot";
import { getObjectStore } from "../clients/objectStore.js";
import {
  createArgumentError,
  createPermissionError,
} from "../common/errors.js";
import { idSchema } from "../domain/fieldSchemas.js";
import { buildUploadKey, buildUploadPrefix } from "../domain/mediaKeys.js";

const REFUSAL_CODES = ["invalid-argument", "permission-denied"];

/** Throws unless `key` is exactly `uploads/<userId>/<clientId>.jpg`. */
export function assertOwnUploadKey(userId, key) {
  const clientId = key.slice(
    buildUploadPrefix(userId).length,
    key.lastIndexOf("."),
  );
  if (!v.is(idSchema, clientId) || key !== buildUploadKey(userId, clientId)) {
    throw createPermissionError(
      "not-owner",
      `key must have the form ${buildUploadKey(userId, "<clientId>")}`,
    );
  }
}

/**
 * Turns an upload into a result exactly once. `findResult()` returns the result of an earlier call, if there is one;
 * otherwise `createResult(uploadBytes)` runs. The upload is deleted after a success or a refusal, and is kept for the
 * retry after any other failure.
 */
export async function consumeUpload(
  userId,
  clientId,
  { findResult, createResult },
) {
  const objectStore = getObjectStore();
  const uploadKey = buildUploadKey(userId, clientId);

  async function resolveResult() {
    // In this order, a missing upload that a concurrent call consumed always has its result.
    const uploadBytes = await objectStore.getObject(uploadKey);
    const earlierResult = await findResult();
    if (earlierResult) return earlierResult;
    if (!uploadBytes)
      throw createArgumentError(
        "upload-missing",
        `No object exists at ${uploadKey}`,
      );
    return createResult(uploadBytes);
  }

  try {
    const result = await resolveResult();
    await objectStore.deleteObject(uploadKey);
    return result;
  } catch (error) {
    if (REFUSAL_CODES.includes(error.code))
      await objectStore.deleteObject(uploadKey);
    throw error;
  }
}
