import { screen } from "@testing-library/react-native";
import { BLOCKED_TERMS_PATH } from "../../functions/domain/blockedTerms";
import { DAY_MS } from "../../functions/domain/durations";
import { getResortDate } from "../../functions/domain/resortTime";
import { createConnectionError } from "../../lib/api/errors";
import { deletePhoto } from "../../lib/api/photos";
import * as uploadApi from "../../lib/api/uploads";
import { submitMessage } from "../support/chatScreen";
import { readCollection, writeDocument } from "../support/database";
import {
  clearCacheDirectory,
  listDocumentUris,
  sendUploadRequest,
} from "../support/mocks/expo-file-system";
import {
  submitUploadSheet,
  uploadLibraryPhoto,
  waitForPhotoLabels,
  waitForStoredPhoto,
} from "../support/photoScreens";
import { renderApp } from "../support/renderApp";
import { createTestUser } from "../support/testData";
import { listUserKeys } from "../support/testPhotos";
import { pressButton, pressDialogButton } from "../support/userActions";
import { waitUntil } from "../support/waitUntil";

let user;

function renderGallery(options) {
  return renderApp({ user, location: "/gallery", ...options });
}

function createPause() {
  let resume;
  const resumePromise = new Promise((resolve) => {
    resume = resolve;
  });
  return { resumePromise, resume };
}

/** Holds the next transfer at 50%. Returns the function that lets it finish. */
function pauseNextTransfer() {
  const { resumePromise, resume } = createPause();
  sendUploadRequest.mockImplementationOnce((url, options) =>
    resumePromise.then(() => fetch(url, options)),
  );
  return resume;
}

/** Holds the next submitPhoto call. Returns the function that sends it, which resolves with the response. */
function pauseNextSubmission() {
  const { submitPhoto } = uploadApi;
  const { resumePromise, resume } = createPause();
  const submitSpy = jest
    .spyOn(uploadApi, "submitPhoto")
    .mockImplementationOnce((firebase, fields) =>
      resumePromise.then(() => submitPhoto(firebase, fields)),
    );

  return function resumeSubmission() {
    resume();
    return submitSpy.mock.results[0].value;
  };
}

/** Sets tomorrow's count too, so that the test can run across midnight. */
async function setDailyPhotoCount(photoCount) {
  for (const epochMs of [Date.now(), Date.now() + DAY_MS / 2]) {
    await writeDocument(
      `rateLimits/photos_${user.id}_${getResortDate(epochMs)}`,
      { usageTimes: Array(photoCount).fill(Date.now()) },
    );
  }
}

beforeEach(async () => {
  user = await createTestUser();
});

describe("a queued photo", () => {
  test("shows its progress", async () => {
    await renderGallery();
    const resumeTransfer = pauseNextTransfer();

    await uploadLibraryPhoto();

    await waitForPhotoLabels(["Photo, Uploading 50%"]);
    resumeTransfer();
    await waitForStoredPhoto();
  });

  test("does not delay a chat message", async () => {
    const app = await renderGallery();
    const resumeTransfer = pauseNextTransfer();
    await uploadLibraryPhoto();
    await waitForPhotoLabels(["Photo, Uploading 50%"]);

    await app.navigate("/conversations/resort");
    await submitMessage("On my way");

    await waitUntil(async () =>
      expect(
        await readCollection("conversations/resort/messages"),
      ).toHaveLength(1),
    );
    resumeTransfer();
    await waitForStoredPhoto();
  });

  test("survives a restart and a cleared cache, and is sent on reconnecting", async () => {
    const app = await renderGallery({ isOffline: true });
    await uploadLibraryPhoto({ caption: "Sunrise" });
    await waitForPhotoLabels(["Photo: Sunrise, Waiting to upload"]);

    await app.restart({ location: "/gallery", onClosed: clearCacheDirectory });
    await waitForPhotoLabels(["Photo: Sunrise, Waiting to upload"]);
    await app.reconnect();

    await waitForPhotoLabels(["Photo: Sunrise, Awaiting approval"]);
  });

  test("is retried after the store was down", async () => {
    await renderGallery();
    sendUploadRequest.mockRejectedValueOnce(new Error("Connection refused"));

    await uploadLibraryPhoto();

    await waitForPhotoLabels(["Photo, Awaiting approval"]);
    expect(sendUploadRequest).toHaveBeenCalledTimes(2);
  });

  test("is stored once when the server's response is lost", async () => {
    const app = await renderGallery();
    const submitSpy = jest.spyOn(uploadApi, "submitPhoto");
    const dropPromise = app.dropNextResponse("submitPhoto");

    await uploadLibraryPhoto();
    await dropPromise;
    await waitUntil(() => submitSpy.mock.results[1].value);

    expect(await listUserKeys(user)).toHaveLength(2);
    await waitForPhotoLabels(["Photo, Awaiting approval"]);
  });

  test("is transferred once when the connection fails after the transfer", async () => {
    await renderGallery();
    jest
      .spyOn(uploadApi, "submitPhoto")
      .mockRejectedValueOnce(createConnectionError("Connection reset"));

    await uploadLibraryPhoto();

    await waitForStoredPhoto();
    expect(sendUploadRequest).toHaveBeenCalledTimes(1);
  });

  test("can be deleted before it is sent", async () => {
    await renderGallery({ isOffline: true });
    await uploadLibraryPhoto();

    await pressButton("Photo, Waiting to upload");
    await pressButton("Delete photo");
    await pressDialogButton("Delete");

    await waitUntil(() => expect(listDocumentUris()).toEqual([]));
    await waitForPhotoLabels([]);
  });

  test("stays deleted when the server was storing it at that moment", async () => {
    const app = await renderGallery();
    const resumeSubmission = pauseNextSubmission();
    await uploadLibraryPhoto();
    await pressButton("Photo, Uploading 100%");
    await pressButton("Delete photo");
    await pressDialogButton("Delete");
    // This round trip gives an early deletePhoto the time to overtake the submission.
    await deletePhoto(app.services.firebase, { photoId: "absent" });

    await resumeSubmission();

    await waitUntil(async () =>
      expect(await readCollection("photos")).toEqual([]),
    );
    expect(await listUserKeys(user)).toEqual([]);
  });

  test("that is the 21st of the day says so, and can be tried again later", async () => {
    await setDailyPhotoCount(20);
    await renderGallery();
    await uploadLibraryPhoto();
    expect(
      await screen.findByText(/You can add 20 photos a day/),
    ).toBeOnTheScreen();
    expect(await listUserKeys(user)).toEqual([]);

    await setDailyPhotoCount(0);
    await pressButton("Photo, Not uploaded");
    await pressButton("Try again");

    await waitForStoredPhoto();
  });

  test("that is refused while another screen is open shows a toast", async () => {
    await setDailyPhotoCount(20);
    const app = await renderGallery();
    const resumeTransfer = pauseNextTransfer();
    await uploadLibraryPhoto();
    await app.navigate("/more");

    resumeTransfer();

    expect(
      await screen.findByText("A photo wasn't uploaded"),
    ).toBeOnTheScreen();
  });

  test("with a blocked term in its caption says so, and can be reworded", async () => {
    await writeDocument(BLOCKED_TERMS_PATH, { terms: ["badword"] });
    await renderGallery();
    await uploadLibraryPhoto({ caption: "A badword night" });
    expect(
      await screen.findByText(/a word that isn.t allowed/),
    ).toBeOnTheScreen();

    await pressButton("Photo: A badword night, Not uploaded");
    await pressButton("Edit caption");
    await submitUploadSheet("A good night");

    await waitForPhotoLabels(["Photo: A good night, Awaiting approval"]);
  });
});
