import { Buffer } from "node:buffer";
import sharp from "sharp";
import { deleteAvatar } from "../../functions/photos/deleteAvatar";
import { deleteUserMedia } from "../../functions/photos/deleteUserMedia";
import { saveAvatar } from "../../functions/photos/saveAvatar";
import { saveContentImage } from "../../functions/photos/saveContentImage";
import { callHandler } from "../support/callHandler";
import { readDocument, updateDocument } from "../support/database";
import { createTestUser } from "../support/testData";
import { createJpeg, createPng } from "../support/testImages";
import {
  listUserKeys,
  putTestUpload,
  saveTestAvatar,
} from "../support/testPhotos";

let user;

async function downloadImageMetadata(url) {
  const response = await fetch(url);
  const { width, height, exif } = await sharp(
    Buffer.from(await response.arrayBuffer()),
  ).metadata();
  return { width, height, exif };
}

function readProfile() {
  return readDocument(`users/${user.id}`);
}

beforeEach(async () => {
  user = await createTestUser({ role: "editor" });
});

describe.each(Object.entries({ saveAvatar, saveContentImage }))(
  "%s",
  (_name, handler) => {
    test("returns the same URL when it is repeated", async () => {
      const clientId = await putTestUpload(user);
      const firstResult = await callHandler(handler, user, { clientId });

      expect(await callHandler(handler, user, { clientId })).toEqual(
        firstResult,
      );
    });

    test("refuses a PNG and deletes its upload", async () => {
      const clientId = await putTestUpload(user, { bytes: await createPng() });

      await expect(
        callHandler(handler, user, { clientId }),
      ).rejects.toMatchObject({
        details: { reason: "unsupported-photo-format" },
      });
      expect(await listUserKeys(user)).toEqual([]);
    });
  },
);

describe("an avatar", () => {
  test("is stored as a square without metadata", async () => {
    await saveTestAvatar(user, {
      bytes: await createJpeg({ hasGpsTags: true }),
    });

    const { avatarUrl } = await readProfile();
    expect(await downloadImageMetadata(avatarUrl)).toEqual({
      width: 320,
      height: 320,
    });
  });

  test("replaces the previous object, also when three are saved at once", async () => {
    await saveTestAvatar(user);

    await Promise.all([
      saveTestAvatar(user),
      saveTestAvatar(user),
      saveTestAvatar(user),
    ]);

    const { avatarKey } = await readProfile();
    expect(await listUserKeys(user)).toEqual([avatarKey]);
  });

  test("cannot be changed by a suspended user", async () => {
    await updateDocument(`users/${user.id}`, {
      suspendedUntil: Date.now() + 3_600_000,
    });

    await expect(saveTestAvatar(user)).rejects.toMatchObject({
      details: { reason: "suspended" },
    });
  });

  test("is deleted with its object", async () => {
    await saveTestAvatar(user);

    await callHandler(deleteAvatar, user, {});

    expect(await readProfile()).toMatchObject({
      avatarUrl: null,
      avatarKey: null,
    });
    expect(await listUserKeys(user)).toEqual([]);
  });
});

test("a guide image is at most 1400 pixels wide, and outlives the editor's own media", async () => {
  const clientId = await putTestUpload(user, {
    bytes: await createJpeg({ width: 2048, height: 1536, hasGpsTags: true }),
  });
  const { imageUrl } = await callHandler(saveContentImage, user, { clientId });

  await deleteUserMedia(user.id);

  expect(await downloadImageMetadata(imageUrl)).toEqual({
    width: 1400,
    height: 1050,
  });
});
