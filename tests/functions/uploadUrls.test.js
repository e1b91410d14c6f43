import { randomUUID } from "node:crypto";
import { HOUR_MS } from "../../functions/domain/durations";
import { buildUploadKey } from "../../functions/domain/mediaKeys";
import { createUploadUrl } from "../../functions/photos/createUploadUrl";
import { deleteStaleObjects } from "../../functions/photos/deleteStaleObjects";
import { deleteUpload } from "../../functions/photos/deleteUpload";
import { callHandler } from "../support/callHandler";
import { startInProcessObjectStore } from "../support/inProcessObjectStore";
import { advanceClock } from "../support/testClock";
import { createTestUser } from "../support/testData";
import { listUserKeys, putTestUpload } from "../support/testPhotos";

function requestUploadUrl(user, overrides) {
  return callHandler(createUploadUrl, user, {
    key: buildUploadKey(user.id, randomUUID()),
    byteCount: 5,
    ...overrides,
  });
}

describe("createUploadUrl", () => {
  test("signs the URL for the stated size only", async () => {
    const { uploadUrl } = await requestUploadUrl(await createTestUser());
    const options = {
      method: "PUT",
      headers: { "Content-Type": "image/jpeg" },
    };

    expect(
      (await fetch(uploadUrl, { ...options, body: "123456" })).status,
    ).toBe(403);
    expect((await fetch(uploadUrl, { ...options, body: "12345" })).status).toBe(
      200,
    );
  });

  test.each([
    [10 * 1024 * 1024 + 1, "photo-too-large"],
    [0, "invalid-argument"],
    [1.5, "invalid-argument"],
    ["5", "invalid-argument"],
  ])("refuses byteCount %p with %s", async (byteCount, reason) => {
    await expect(
      requestUploadUrl(await createTestUser(), { byteCount }),
    ).rejects.toMatchObject({ details: { reason } });
  });

  test("refuses a suspended user", async () => {
    const user = await createTestUser({ suspendedUntil: Date.now() + HOUR_MS });

    await expect(requestUploadUrl(user)).rejects.toMatchObject({
      details: { reason: "suspended" },
    });
  });

  test("refuses the 61st URL within an hour, and says when to retry", async () => {
    const user = await createTestUser();
    for (let urlCount = 0; urlCount < 60; urlCount += 1)
      await requestUploadUrl(user);

    await expect(requestUploadUrl(user)).rejects.toMatchObject({
      details: { reason: "rate-limited", retryAfterMs: expect.any(Number) },
    });
  });
});

describe.each(Object.entries({ createUploadUrl, deleteUpload }))(
  "%s",
  (_name, handler) => {
    test.each([
      "uploads/other-user/photo.jpg",
      "uploads/<userId>/../other-user/photo.jpg",
      "uploads/<userId>/%2e%2e.jpg",
      "uploads/<userId>/photo.jpg?acl",
      "uploads/<userId>/photo.html",
      "uploads/<userId>/",
      "media/users/<userId>/photos/1/2.jpg",
      "",
    ])("refuses the key %p", async (keyPattern) => {
      const user = await createTestUser();

      const callPromise = callHandler(handler, user, {
        key: keyPattern.replace("<userId>", user.id),
        byteCount: 5,
      });

      await expect(callPromise).rejects.toMatchObject({
        code: "permission-denied",
        details: { reason: "not-owner" },
      });
    });
  },
);

describe("deleteStaleObjects", () => {
  beforeEach(startInProcessObjectStore);

  test.each([
    [23, 1],
    [25, 0],
  ])(
    "after %d hours leaves %d of an upload that was never submitted",
    async (hourCount, expectedKeyCount) => {
      const user = await createTestUser();
      await putTestUpload(user);
      advanceClock(hourCount * HOUR_MS);

      await deleteStaleObjects.run({});

      expect(await listUserKeys(user)).toHaveLength(expectedKeyCount);
    },
  );
});
