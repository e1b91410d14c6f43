import { Buffer } from "node:buffer";
import sharp from "sharp";
import {
  encodeImageVariants,
  IMAGE_VARIANTS,
} from "../../functions/photos/imageEncoding";

const ORANGE = { r: 200, g: 80, b: 40 };

function createImage(width = 800, height = 600) {
  return sharp({
    create: { width, height, channels: 3, background: ORANGE },
  }).jpeg();
}

async function encodePhoto(uploadBytes) {
  const [photo] = await encodeImageVariants(uploadBytes, [
    IMAGE_VARIANTS.photo,
    IMAGE_VARIANTS.thumbnail,
  ]);
  return photo;
}

/** Returns the greatest difference between a channel of the first pixel and `expectedColor`. */
async function measureColorError(bytes, expectedColor) {
  const pixels = await sharp(bytes, { ignoreIcc: true }).raw().toBuffer();
  return Math.max(
    ...expectedColor.map((value, index) => Math.abs(pixels[index] - value)),
  );
}

test.each([
  ["progressive", createImage().jpeg({ progressive: true }), [200, 80, 40], 3],
  ["Display P3", createImage().withIccProfile("p3"), [200, 80, 40], 3],
  ["CMYK", createImage().withIccProfile("cmyk"), [200, 80, 40], 15],
  ["greyscale", createImage().toColorspace("b-w"), [118, 118, 118], 3],
])(
  "converts a %s JPEG to the same color in sRGB",
  async (_description, image, expectedColor, tolerance) => {
    const { bytes } = await encodePhoto(await image.toBuffer());

    expect(await measureColorError(bytes, expectedColor)).toBeLessThanOrEqual(
      tolerance,
    );
  },
);

test.each([
  [16000, 2000, 2048, 256],
  [30000, 4, 2048, 1],
  [1, 1, 1, 1],
])(
  "resizes %ix%i to %ix%i",
  async (width, height, expectedWidth, expectedHeight) => {
    const photo = await encodePhoto(
      await createImage(width, height).toBuffer(),
    );

    expect(photo).toMatchObject({
      width: expectedWidth,
      height: expectedHeight,
    });
  },
);

test("drops a motion photo's video, which holds a location", async () => {
  const video = Buffer.from("\0\0\0\x18ftypmp42+39.3860+020.1130/");

  const { bytes } = await encodePhoto(
    Buffer.concat([await createImage().toBuffer(), video]),
  );

  expect(bytes.includes("+39.3860")).toBe(false);
});
