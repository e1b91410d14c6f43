// Runs against the bucket at TEST_OBJECT_STORE_URL, or against the fake if that is not set.
import { Buffer } from "node:buffer";
import { randomUUID } from "node:crypto";
import { setTimeout as waitForTimeout } from "node:timers/promises";
import { startFakeObjectStore } from "../../dev/backend/fakeObjectStore";
import { createObjectStore } from "../../functions/clients/objectStore";

const CREDENTIALS = {
  region: process.env.TEST_OBJECT_STORE_REGION ?? "us-east-1",
  accessKeyId: process.env.TEST_OBJECT_STORE_ACCESS_KEY_ID ?? "test-access-key",
  secretAccessKey:
    process.env.TEST_OBJECT_STORE_SECRET_ACCESS_KEY ?? "test-secret-key",
};
const JPEG_HEADERS = { "Content-Type": "image/jpeg" };

jest.mock("firebase-functions/logger");

let fakeStore;
let bucketUrl;
let objectStore;
let mediaPrefix;
let uploadKey;

function putText(key, text = "12345", headers = JPEG_HEADERS) {
  return objectStore.putObject(key, Buffer.from(text), headers);
}

function signFiveByteUpload({ lifetimeSeconds = 600 } = {}) {
  return objectStore.signUploadUrl(uploadKey, {
    byteCount: 5,
    contentType: "image/jpeg",
    lifetimeSeconds,
  });
}

async function requestStatus(url, options) {
  const response = await fetch(url, options);
  await response.arrayBuffer();
  return response.status;
}

function requestUploadStatus(url, overrides) {
  return requestStatus(url, {
    method: "PUT",
    headers: JPEG_HEADERS,
    body: "12345",
    ...overrides,
  });
}

beforeAll(async () => {
  fakeStore = await startFakeObjectStore({
    host: "127.0.0.1",
    port: 0,
    ...CREDENTIALS,
  });
  bucketUrl = process.env.TEST_OBJECT_STORE_URL ?? fakeStore.url;
  objectStore = createObjectStore({ bucketUrl, ...CREDENTIALS });
});

beforeEach(() => {
  mediaPrefix = `media/${randomUUID()}/`;
  uploadKey = `uploads/${randomUUID()}/photo.jpg`;
});

afterEach(async () => {
  await objectStore.deleteObjects([
    uploadKey,
    ...(await objectStore.listKeys(mediaPrefix)),
  ]);
});

afterAll(() => fakeStore.close());

describe("the server's client", () => {
  test("reads back the bytes that it stored", async () => {
    await objectStore.putObject(
      uploadKey,
      Buffer.from([0, 255, 128]),
      JPEG_HEADERS,
    );

    expect([...(await objectStore.getObject(uploadKey))]).toEqual([
      0, 255, 128,
    ]);
  });

  test("reads a missing key as null", async () => {
    expect(await objectStore.getObject(uploadKey)).toBeNull();
  });

  test("deletes an object, and accepts a repeated deletion", async () => {
    await putText(uploadKey);

    await objectStore.deleteObject(uploadKey);
    await objectStore.deleteObject(uploadKey);

    expect(await objectStore.getObject(uploadKey)).toBeNull();
  });

  test("lists only the keys under a prefix, at any depth", async () => {
    await Promise.all(
      ["a/1.jpg", "a/b/2.jpg", "ab/3.jpg"].map((name) =>
        putText(`${mediaPrefix}${name}`),
      ),
    );

    expect(await objectStore.listKeys(`${mediaPrefix}a/`)).toEqual([
      `${mediaPrefix}a/1.jpg`,
      `${mediaPrefix}a/b/2.jpg`,
    ]);
  });

  test("lists an object with its modification time", async () => {
    await putText(`${mediaPrefix}1.jpg`);

    const [{ modifiedAt }] = await objectStore.listObjects(mediaPrefix);

    expect(Math.abs(Date.now() - modifiedAt)).toBeLessThan(60_000);
  });

  test("lists more keys than one response holds", async () => {
    for (let index = 0; index < 1005; index += 1) {
      await putText(`${mediaPrefix}${index % 7}/${index}.jpg`);
    }

    const keys = await objectStore.listKeys(mediaPrefix);

    expect([keys.length, new Set(keys).size]).toEqual([1005, 1005]);
  });

  test("reports a wrong secret as unavailable, not as a missing object", async () => {
    const misconfiguredStore = createObjectStore({
      bucketUrl,
      ...CREDENTIALS,
      secretAccessKey: "wrong",
    });

    await expect(misconfiguredStore.getObject(uploadKey)).rejects.toMatchObject(
      { code: "unavailable" },
    );
  });

  test("reports a stopped store as unavailable", async () => {
    const stoppedStore = await startFakeObjectStore({
      host: "127.0.0.1",
      port: 0,
      ...CREDENTIALS,
    });
    await stoppedStore.close();

    const deletePromise = createObjectStore({
      bucketUrl: stoppedStore.url,
      ...CREDENTIALS,
    }).deleteObject(uploadKey);

    await expect(deletePromise).rejects.toMatchObject({ code: "unavailable" });
  });
});

describe("a signed upload URL", () => {
  test("accepts a body of the signed size and type", async () => {
    expect(await requestUploadStatus(await signFiveByteUpload())).toBe(200);
    expect(String(await objectStore.getObject(uploadKey))).toBe("12345");
  });

  test.each([
    ["a longer body", { body: "123456" }],
    ["another content type", { headers: { "Content-Type": "text/html" } }],
    ["another method", { method: "DELETE" }],
  ])("refuses %s", async (_description, overrides) => {
    expect(
      await requestUploadStatus(await signFiveByteUpload(), overrides),
    ).toBe(403);
    expect(await objectStore.getObject(uploadKey)).toBeNull();
  });

  test("refuses another key", async () => {
    const uploadUrl = await signFiveByteUpload();

    expect(
      await requestUploadStatus(uploadUrl.replace("photo.jpg", "other.jpg")),
    ).toBe(403);
  });

  test("refuses an upload after it expires", async () => {
    const uploadUrl = await signFiveByteUpload({ lifetimeSeconds: 1 });
    await waitForTimeout(1100);

    expect(await requestUploadStatus(uploadUrl)).toBe(403);
  });
});

describe("an anonymous client", () => {
  test("reads a media object by its key, with the stored headers", async () => {
    await putText(`${mediaPrefix}1.jpg`, "12345", {
      ...JPEG_HEADERS,
      "Cache-Control": "public, max-age=3600",
    });

    const response = await fetch(`${bucketUrl}/${mediaPrefix}1.jpg`);

    expect(await response.text()).toBe("12345");
    expect(response.headers.get("Content-Type")).toBe("image/jpeg");
    expect(response.headers.get("Cache-Control")).toBe("public, max-age=3600");
  });

  test.each([
    ["bytes=1-2", "23"],
    ["bytes=3-", "45"],
    ["bytes=-1", "5"],
  ])("reads the range %s of a media object", async (range, expectedText) => {
    await putText(`${mediaPrefix}1.jpg`);

    const response = await fetch(`${bucketUrl}/${mediaPrefix}1.jpg`, {
      headers: { Range: range },
    });

    expect([response.status, await response.text()]).toEqual([
      206,
      expectedText,
    ]);
  });

  test("cannot list media", async () => {
    expect(await requestStatus(`${bucketUrl}?list-type=2&prefix=media/`)).toBe(
      403,
    );
  });

  test("cannot read an upload", async () => {
    await putText(uploadKey);

    expect(await requestStatus(`${bucketUrl}/${uploadKey}`)).toBe(403);
  });

  test.each(["PUT", "DELETE"])("cannot %s a media object", async (method) => {
    await putText(`${mediaPrefix}1.jpg`);

    expect(
      await requestStatus(`${bucketUrl}/${mediaPrefix}1.jpg`, { method }),
    ).toBe(403);
  });
});
