import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { getObjectStore } from "../clients/objectStore.js";
import { assertNotSuspended, requireSignedInUser } from "../common/callers.js";
import { parseArguments } from "../common/parseArguments.js";
import { consumeRateLimit } from "../common/rateLimits.js";
import { HOUR_MS } from "../domain/durations.js";
import { objectKeySchema } from "../domain/mediaKeys.js";
import { UPLOAD_CONTENT_TYPE } from "../domain/photoLimits.js";
import { assertUploadSize } from "./imageEncoding.js";
import { assertOwnUploadKey } from "./uploads.js";

// The store checks the expiry when a request starts, so a slow upload may take longer.
const URL_LIFETIME_SECONDS = 600;
const URL_LIMIT = { maxCount: 60, windowMs: HOUR_MS };
const EDITOR_URL_LIMIT = { maxCount: 300, windowMs: HOUR_MS };

const argumentsSchema = v.object({
  key: objectKeySchema,
  byteCount: v.pipe(v.number(), v.integer(), v.minValue(1)),
});

export const createUploadUrl = onCall(async (request) => {
  const user = await requireSignedInUser(request);
  const { key, byteCount } = parseArguments(argumentsSchema, request.data);
  assertNotSuspended(user);
  assertOwnUploadKey(user.id, key);
  assertUploadSize(byteCount);
  await consumeRateLimit(
    `uploadUrls_${user.id}`,
    user.role === "editor" ? EDITOR_URL_LIMIT : URL_LIMIT,
  );

  const uploadUrl = await getObjectStore().signUploadUrl(key, {
    byteCount,
    contentType: UPLOAD_CONTENT_TYPE,
    lifetimeSeconds: URL_LIFETIME_SECONDS,
  });
  return { uploadUrl };
});
