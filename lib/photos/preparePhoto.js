import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import {
  detectImageFormat,
  isJpegTruncated,
} from "../../functions/domain/imageFormat";
import {
  MAX_ORIGINAL_BYTE_COUNT,
  MAX_ORIGINAL_PIXEL_COUNT,
  MAX_PHOTO_EDGE_PIXELS,
} from "../../functions/domain/photoLimits";
import { createRefusalError } from "../api/errors";
import { assertByteCount } from "./uploadSize";

const JPEG_QUALITY = 0.8;

// A phone would turn a PNG or half of a JPEG into a valid JPEG, so the original is checked first.
async function assertSupportedOriginal(fileStore, { uri, width, height }) {
  assertByteCount(await fileStore.getByteCount(uri), MAX_ORIGINAL_BYTE_COUNT);
  const bytes = await fileStore.readBytes(uri);
  const format = detectImageFormat(bytes);
  if (format === null) {
    throw createRefusalError(
      "unsupported-photo-format",
      "The picked file is neither JPEG nor HEIC",
    );
  }
  if (format === "jpeg" && isJpegTruncated(bytes)) {
    throw createRefusalError(
      "unreadable-photo",
      "The picked file has no JPEG end marker",
    );
  }
  if (width * height > MAX_ORIGINAL_PIXEL_COUNT) {
    throw createRefusalError(
      "too-many-pixels",
      `${width}x${height} exceeds ${MAX_ORIGINAL_PIXEL_COUNT} pixels`,
    );
  }
}

async function encodeResizedJpeg(uri) {
  // Unlike resize(), these bounds downsample while decoding, so the full-size bitmap is never in memory.
  const context = ImageManipulator.manipulate(uri, {
    maxWidth: MAX_PHOTO_EDGE_PIXELS,
    maxHeight: MAX_PHOTO_EDGE_PIXELS,
  });
  let image;
  try {
    image = await context.renderAsync().catch((error) => {
      throw createRefusalError(
        "unreadable-photo",
        `The picked file cannot be decoded: ${error.message}`,
      );
    });
    return await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
  } finally {
    image?.release();
    context.release();
  }
}

/**
 * Checks a picker `asset` and re-encodes it as an upright JPEG without metadata, in the cache directory.
 * Returns `{ uri, width, height }`.
 */
export async function preparePhoto(fileStore, asset) {
  await assertSupportedOriginal(fileStore, asset);
  const { uri, width, height } = await encodeResizedJpeg(asset.uri);
  assertByteCount(await fileStore.getByteCount(uri));
  return { uri, width, height };
}
