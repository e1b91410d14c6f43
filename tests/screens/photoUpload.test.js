import { fireEvent, screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import sharp from "sharp";
import { BLOCKED_TERMS_PATH } from "../../functions/domain/blockedTerms";
import { DAY_MS } from "../../functions/domain/durations";
import { getResortDate } from "../../functions/domain/resortTime";
import { deletePhoto } from "../../lib/api/photos";
import * as uploadApi from "../../lib/api/uploads";
import { signInWithCode } from "../support/accountActions";
import { submitMessage } from "../support/chatScreen";
import {
  readCollection,
  updateDocument,
  writeDocument,
} from "../support/database";
import { pressDialogButton } from "../support/editorScreens";
import {
  clearCacheDirectory,
  listDocumentUris,
  sendUploadRequest,
} from "../support/mocks/expo-file-system";
import {
  denyCameraPermission,
  setPendingImage,
  setPickedImage,
} from "../support/mocks/expo-image-picker";
import {
  pickLibraryPhoto,
  submitUploadSheet,
  uploadLibraryPhoto,
  waitForPhotoLabels,
  waitForStoredPhoto,
} from "../support/photoScreens";
import { renderApp } from "../support/renderApp";
import { createTestUser } from "../support/testData";
import {
  createHeicHeader,
  createJpeg,
  createJpegWithDeclaredSize,
  createPng,
  createTruncatedJpeg,
} from "../support/testImages";
import { listUserKeys } from "../support/testPhotos";
import { pressButton } from "../support/userActions";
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

describe("the upload sheet", () => {
  test("sends a camera photo upright, at 2048 pixels and without its location", async () => {
    await renderGallery();
    await setPickedImage(
      await createJpeg({
        width: 4032,
        height: 3024,
        orientation: 6,
        hasGpsTags: true,
      }),
    );

    await pressButton("Add a photo");
    await pressButton("Take a photo");
    await submitUploadSheet("Sunrise");

    expect(await waitForStoredPhoto()).toMatchObject({
      caption: "Sunrise",
      width: 1536,
      height: 2048,
    });
    const [, { body }] = sendUploadRequest.mock.lastCall;
    const { width, height, exif } = await sharp(body).metadata();
    expect({ width, height, exif }).toEqual({ width: 1536, height: 2048 });
  });

  test("opens after a guest signs in", async () => {
    await renderApp({ location: "/gallery" });

    await pressButton("Add a photo");
    await signInWithCode(user.email);

    expect(await screen.findByLabelText("Caption")).toBeOnTheScreen();
  });

  test("explains a denied camera permission and opens Settings", async () => {
    await renderGallery();
    denyCameraPermission();

    await pressButton("Add a photo");
    await pressButton("Take a photo");
    expect(await screen.findByText("Camera access is off")).toBeOnTheScreen();
    await pressButton("Open Settings");

    expect(openSettings).toHaveBeenCalledTimes(1);
  });

  test.each([
    [
      "a PNG that is labelled as JPEG",
      createPng,
      "Only JPEG and HEIC photos can be added.",
    ],
    ["a truncated JPEG", createTruncatedJpeg, /This photo is damaged/],
    ["a truncated HEIC file", createHeicHeader, /This photo is damaged/],
    [
      "60000x60000 pixels",
      () => createJpegWithDeclaredSize(60000, 60000),
      /too many pixels/,
    ],
  ])("refuses %s", async (_description, createBytes, expectedMessage) => {
    await renderGallery();

    await pickLibraryPhoto(await createBytes());

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Upload" })).toBeDisabled();
  });

  test("refuses a caption of 201 characters", async () => {
    await renderGallery();

    await uploadLibraryPhoto({ caption: "a".repeat(201) });

    expect(
      await screen.findByText("Use at most 200 characters."),
    ).toBeOnTheScreen();
    expect(listDocumentUris()).toEqual([]);
  });

  test("asks before it discards a typed caption", async () => {
    await renderGallery();
    await pressButton("Add a photo");
    await fireEvent.changeText(screen.getByLabelText("Caption"), "Sunrise");

    await pressButton("Cancel");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Caption")).toHaveDisplayValue("Sunrise");
  });

  test("reopens with the photo after Android ended the app behind the picker", async () => {
    await setPendingImage(await createJpeg());

    await renderGallery({ localSettings: { openPickerPurpose: "gallery" } });

    expect(await screen.findByLabelText("Your chosen photo")).toBeOnTheScreen();
  });

  test("is replaced by a notice for a suspended user", async () => {
    await updateDocument(`users/${user.id}`, {
      suspendedUntil: Date.now() + DAY_MS,
    });
    await renderGallery();

    await pressButton("Add a photo");

    expect(
      await screen.findByText(/Your account is suspended until/),
    ).toBeOnTheScreen();
    expect(screen.queryByLabelText("Caption")).toBeNull();
  });
});

describe("a queued photo", () => {
  test("shows its progress, and does not delay a chat message", async () => {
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
    const dropPromise = app.dropNextResponse("submitPhoto");

    await uploadLibraryPhoto();
    await dropPromise;
    await waitUntil(() => sendUploadRequest.mock.results[1].value);

    await waitUntil(async () =>
      expect(await listUserKeys(user)).toHaveLength(2),
    );
    await waitForPhotoLabels(["Photo, Awaiting approval"]);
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
