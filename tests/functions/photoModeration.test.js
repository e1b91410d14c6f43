import { deletePhoto } from "../../functions/photos/deletePhoto";
import { deleteStaleObjects } from "../../functions/photos/deleteStaleObjects";
import { reviewPhotos } from "../../functions/photos/reviewPhotos";
import { unpublishPhoto } from "../../functions/photos/unpublishPhoto";
import { callHandler } from "../support/callHandler";
import { readCollection, readDocument } from "../support/database";
import { createTestUser } from "../support/testData";
import {
  createTestPhoto,
  downloadMedia,
  failObjectStoreRequests,
  listUserKeys,
  submitTestPhoto,
} from "../support/testPhotos";

let editor;
let owner;

function callReviewPhotos(photos, status) {
  return callHandler(reviewPhotos, editor, {
    photos: photos.map(({ id, objectKey }) => ({ photoId: id, objectKey })),
    status,
  });
}

function callUnpublishPhoto(photo) {
  return callHandler(unpublishPhoto, editor, { photoId: photo.id });
}

function readPhoto(photo) {
  return readDocument(`photos/${photo.id}`);
}

async function expectOnlyRecordedObjects(photo) {
  const { objectKey, thumbnailKey } = await readPhoto(photo);
  expect((await listUserKeys(owner)).sort()).toEqual(
    [objectKey, thumbnailKey].sort(),
  );
}

beforeEach(async () => {
  [editor, owner] = await Promise.all([
    createTestUser({ role: "editor" }),
    createTestUser(),
  ]);
});

describe("reviewPhotos", () => {
  test.each(["approved", "rejected"])(
    "marks only the given photos as %s",
    async (status) => {
      const photos = await Promise.all(
        [1, 2, 3].map(() => createTestPhoto({ status: "pending" })),
      );

      expect(await callReviewPhotos(photos.slice(0, 2), status)).toEqual({
        reviewedCount: 2,
      });
      expect(await Promise.all(photos.map(readPhoto))).toMatchObject([
        { status },
        { status },
        { status: "pending" },
      ]);
    },
  );

  test("gives the same reply when it is repeated", async () => {
    const photo = await createTestPhoto({ status: "pending" });
    await callReviewPhotos([photo], "approved");

    expect(await callReviewPhotos([photo, photo], "approved")).toEqual({
      reviewedCount: 1,
    });
  });

  test("does not publish a photo that another editor rejected", async () => {
    const photo = await createTestPhoto({ status: "rejected" });

    expect(await callReviewPhotos([photo], "approved")).toEqual({
      reviewedCount: 0,
    });
    expect(await readPhoto(photo)).toMatchObject({ status: "rejected" });
  });

  test("skips a deleted photo and reviews the others", async () => {
    const photo = await createTestPhoto({ status: "pending" });

    await callReviewPhotos(
      [{ id: "deleted", objectKey: "media/deleted.jpg" }, photo],
      "approved",
    );

    expect(await readCollection("photos")).toMatchObject([
      { id: photo.id, status: "approved" },
    ]);
  });

  test("does not approve an image that replaced the reviewed one under the same id", async () => {
    const reviewedPhoto = await submitTestPhoto(owner);
    await callHandler(deletePhoto, owner, { photoId: reviewedPhoto.id });
    await submitTestPhoto(owner, { clientId: reviewedPhoto.id });

    await callReviewPhotos([reviewedPhoto], "approved");

    expect(await readPhoto(reviewedPhoto)).toMatchObject({ status: "pending" });
  });

  test.each([
    ["no photos", 0, "approved"],
    ["51 photos", 51, "approved"],
    ["the status pending", 1, "pending"],
  ])("refuses %s", async (_description, photoCount, status) => {
    const photos = Array(photoCount).fill({
      id: "photo",
      objectKey: "media/photo.jpg",
    });

    await expect(callReviewPhotos(photos, status)).rejects.toMatchObject({
      code: "invalid-argument",
    });
  });
});

describe("unpublishPhoto", () => {
  let photo;

  beforeEach(async () => {
    photo = await submitTestPhoto(owner, { status: "approved" });
  });

  test.each(["objectKey", "thumbnailKey"])(
    "rejects the photo and moves its %s",
    async (keyField) => {
      const { bytes } = await downloadMedia(photo[keyField]);

      await callUnpublishPhoto(photo);

      const rejectedPhoto = await readPhoto(photo);
      expect(rejectedPhoto).toMatchObject({
        status: "rejected",
        revokedKeys: null,
      });
      expect(await downloadMedia(photo[keyField])).toMatchObject({
        status: 404,
      });
      expect(await downloadMedia(rejectedPhoto[keyField])).toEqual({
        status: 200,
        bytes,
      });
    },
  );

  test("leaves one copy when three editors call it at once", async () => {
    await Promise.all([photo, photo, photo].map(callUnpublishPhoto));

    await expectOnlyRecordedObjects(photo);
  });

  test("leaves nothing when the owner deletes the photo at the same time", async () => {
    await Promise.all([
      callUnpublishPhoto(photo),
      callHandler(deletePhoto, owner, { photoId: photo.id }),
    ]);

    expect(await readPhoto(photo)).toBeNull();
    expect(await listUserKeys(owner)).toEqual([]);
  });

  test.each([
    ["a repeated call", () => callUnpublishPhoto(photo)],
    ["the hourly clean-up", () => deleteStaleObjects.run({})],
  ])(
    "is finished by %s after the store failed to delete the public objects",
    async (_description, finishDeletion) => {
      const restoreStore = failObjectStoreRequests("DELETE");
      await expect(callUnpublishPhoto(photo)).rejects.toMatchObject({
        code: "unavailable",
      });
      expect(await readPhoto(photo)).toMatchObject({ status: "rejected" });
      restoreStore();

      await finishDeletion();

      await expectOnlyRecordedObjects(photo);
    },
  );
});
