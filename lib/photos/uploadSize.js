import { MAX_UPLOAD_BYTE_COUNT } from "../../functions/domain/photoLimits";
import { createRefusalError } from "../api/errors";

export function assertByteCount(
  byteCount,
  maxByteCount = MAX_UPLOAD_BYTE_COUNT,
) {
  if (byteCount > maxByteCount) {
    throw createRefusalError(
      "photo-too-large",
      `byteCount ${byteCount} exceeds ${maxByteCount}`,
    );
  }
}
