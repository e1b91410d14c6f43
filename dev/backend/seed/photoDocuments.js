import { MINUTE_MS } from "../../../functions/domain/durations.js";
import { CANVAS_HEIGHT, CANVAS_WIDTH } from "../mediaGenerator/svg.js";
import { PHOTOS } from "./content/community.js";
import {
  getPhotoPath,
  getPhotoThumbnailPath,
  getSeedObjectKey,
} from "./mediaPaths.js";
import { buildSeedId } from "./seededRandom.js";

export function buildPhotoDocuments({ nowMs }) {
  return PHOTOS.map(({ ownerName, imageName, status, caption }, index) => {
    const clientId = buildSeedId("photos", imageName);
    return {
      path: `photos/${clientId}`,
      fields: {
        clientId,
        ownerId: buildSeedId("users", ownerName),
        objectKey: getSeedObjectKey(getPhotoPath(imageName)),
        thumbnailKey: getSeedObjectKey(getPhotoThumbnailPath(imageName)),
        width: CANVAS_WIDTH,
        height: CANVAS_HEIGHT,
        caption,
        status,
        createdAt: nowMs - (12 + index * 85) * MINUTE_MS,
      },
    };
  });
}
