import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { getObjectStore } from "../clients/objectStore.js";
import { requireSignedInUser } from "../common/callers.js";
import { parseArguments } from "../common/parseArguments.js";
import { objectKeySchema } from "../domain/mediaKeys.js";
import { assertOwnUploadKey } from "./uploads.js";

const argumentsSchema = v.object({ key: objectKeySchema });

export const deleteUpload = onCall(async (request) => {
  const user = await requireSignedInUser(request);
  const { key } = parseArguments(argumentsSchema, request.data);
  assertOwnUploadKey(user.id, key);
  await getObjectStore().deleteObject(key);
});
