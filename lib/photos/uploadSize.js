import { MAX_UPLOAD_BYTE_COUNT } from "../../functions/domain/photoLimits";
import { createPhotoError } from "./photoErrors";

export function assertByteCount(
  byteCount,
  maxByteCount = MAX_UPLOAD_BYTE_COUNT,
) {
  if (byteCount > maxByteCount) {
    throw createPhotoError(
      "photo-too-large",
      `byteCount ${byteCount} exceeds ${maxByteCount}`,
    );
  }
}
