import { Buffer } from "node:buffer";
import sharp from "sharp";
import { BLOCKED_TERMS_PATH } from "../../functions/domain/blockedTerms";
import { submitPhoto } from "../../functions/photos/submitPhoto";
import { callHandler } from "../support/callHandler";
import {
  readCollection,
  readDocument,
  updateDocument,
  writeDocument,
} from "../support/database";
import { createTestUser } from "../support/testData";
import {
  createHeicHeader,
  createJpeg,
  createJpegWithDeclaredSize,
  createPaddedJpeg,
  createPng,
  createTruncatedJpeg,
} from "../support/testImages";
import {
  downloadMedia,
  failObjectStoreRequests,
  listUserKeys,
  putTestUpload,
  submitTestPhoto,
} from "../support/testPhotos";

const MEBIBYTE = 1024 * 1024;

let owner;

async function readStoredImage(key) {
  const { bytes } = await downloadMedia(key);
  return sharp(bytes);
}

async function expectNothingStored() {
  expect(await readCollection("photos")).toEqual([]);
  expect(await listUserKeys(owner)).toEqual([]);
}

beforeEach(async () => {
  owner = await createTestUser();
});

describe("an accepted photo", () => {
  test("is pending, and its document names no person", async () => {
    const photo = await submitTestPhoto(owner, {
      caption: "  Foam \n party  ",
    });

    expect(photo).toEqual({
      id: photo.clientId,
      clientId: expect.any(String),
      ownerId: owner.id,
      caption: "Foam party",
      status: "pending",
      objectKey: expect.stringMatching(/^media\/.+\.jpg$/),
      thumbnailKey: expect.stringMatching(/^media\/.+\.webp$/),
      revokedKeys: null,
      width: 800,
      height: 600,
      createdAt: expect.any(Number),
    });
  });

  test("ignores a status that the client sends", async () => {
    const clientId = await putTestUpload(owner);

    await callHandler(submitPhoto, owner, { clientId, status: "approved" });

    expect(await readDocument(`photos/${clientId}`)).toMatchObject({
      status: "pending",
      caption: "",
    });
  });

  test("leaves an image and a thumbnail, and no upload", async () => {
    const photo = await submitTestPhoto(owner);

    expect((await listUserKeys(owner)).sort()).toEqual(
      [photo.objectKey, photo.thumbnailKey].sort(),
    );
  });

  test("is stored upright at 1536x2048 from 4032x3024 with EXIF orientation 6", async () => {
    const photo = await submitTestPhoto(owner, {
      bytes: await createJpeg({ width: 4032, height: 3024, orientation: 6 }),
    });

    const image = await readStoredImage(photo.objectKey);
    expect(photo).toMatchObject({ width: 1536, height: 2048 });
    expect(await image.metadata()).toMatchObject({
      format: "jpeg",
      width: 1536,
      height: 2048,
    });
    // A clockwise quarter turn moves the red left half to the top.
    const [topRightRed] = await image
      .extract({ left: 1500, top: 10, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(topRightRed).toBeGreaterThan(240);
  });

  test.each([
    ["objectKey", 800, 600],
    ["thumbnailKey", 480, 480],
  ])(
    "of 800x600 with GPS tags has no metadata at %s, which is %dx%d",
    async (keyField, width, height) => {
      const bytes = await createJpeg({ hasGpsTags: true });
      expect(await sharp(bytes).metadata()).toHaveProperty("exif");

      const photo = await submitTestPhoto(owner, { bytes });

      const { exif, xmp, iptc, icc, ...metadata } = await (
        await readStoredImage(photo[keyField])
      ).metadata();
      expect(metadata).toMatchObject({ width, height });
      expect({ exif, xmp, iptc, icc }).toEqual({});
    },
  );

  test("may be exactly 10 MB", async () => {
    const photo = await submitTestPhoto(owner, {
      bytes: await createPaddedJpeg(10 * MEBIBYTE),
    });

    expect(photo.status).toBe("pending");
  });

  test.each([
    ["CMYK", (image) => image.toColorspace("cmyk")],
    ["greyscale", (image) => image.toColorspace("b-w")],
    ["one pixel high", (image) => image.resize(9000, 1, { fit: "fill" })],
  ])("may be %s", async (_description, transformImage) => {
    const bytes = await transformImage(sharp(await createJpeg())).toBuffer();

    expect(await submitTestPhoto(owner, { bytes })).toMatchObject({
      status: "pending",
    });
  });
});

describe("a refused photo leaves no document and no object", () => {
  test.each([
    [
      "a file over 10 MB",
      "photo-too-large",
      () => createPaddedJpeg(10 * MEBIBYTE + 1),
    ],
    ["a PNG labelled as JPEG", "unsupported-photo-format", createPng],
    [
      "an SVG labelled as JPEG",
      "unsupported-photo-format",
      () => Buffer.from('<svg width="9" height="9"></svg>'),
    ],
    [
      "a HEIC file that the phone did not convert",
      "unsupported-photo-format",
      createHeicHeader,
    ],
    ["a truncated JPEG", "unreadable-photo", createTruncatedJpeg],
    [
      "a truncated JPEG with an end marker added",
      "unreadable-photo",
      async () =>
        Buffer.concat([await createTruncatedJpeg(), Buffer.from([0xff, 0xd9])]),
    ],
    [
      "JPEG markers with no image",
      "unreadable-photo",
      () => Buffer.from("ffd8ffda00020000ffd9", "hex"),
    ],
    [
      "a JPEG of 60000x60000 pixels",
      "too-many-pixels",
      () => createJpegWithDeclaredSize(60000, 60000),
    ],
  ])("%s: %s", async (_description, reason, createBytes) => {
    const submitPromise = submitTestPhoto(owner, {
      bytes: await createBytes(),
    });

    await expect(submitPromise).rejects.toMatchObject({
      code: "invalid-argument",
      details: { reason },
    });
    await expectNothingStored();
  });

  test("a caption of 201 characters", async () => {
    const submitPromise = submitTestPhoto(owner, { caption: "a".repeat(201) });

    await expect(submitPromise).rejects.toMatchObject({
      code: "invalid-argument",
      details: { fieldPath: "caption" },
    });
    await expectNothingStored();
  });

  test("a caption with a blocked term", async () => {
    await writeDocument(BLOCKED_TERMS_PATH, { terms: ["badword"] });

    const submitPromise = submitTestPhoto(owner, {
      caption: "What a BÁDWORD night",
    });

    await expect(submitPromise).rejects.toMatchObject({
      details: { reason: "blocked-term" },
    });
    await expectNothingStored();
  });

  test("an owner who was suspended after the upload", async () => {
    await updateDocument(`users/${owner.id}`, {
      suspendedUntil: Date.now() + 3_600_000,
    });

    await expect(submitTestPhoto(owner)).rejects.toMatchObject({
      details: { reason: "suspended" },
    });
    await expectNothingStored();
  });

  test("another user's upload", async () => {
    const clientId = await putTestUpload(await createTestUser());

    await expect(
      callHandler(submitPhoto, owner, { clientId }),
    ).rejects.toMatchObject({ details: { reason: "upload-missing" } });
    await expectNothingStored();
  });
});

describe("a repeated call", () => {
  test("cannot replace a photo after its approval", async () => {
    const photo = await submitTestPhoto(owner, {
      caption: "First",
      status: "approved",
    });

    const bytes = await createJpeg({ width: 100, height: 100 });
    const repeatedPhoto = await submitTestPhoto(owner, {
      clientId: photo.id,
      caption: "Second",
      bytes,
    });

    expect(repeatedPhoto).toEqual(photo);
    expect(await listUserKeys(owner)).toHaveLength(2);
  });

  test("cannot take over another user's photo id", async () => {
    const photo = await submitTestPhoto(await createTestUser());

    await expect(
      submitTestPhoto(owner, { clientId: photo.id }),
    ).rejects.toMatchObject({ details: { reason: "not-owner" } });
    expect(await readCollection("photos")).toEqual([photo]);
  });

  test("stores one photo when five calls run at once", async () => {
    const clientId = await putTestUpload(owner);

    await Promise.all(
      Array.from({ length: 5 }, () =>
        callHandler(submitPhoto, owner, { clientId }),
      ),
    );

    const photo = await readDocument(`photos/${clientId}`);
    expect((await listUserKeys(owner)).sort()).toEqual(
      [photo.objectKey, photo.thumbnailKey].sort(),
    );
  });

  test("succeeds with the same upload after the store was down", async () => {
    const clientId = await putTestUpload(owner);
    const restoreStore = failObjectStoreRequests("PUT");
    await expect(
      callHandler(submitPhoto, owner, { clientId }),
    ).rejects.toMatchObject({ code: "unavailable" });
    expect(await readCollection("photos")).toEqual([]);
    restoreStore();

    await expect(
      callHandler(submitPhoto, owner, { clientId }),
    ).resolves.toEqual({ photoId: clientId });
  });
});
