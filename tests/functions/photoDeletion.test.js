import { putMediaObject } from "../../functions/photos/mediaObjects";
import { buildPhotoPrefix } from "../../functions/domain/mediaKeys";
import { deletePhoto } from "../../functions/photos/deletePhoto";
import { deleteUserMedia } from "../../functions/photos/deleteUserMedia";
import { callHandler } from "../support/callHandler";
import { readCollection } from "../support/database";
import { createTestUser } from "../support/testData";
import { createJpeg } from "../support/testImages";
import {
  failObjectStoreRequests,
  listUserKeys,
  putTestUpload,
  saveTestAvatar,
  submitTestPhoto,
} from "../support/testPhotos";

let owner;
let otherUser;

beforeEach(async () => {
  [owner, otherUser] = await Promise.all([createTestUser(), createTestUser()]);
});

describe("deletePhoto", () => {
  test.each(["pending", "approved", "rejected"])(
    "deletes the record and objects of an own %s photo",
    async (status) => {
      const photo = await submitTestPhoto(owner, { status });

      await callHandler(deletePhoto, owner, { photoId: photo.id });

      expect(await readCollection("photos")).toEqual([]);
      expect(await listUserKeys(owner)).toEqual([]);
    },
  );

  test("succeeds for a photo that is already deleted", async () => {
    await expect(
      callHandler(deletePhoto, owner, { photoId: "deleted" }),
    ).resolves.toBeFalsy();
  });

  test("refuses another user's approved photo", async () => {
    const photo = await submitTestPhoto(owner, { status: "approved" });

    await expect(
      callHandler(deletePhoto, otherUser, { photoId: photo.id }),
    ).rejects.toMatchObject({ details: { reason: "not-owner" } });
    expect(await listUserKeys(owner)).toHaveLength(2);
  });

  test("neither deletes nor reveals another user's pending photo", async () => {
    const photo = await submitTestPhoto(owner);

    await expect(
      callHandler(deletePhoto, otherUser, { photoId: photo.id }),
    ).resolves.toBeFalsy();
    expect(await readCollection("photos")).toEqual([photo]);
    expect(await listUserKeys(owner)).toHaveLength(2);
  });

  test("keeps the record while the store is down", async () => {
    const photo = await submitTestPhoto(owner);
    failObjectStoreRequests("DELETE");

    await expect(
      callHandler(deletePhoto, owner, { photoId: photo.id }),
    ).rejects.toMatchObject({ code: "unavailable" });
    expect(await readCollection("photos")).toEqual([photo]);
  });
});

describe("deleteUserMedia", () => {
  test("deletes photos, the avatar, uploads and an object that was never recorded", async () => {
    await submitTestPhoto(owner, { status: "approved" });
    await submitTestPhoto(owner, { status: "rejected" });
    await saveTestAvatar(owner);
    await putTestUpload(owner);
    await putMediaObject(buildPhotoPrefix(owner.id, "interrupted"), {
      bytes: await createJpeg(),
      format: "jpeg",
    });

    expect(await deleteUserMedia(owner.id)).toBe(5);
    expect(await readCollection("photos")).toEqual([]);
    expect(await listUserKeys(owner)).toEqual([]);
  });

  test("leaves another user's media", async () => {
    await submitTestPhoto(otherUser);

    expect(await deleteUserMedia(owner.id)).toBe(0);
    expect(await listUserKeys(otherUser)).toHaveLength(2);
  });

  test("finishes on a second call after the store was down", async () => {
    await submitTestPhoto(owner);
    const restoreStore = failObjectStoreRequests("DELETE");
    await expect(deleteUserMedia(owner.id)).rejects.toMatchObject({
      code: "unavailable",
    });
    restoreStore();

    expect(await deleteUserMedia(owner.id)).toBe(1);
    expect(await listUserKeys(owner)).toEqual([]);
  });
});
