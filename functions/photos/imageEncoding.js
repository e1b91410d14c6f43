import { createArgumentError } from "../common/errors.js";
import { detectImageFormat, isJpegTruncated } from "../domain/imageFormat.js";
import {
  MAX_PHOTO_EDGE_PIXELS,
  MAX_UPLOAD_BYTE_COUNT,
  MAX_UPLOAD_PIXEL_COUNT,
} from "../domain/photoLimits.js";

export const IMAGE_VARIANTS = {
  photo: {
    edgePixels: MAX_PHOTO_EDGE_PIXELS,
    fit: "inside",
    format: "jpeg",
    quality: 80,
  },
  thumbnail: { edgePixels: 480, fit: "cover", format: "webp", quality: 65 },
  avatar: { edgePixels: 320, fit: "cover", format: "jpeg", quality: 80 },
  content: { edgePixels: 1400, fit: "inside", format: "jpeg", quality: 75 },
};

/** Options of a callable that decodes images. A progressive JPEG at the pixel limit takes up to 300 MB. */
export const IMAGE_FUNCTION_OPTIONS = { memory: "2GiB", concurrency: 4 };

export function assertUploadSize(byteCount) {
  if (byteCount > MAX_UPLOAD_BYTE_COUNT) {
    throw createArgumentError(
      "photo-too-large",
      `byteCount ${byteCount} exceeds ${MAX_UPLOAD_BYTE_COUNT}`,
    );
  }
}

function throwDecodeError(error) {
  throw createArgumentError(
    "unreadable-photo",
    `The upload cannot be decoded: ${error.message}`,
  );
}

// Runs before sharp, so that a user's bytes reach no decoder other than the JPEG one.
function assertCompleteJpeg(bytes) {
  if (detectImageFormat(bytes) !== "jpeg") {
    throw createArgumentError(
      "unsupported-photo-format",
      "The upload is not a JPEG",
    );
  }
  if (isJpegTruncated(bytes)) {
    throw createArgumentError(
      "unreadable-photo",
      "The upload has no JPEG end marker",
    );
  }
}

async function encodeVariant(image, { edgePixels, fit, format, quality }) {
  const { data, info } = await image
    .clone()
    .resize(edgePixels, edgePixels, { fit, withoutEnlargement: true })
    .toFormat(format, { quality })
    .toBuffer({ resolveWithObject: true });
  return { bytes: data, format, width: info.width, height: info.height };
}

/** Returns `{ bytes, format, width, height }` for each of `variants`: upright, in sRGB and without metadata. */
export async function encodeImageVariants(uploadBytes, variants) {
  assertUploadSize(uploadBytes.length);
  assertCompleteJpeg(uploadBytes);

  // Imported here, so that functions without images do not pay for it on a cold start.
  const { default: sharp } = await import("sharp");
  const image = sharp(uploadBytes, {
    autoOrient: true,
    limitInputPixels: false,
  });
  const { width, height } = await image.metadata().catch(throwDecodeError);
  if (width * height > MAX_UPLOAD_PIXEL_COUNT) {
    throw createArgumentError(
      "too-many-pixels",
      `${width}x${height} exceeds ${MAX_UPLOAD_PIXEL_COUNT} pixels`,
    );
  }
  return Promise.all(
    variants.map((variant) => encodeVariant(image, variant)),
  ).catch(throwDecodeError);
}
