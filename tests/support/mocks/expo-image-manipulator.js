// Decodes, resizes and encodes with sharp, so that the server receives real images.
import sharp from "sharp";
import { File, writeCacheFile } from "./expo-file-system";

let encodedBytesOverride = null;

export const SaveFormat = { JPEG: "jpeg", PNG: "png", WEBP: "webp" };

async function renderImage(uri, { maxWidth, maxHeight }) {
  // A phone's decoder accepts a truncated file.
  const { data, info } = await sharp(await new File(uri).bytes(), {
    autoOrient: true,
    failOn: "none",
  })
    .resize(maxWidth, maxHeight, { fit: "inside", withoutEnlargement: true })
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height, channels } = info;

  return {
    width,
    height,
    release: jest.fn(),
    async saveAsync({ format = SaveFormat.JPEG, compress = 1 } = {}) {
      const bytes = await sharp(data, { raw: { width, height, channels } })
        .toFormat(format, { quality: Math.round(compress * 100) })
        .toBuffer();
      return {
        uri: writeCacheFile(encodedBytesOverride ?? bytes, "ImageManipulator"),
        width,
        height,
      };
    },
  };
}

export const ImageManipulator = {
  manipulate(uri, loadOptions = {}) {
    return {
      renderAsync: () => renderImage(uri, loadOptions),
      release: jest.fn(),
    };
  },
};

/** Makes `bytes` the result of every encoding, to stand for an image that does not shrink. */
export function setEncodedBytes(bytes) {
  encodedBytesOverride = bytes;
}

export function resetMock() {
  encodedBytesOverride = null;
}
