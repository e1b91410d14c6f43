import { getUserProfiles } from "../../functions/moderation/getUserProfiles";
import { reportPhoto } from "../../functions/moderation/reportPhoto";
import { reportUser } from "../../functions/moderation/reportUser";
import { resetUserProfile } from "../../functions/moderation/resetUserProfile";
import { resolveReports } from "../../functions/moderation/resolveReports";
import { callHandler } from "../support/callHandler";
import { readCollection, readDocument } from "../support/database";
import { createReportableMessage } from "../support/moderationData";
import { createTestUser } from "../support/testData";
import {
  createTestPhoto,
  downloadMedia,
  failObjectStoreRequests,
  listUserKeys,
  saveTestAvatar,
  submitTestPhoto,
} from "../support/testPhotos";

let owner;
let reporter;
let editor;

beforeEach(async () => {
  [owner, reporter, editor] = await Promise.all([
    createTestUser({ displayName: "Rude Name", pushToken: "token" }),
    createTestUser(),
    createTestUser({ role: "editor" }),
  ]);
});

async function resolveFirstReport(status) {
  const [{ targetKey }] = await readCollection("reports");
  await callHandler(resolveReports, editor, { targetKey, status });
}

describe("photo reports", () => {
  async function createReportedPhoto() {
    const photo = await submitTestPhoto(owner, { status: "approved" });
    await callHandler(reportPhoto, reporter, {
      photoId: photo.id,
      reason: "shows-me",
    });
    return photo;
  }

  test("stores one report for each reporter, against the owner", async () => {
    const photo = await createReportedPhoto();

    await callHandler(reportPhoto, reporter, {
      photoId: photo.id,
      reason: "spam",
    });

    expect(await readCollection("reports")).toMatchObject([
      {
        targetType: "photo",
        photoId: photo.id,
        senderId: owner.id,
        reason: "shows-me",
        status: "open",
      },
    ]);
  });

  test.each(["pending", "rejected"])(
    "refuses a report of a %s photo",
    async (status) => {
      const photo = await createTestPhoto({ status });

      await expect(
        callHandler(reportPhoto, reporter, {
          photoId: photo.id,
          reason: "spam",
        }),
      ).rejects.toMatchObject({
        details: { reason: "content-unavailable" },
      });
    },
  );

  test("unpublishes the photo and revokes its address when actioned", async () => {
    const photo = await createReportedPhoto();

    await resolveFirstReport("actioned");

    expect((await readDocument(`photos/${photo.id}`)).status).toBe("rejected");
    expect((await downloadMedia(photo.objectKey)).status).toBe(404);
    expect(await readCollection("reports")).toMatchObject([
      { status: "actioned", resolvedBy: editor.id },
    ]);
  });

  test("keeps the photo published when dismissed", async () => {
    const photo = await createReportedPhoto();

    await resolveFirstReport("dismissed");

    expect((await readDocument(`photos/${photo.id}`)).status).toBe("approved");
  });

  test("keeps the report open when the object store fails", async () => {
    await createReportedPhoto();
    failObjectStoreRequests("DELETE");

    await expect(resolveFirstReport("actioned")).rejects.toMatchObject({
      code: "unavailable",
    });

    expect(await readCollection("reports")).toMatchObject([{ status: "open" }]);
  });
});

describe("user reports", () => {
  function reportOwner(reason) {
    return callHandler(reportUser, reporter, { userId: owner.id, reason });
  }

  test("keeps one open report for each reporter", async () => {
    await reportOwner("harassment");

    await reportOwner("spam");

    expect(await readCollection("reports")).toMatchObject([
      { targetType: "user", senderId: owner.id, reason: "harassment" },
    ]);
  });

  test("reopens a resolved report", async () => {
    await reportOwner("offensive-profile");
    await resolveFirstReport("actioned");

    await reportOwner("harassment");

    expect(await readCollection("reports")).toMatchObject([
      { status: "open", reason: "harassment" },
    ]);
  });

  test("refuses a report of a deleted account", async () => {
    await expect(
      callHandler(reportUser, reporter, { userId: "deleted", reason: "spam" }),
    ).rejects.toMatchObject({
      details: { reason: "user-not-found" },
    });
  });
});

describe("resetUserProfile", () => {
  test("resets the name on the profile and on room messages", async () => {
    const message = await createReportableMessage(owner);

    await callHandler(resetUserProfile, editor, {
      userId: owner.id,
      fieldName: "displayName",
    });

    expect((await readDocument(`users/${owner.id}`)).displayName).toBe(
      "Holidaymaker",
    );
    expect((await readDocument(message.path)).senderDisplayName).toBe(
      "Holidaymaker",
    );
  });

  test("removes the avatar and its stored object", async () => {
    await saveTestAvatar(owner);

    await callHandler(resetUserProfile, editor, {
      userId: owner.id,
      fieldName: "avatar",
    });

    expect(await readDocument(`users/${owner.id}`)).toMatchObject({
      avatarUrl: null,
      displayName: "Rude Name",
    });
    expect(await listUserKeys(owner)).toEqual([]);
  });
});

test("getUserProfiles returns no private field", async () => {
  const result = await callHandler(getUserProfiles, editor, {
    userIds: [owner.id],
  });

  expect(result.profiles).toEqual([
    {
      userId: owner.id,
      displayName: "Rude Name",
      avatarUrl: null,
      role: "holidaymaker",
      suspendedUntil: null,
    },
  ]);
});

test("getUserProfiles returns each existing account once", async () => {
  const result = await callHandler(getUserProfiles, editor, {
    userIds: [owner.id, "deleted", owner.id],
  });

  expect(result.profiles).toMatchObject([{ userId: owner.id }]);
});
