import { Buffer } from "node:buffer";
import sharp from "sharp";

const BASELINE_FRAME_MARKER = Buffer.from([0xff, 0xc0]);
const GPS_TAGS = {
  GPSLatitudeRef: "N",
  GPSLatitude: "39/1 23/1 10/1",
  GPSLongitudeRef: "E",
  GPSLongitude: "20/1 6/1 47/1",
};

/** The left half is red and the right half is blue, so that a test can see a rotation. */
function createTwoColorImage(width, height) {
  return sharp({
    create: { width: width / 2, height, channels: 3, background: "red" },
  }).extend({
    right: width / 2,
    background: "blue",
  });
}

export function createJpeg({
  width = 800,
  height = 600,
  orientation,
  hasGpsTags = false,
} = {}) {
  const image = createTwoColorImage(width, height);
  if (orientation) image.withMetadata({ orientation });
  if (hasGpsTags)
    image.withExif({ IFD0: { Make: "TestPhone" }, IFD3: GPS_TAGS });
  return image.jpeg().toBuffer();
}

export function createPng() {
  return createTwoColorImage(800, 600).png().toBuffer();
}

export async function createTruncatedJpeg() {
  const bytes = await createJpeg();
  return bytes.subarray(0, Math.floor(bytes.length / 2));
}

/** A small file whose header claims `width` by `height` pixels. */
export async function createJpegWithDeclaredSize(width, height) {
  const bytes = await createJpeg();
  const frameOffset = bytes.indexOf(BASELINE_FRAME_MARKER);
  bytes.writeUInt16BE(height, frameOffset + 5);
  bytes.writeUInt16BE(width, frameOffset + 7);
  return bytes;
}

/** A valid JPEG, padded after its end marker to `byteCount` bytes. */
export async function createPaddedJpeg(byteCount) {
  return Buffer.concat([await createJpeg()], byteCount);
}

/** The first box of a HEIC file from an iPhone. */
export function createHeicHeader() {
  return Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic", "latin1");
}
