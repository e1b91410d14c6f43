import { Buffer } from "node:buffer";
import { File } from "expo-file-system";
import { createFakeMediaStore } from "../../dev/fakes/fakeMediaStore";
import { getObjectStore } from "../../functions/clients/objectStore";
import { buildUploadKey } from "../../functions/domain/mediaKeys";
import { createDocumentFileStore } from "../../lib/adapters/documentFileStore";
import { createObjectMediaStore } from "../../lib/adapters/objectMediaStore";
import {
  getQueuedFileName,
  releaseQueuedUpload,
  sendQueuedUpload,
} from "../../lib/offline/queuedUploads";
import {
  listDocumentUris,
  sendUploadRequest,
  writeCacheFile,
} from "../support/mocks/expo-file-system";
import { createTestClient } from "../support/testClient";
import { createTestUser } from "../support/testData";

const fileStore = createDocumentFileStore();

let firebase;
let user;
let key;

function createAdapter(overrides) {
  return createObjectMediaStore({
    firebase,
    fileStore,
    mediaBaseUrl: "https://media.glendi.test/",
    ...overrides,
  });
}

async function readObjectText(url) {
  const bytes = await getObjectStore().getObject(
    url.replace("https://media.glendi.test/", ""),
  );
  return bytes && String(bytes);
}

async function readFileText(url) {
  const file = new File(url);
  return file.exists ? String(Buffer.from(await file.bytes())) : null;
}

/** Makes the next transfer send nothing until it is aborted. */
function stallNextTransfer() {
  sendUploadRequest.mockImplementationOnce(
    (_url, _options, signal) =>
      new Promise((resolve) => signal.addEventListener("abort", resolve)),
  );
}

beforeEach(async () => {
  user = await createTestUser();
  ({ firebase } = await createTestClient(user));
  key = buildUploadKey(user.id, "photo");
});

describe.each([
  ["the object store adapter", createAdapter, readObjectText],
  ["the file-system fake", createFakeMediaStore, readFileText],
])("MediaStore contract: %s", (_name, createMediaStore, readText) => {
  let mediaStore;

  beforeEach(() => {
    mediaStore = createMediaStore();
  });

  test("upload stores the file where urlFor points, and keeps the source", async () => {
    const localUri = writeCacheFile("first");

    await mediaStore.upload(localUri, key);

    expect(await readText(mediaStore.urlFor(key))).toBe("first");
    expect(await readFileText(localUri)).toBe("first");
  });

  test("a repeated upload replaces the object", async () => {
    await mediaStore.upload(writeCacheFile("first"), key);
    await mediaStore.upload(writeCacheFile("second"), key);

    expect(await readText(mediaStore.urlFor(key))).toBe("second");
  });

  test("upload reports progress that ends at 1", async () => {
    const onProgress = jest.fn();

    await mediaStore.upload(writeCacheFile("first"), key, { onProgress });

    expect(onProgress).toHaveBeenLastCalledWith(1);
  });

  test("upload refuses a file over 10 MB and stores nothing", async () => {
    const uploadPromise = mediaStore.upload(
      writeCacheFile(Buffer.alloc(10 * 1024 * 1024 + 1)),
      key,
    );

    await expect(uploadPromise).rejects.toMatchObject({
      details: { reason: "photo-too-large" },
    });
    expect(await readText(mediaStore.urlFor(key))).toBeNull();
  });

  test("remove deletes the object, and can be repeated", async () => {
    await mediaStore.upload(writeCacheFile("first"), key);

    await mediaStore.remove(key);
    await mediaStore.remove(key);

    expect(await readText(mediaStore.urlFor(key))).toBeNull();
  });
});

describe("the object store adapter asks for a retry", () => {
  test.each([403, 503])("after HTTP status %d", async (status) => {
    sendUploadRequest.mockResolvedValueOnce({ status, text: async () => "" });

    await expect(
      createAdapter().upload(writeCacheFile("first"), key),
    ).rejects.toMatchObject({ code: "unavailable" });
  });

  test("after a transfer stops making progress", async () => {
    stallNextTransfer();

    const uploadPromise = createAdapter({ idleTimeoutMs: 50 }).upload(
      writeCacheFile("first"),
      key,
    );

    await expect(uploadPromise).rejects.toMatchObject({ code: "unavailable" });
  });
});

describe("a queued upload", () => {
  const item = { id: "photo", type: "submitPhoto", payload: { caption: "" } };
  const services = { fileStore, mediaStore: createFakeMediaStore() };

  test("is refused when its file no longer exists", async () => {
    await expect(
      sendQueuedUpload(services, item, { userId: user.id }),
    ).rejects.toMatchObject({ details: { reason: "photo-file-missing" } });
  });

  test("leaves no object and no file when it is discarded during its transfer", async () => {
    await fileStore.saveFile(
      writeCacheFile("first"),
      getQueuedFileName(item.id),
    );
    const abortController = new AbortController();

    await sendQueuedUpload(services, item, {
      userId: user.id,
      signal: abortController.signal,
      onProgress: () => abortController.abort(),
    });
    await releaseQueuedUpload(services, item);

    expect(listDocumentUris()).toEqual([]);
  });
});
