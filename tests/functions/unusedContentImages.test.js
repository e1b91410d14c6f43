import { getObjectStore } from "../../functions/clients/objectStore";
import { deleteContent } from "../../functions/content/deleteContent";
import { deleteUnusedContentImages } from "../../functions/content/deleteUnusedContentImages";
import { DAY_MS } from "../../functions/domain/durations";
import { saveContentImage } from "../../functions/photos/saveContentImage";
import { callHandler } from "../support/callHandler";
import { startInProcessObjectStore } from "../support/inProcessObjectStore";
import { advanceClock } from "../support/testClock";
import {
  createTestEvent,
  createTestUser,
  createTestVenue,
} from "../support/testData";
import { putTestUpload, saveTestAvatar } from "../support/testPhotos";
import { overrideSetting } from "../support/testSettings";

let editor;
let imageUrl;

beforeEach(async () => {
  await startInProcessObjectStore();
  editor = await createTestUser({ role: "editor" });
  const clientId = await putTestUpload(editor);
  ({ imageUrl } = await callHandler(saveContentImage, editor, { clientId }));
});

function deleteEvent({ id }) {
  return callHandler(deleteContent, editor, { collectionName: "events", id });
}

async function listKeysAfterCleanup({ elapsedDays }) {
  advanceClock(elapsedDays * DAY_MS);
  await deleteUnusedContentImages.run({});
  return getObjectStore().listKeys("");
}

test("deletes the image of a deleted event", async () => {
  await deleteEvent(await createTestEvent({ imageUrl }));

  expect(await listKeysAfterCleanup({ elapsedDays: 8 })).toEqual([]);
});

test("keeps the image of a deleted event while a venue shares it", async () => {
  await createTestVenue({ imageUrls: [imageUrl] });
  await deleteEvent(await createTestEvent({ imageUrl }));

  expect(await listKeysAfterCleanup({ elapsedDays: 8 })).toHaveLength(1);
});

test("keeps a recent image whose form is not saved yet", async () => {
  expect(await listKeysAfterCleanup({ elapsedDays: 6 })).toHaveLength(1);
});

test("keeps an image that was saved under an earlier MEDIA_BASE_URL", async () => {
  await createTestEvent({ imageUrl });
  overrideSetting("MEDIA_BASE_URL", "https://cdn.example.com");

  expect(await listKeysAfterCleanup({ elapsedDays: 8 })).toHaveLength(1);
});

test("keeps users' media", async () => {
  await saveTestAvatar(editor);

  expect(await listKeysAfterCleanup({ elapsedDays: 8 })).toEqual([
    expect.stringContaining("/avatars/"),
  ]);
});
