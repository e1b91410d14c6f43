import { onCall } from "firebase-functions/https";
import * as v from "valibot";
import { requireSignedInUser } from "../common/callers.js";
import { retryOnConflict } from "../common/conflicts.js";
import { createPermissionError } from "../common/errors.js";
import { parseArguments } from "../common/parseArguments.js";
import { idSchema } from "../domain/fieldSchemas.js";
import {
  deletePhotoWithObjects,
  getPhotosCollection,
} from "./photoDocuments.js";

const argumentsSchema = v.object({ photoId: idSchema });

export const deletePhoto = onCall(async (request) => {
  const user = await requireSignedInUser(request);
  const { photoId } = parseArguments(argumentsSchema, request.data);

  await retryOnConflict(async () => {
    const snapshot = await getPhotosCollection().doc(photoId).get();
    if (snapshot.get("ownerId") === user.id) {
      await deletePhotoWithObjects(snapshot);
    } else if (snapshot.get("status") === "approved") {
      // Another user's unpublished photo is treated as absent, so that the reply does not show that it exists.
      throw createPermissionError(
        "not-owner",
        `userId ${user.id} does not own photoId ${photoId}`,
      );
    }
  });
});
