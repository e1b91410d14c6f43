import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { getObjectStore } from "../clients/objectStore.js";
import { requireEditor } from "../common/callers.js";
import { parseArguments } from "../common/parseArguments.js";
import { idSchema } from "../domain/fieldSchemas.js";
import { buildContentImagePrefix } from "../domain/mediaKeys.js";
import {
  encodeImageVariants,
  IMAGE_FUNCTION_OPTIONS,
  IMAGE_VARIANTS,
} from "./imageEncoding.js";
import { getMediaUrl, putMediaObject } from "./mediaObjects.js";
import { consumeUpload } from "./uploads.js";

const argumentsSchema = v.object({ clientId: idSchema });

export const saveContentImage = onCall(
  IMAGE_FUNCTION_OPTIONS,
  async (request) => {
    const editor = await requireEditor(request);
    const { clientId } = parseArguments(argumentsSchema, request.data);
    const prefix = buildContentImagePrefix(clientId);

    const imageKey = await consumeUpload(editor.id, clientId, {
      async findResult() {
        const [key] = await getObjectStore().listKeys(prefix);
        return key;
      },
      async createResult(uploadBytes) {
        const [image] = await encodeImageVariants(uploadBytes, [
          IMAGE_VARIANTS.content,
        ]);
        return putMediaObject(prefix, image);
      },
    });
    return { imageUrl: getMediaUrl(imageKey) };
  },
);
