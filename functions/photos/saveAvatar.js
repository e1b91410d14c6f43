import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import {
  assertNotSuspended,
  getUserDocument,
  requireSignedInUser,
} from "../common/callers.js";
import { parseArguments } from "../common/parseArguments.js";
import { idSchema } from "../domain/fieldSchemas.js";
import { buildAvatarPrefix } from "../domain/mediaKeys.js";
import {
  encodeImageVariants,
  IMAGE_FUNCTION_OPTIONS,
  IMAGE_VARIANTS,
} from "./imageEncoding.js";
import { getMediaUrl, putMediaObject } from "./mediaObjects.js";
import { replaceAvatar } from "./replaceAvatar.js";
import { consumeUpload } from "./uploads.js";

const argumentsSchema = v.object({ clientId: idSchema });

export const saveAvatar = onCall(IMAGE_FUNCTION_OPTIONS, async (request) => {
  const user = await requireSignedInUser(request);
  const { clientId } = parseArguments(argumentsSchema, request.data);
  const prefix = buildAvatarPrefix(user.id, clientId);

  const avatarKey = await consumeUpload(user.id, clientId, {
    async findResult() {
      const currentUser = await getUserDocument(user.id);
      return currentUser?.avatarKey?.startsWith(prefix)
        ? currentUser.avatarKey
        : null;
    },
    async createResult(uploadBytes) {
      assertNotSuspended(user);
      const [image] = await encodeImageVariants(uploadBytes, [
        IMAGE_VARIANTS.avatar,
      ]);
      const key = await putMediaObject(prefix, image);
      await replaceAvatar(user.id, key);
      return key;
    },
  });
  return { avatarUrl: getMediaUrl(avatarKey) };
});
