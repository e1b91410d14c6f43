import { deletePhoto } from "../../functions/photos/deletePhoto";
import { callHandler } from "../support/callHandler";
import { readCollection } from "../support/database";
import { advanceClock } from "../support/testClock";
import { createTestUser } from "../support/testData";
import { createJpeg } from "../support/testImages";
import { listUserKeys, submitTestPhoto } from "../support/testPhotos";

let owner;

async function submitPhotos(photoCount) {
  const bytes = await createJpeg({ width: 16, height: 16 });
  const photos = [];
  while (photos.length < photoCount)
    photos.push(await submitTestPhoto(owner, { bytes }));
  return photos;
}

function setCurrentTime(isoTime) {
  advanceClock(Date.parse(isoTime) - Date.now());
}

beforeEach(async () => {
  owner = await createTestUser();
});

describe("the daily limit", () => {
  const LIMIT_ERROR = {
    code: "permission-denied",
    details: { reason: "daily-photo-limit" },
  };

  beforeEach(() => setCurrentTime("2027-07-09T20:50:00Z"));

  test("refuses the 21st photo and stores nothing for it", async () => {
    await submitPhotos(20);

    await expect(submitTestPhoto(owner)).rejects.toMatchObject(LIMIT_ERROR);
    expect(await listUserKeys(owner)).toHaveLength(40);
  });

  test("holds when 25 photos arrive at once", async () => {
    const bytes = await createJpeg({ width: 16, height: 16 });

    await Promise.allSettled(
      Array.from({ length: 25 }, () => submitTestPhoto(owner, { bytes })),
    );

    expect(await readCollection("photos")).toHaveLength(20);
    expect(await listUserKeys(owner)).toHaveLength(40);
  });

  test("counts a retry once", async () => {
    const [photo] = await submitPhotos(19);
    await submitTestPhoto(owner, { clientId: photo.id });

    expect(await submitTestPhoto(owner)).toMatchObject({ status: "pending" });
  });

  test("is not restored by a deletion", async () => {
    const [photo] = await submitPhotos(20);
    await callHandler(deletePhoto, owner, { photoId: photo.id });

    await expect(
      submitTestPhoto(owner, { clientId: photo.id }),
    ).rejects.toMatchObject(LIMIT_ERROR);
  });

  test("starts again at midnight in the resort", async () => {
    await submitPhotos(20);
    setCurrentTime("2027-07-09T21:00:00Z");

    expect(await submitTestPhoto(owner)).toMatchObject({ status: "pending" });
  });
});
