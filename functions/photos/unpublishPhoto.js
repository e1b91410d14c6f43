import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { requireEditor } from "../common/callers.js";
import { parseArguments } from "../common/parseArguments.js";
import { idSchema } from "../domain/fieldSchemas.js";
import { unpublishApprovedPhoto } from "./unpublishApprovedPhoto.js";

const argumentsSchema = v.object({ photoId: idSchema });

export const unpublishPhoto = onCall(async (request) => {
  await requireEditor(request);
  const { photoId } = parseArguments(argumentsSchema, request.data);
  await unpublishApprovedPhoto(photoId);
});
