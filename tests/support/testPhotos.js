import { Buffer } from "node:buffer";
import { randomUUID } from "node:crypto";
import { getObjectStore } from "../../functions/clients/objectStore";
import {
  buildUploadKey,
  buildUploadPrefix,
  buildUserMediaPrefix,
} from "../../functions/domain/mediaKeys";
import { getMediaUrl } from "../../functions/photos/mediaObjects";
import { saveAvatar } from "../../functions/photos/saveAvatar";
import { submitPhoto } from "../../functions/photos/submitPhoto";
import { callHandler } from "./callHandler";
import { readDocument, updateDocument, writeDocument } from "./database";
import { createJpeg } from "./testImages";

/** Stores `bytes` as an upload of `user`, without the checks of createUploadUrl. Returns its clientId. */
export async function putTestUpload(
  user,
  { bytes, clientId = randomUUID() } = {},
) {
  const body = bytes ?? (await createJpeg());
  await getObjectStore().putObject(buildUploadKey(user.id, clientId), body, {
    "Content-Type": "image/jpeg",
  });
  return clientId;
}

/** Runs the real pipeline, then sets `status`. Returns the photo's document. */
export async function submitTestPhoto(
  user,
  { caption = "", status = "pending", ...upload } = {},
) {
  const clientId = await putTestUpload(user, upload);
  await callHandler(submitPhoto, user, { clientId, caption });
  if (status !== "pending")
    await updateDocument(`photos/${clientId}`, { status });
  return readDocument(`photos/${clientId}`);
}

/** Writes only the document of an approved photo, for tests that never load its objects. */
export async function createTestPhoto({ id = randomUUID(), ...fields } = {}) {
  const photo = {
    clientId: id,
    ownerId: randomUUID(),
    objectKey: `media/test/${id}.jpg`,
    thumbnailKey: `media/test/${id}.webp`,
    width: 2048,
    height: 1536,
    caption: "",
    status: "approved",
    createdAt: Date.now(),
    ...fields,
  };
  await writeDocument(`photos/${id}`, photo);
  return { id, ...photo };
}

/** Creates photos captioned "1", "2" and so on, from the newest to the oldest. */
export function createNumberedPhotos(photoCount, fields) {
  const nowMs = Date.now();
  return Promise.all(
    Array.from({ length: photoCount }, (_, index) =>
      createTestPhoto({
        caption: String(index + 1),
        createdAt: nowMs - (index + 1) * 1000,
        ...fields,
      }),
    ),
  );
}

/** Returns `{ avatarUrl }`. */
export async function saveTestAvatar(user, upload) {
  return callHandler(saveAvatar, user, {
    clientId: await putTestUpload(user, upload),
  });
}

export async function listUserKeys(user) {
  const prefixes = [buildUserMediaPrefix(user.id), buildUploadPrefix(user.id)];
  const keyLists = await Promise.all(
    prefixes.map((prefix) => getObjectStore().listKeys(prefix)),
  );
  return keyLists.flat();
}

/** Downloads `key` as an anonymous client does. Returns `{ status, bytes }`. */
export async function downloadMedia(key) {
  const response = await fetch(getMediaUrl(key));
  return {
    status: response.status,
    bytes: Buffer.from(await response.arrayBuffer()),
  };
}

/** Fails this process's object store requests that use `method`. Returns a function that ends the fault. */
export function failObjectStoreRequests(method) {
  const realFetch = globalThis.fetch;
  const fetchSpy = jest
    .spyOn(globalThis, "fetch")
    .mockImplementation((request, options) =>
      request.method === method
        ? Promise.reject(new TypeError("fetch failed"))
        : realFetch(request, options),
    );
  return () => fetchSpy.mockRestore();
}
