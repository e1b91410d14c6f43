import { Buffer } from "node:buffer";
import fc from "fast-check";
import sharp from "sharp";
import {
  detectImageFormat,
  isJpegTruncated,
} from "../../functions/domain/imageFormat";
import { createHeicHeader, createJpeg, createPng } from "../support/testImages";

const PROPERTY_OPTIONS = { seed: 20270709 };

/** Inserts a complete JPEG as an APP1 segment, as a camera stores its EXIF thumbnail. */
async function createJpegWithThumbnail() {
  const [image, thumbnail] = await Promise.all([
    createJpeg(),
    createJpeg({ width: 16, height: 12 }),
  ]);
  const segmentHeader = Buffer.from([0xff, 0xe1, 0, 0]);
  segmentHeader.writeUInt16BE(thumbnail.length + 2, 2);
  return Buffer.concat([
    image.subarray(0, 2),
    segmentHeader,
    thumbnail,
    image.subarray(2),
  ]);
}

describe("detectImageFormat", () => {
  test.each([
    ["a JPEG", "jpeg", () => createJpeg()],
    ["an iPhone's HEIC", "heic", createHeicHeader],
    [
      "a HEIF file that is compatible with HEIC",
      "heic",
      () => Buffer.from("\0\0\0\x18ftypmif1\0\0\0\0mif1heic"),
    ],
    ["an AVIF", null, () => Buffer.from("\0\0\0\x18ftypavif\0\0\0\0mif1avif")],
    ["an MP4", null, () => Buffer.from("\0\0\0\x14ftypisom\0\0\0\0mp42heic")],
    ["a PNG", null, createPng],
    ["an SVG", null, () => Buffer.from("<svg></svg>")],
    ["an empty file", null, () => Buffer.alloc(0)],
  ])("reads %s as %s", async (_description, expectedFormat, createBytes) => {
    expect(detectImageFormat(await createBytes())).toBe(expectedFormat);
  });
});

describe("isJpegTruncated", () => {
  test("accepts a progressive JPEG", async () => {
    const bytes = await sharp(await createJpeg())
      .jpeg({ progressive: true })
      .toBuffer();

    expect(isJpegTruncated(bytes)).toBe(false);
  });

  test("accepts any data after the end marker, such as a motion photo's video", async () => {
    const bytes = await createJpegWithThumbnail();

    fc.assert(
      fc.property(
        fc.uint8Array({ maxLength: 2000 }),
        (trailer) => !isJpegTruncated(Buffer.concat([bytes, trailer])),
      ),
      PROPERTY_OPTIONS,
    );
  });

  test("detects a cut at every offset, even after a complete EXIF thumbnail", async () => {
    const bytes = await createJpegWithThumbnail();

    const acceptedLengths = [...bytes.keys()].filter(
      (length) => !isJpegTruncated(bytes.subarray(0, length)),
    );

    expect(acceptedLengths).toEqual([]);
  });

  test("terminates on arbitrary markers", () => {
    const markerBytes = fc.array(
      fc.constantFrom(0x00, 0x02, 0xd8, 0xd9, 0xda, 0xe1, 0xff),
      { maxLength: 60 },
    );

    fc.assert(
      fc.property(
        markerBytes,
        (body) =>
          typeof isJpegTruncated(Uint8Array.from([0xff, 0xd8, ...body])) ===
          "boolean",
      ),
      { ...PROPERTY_OPTIONS, numRuns: 2000 },
    );
  });
});
