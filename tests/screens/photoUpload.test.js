import { fireEvent, screen } from "@testing-library/react-native";
import { openSettings } from "expo-linking";
import sharp from "sharp";
import { DAY_MS } from "../../functions/domain/durations";
import { signInWithCode } from "../support/accountActions";
import { updateDocument } from "../support/database";
import {
  listDocumentUris,
  sendUploadRequest,
} from "../support/mocks/expo-file-system";
import {
  denyCameraPermission,
  denyStoragePermission,
  setPendingImage,
  setPickedImage,
} from "../support/mocks/expo-image-picker";
import {
  pickLibraryPhoto,
  submitUploadSheet,
  uploadLibraryPhoto,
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
import { pressButton } from "../support/userActions";

let user;

function renderGallery(options) {
  return renderApp({ user, location: "/gallery", ...options });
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

  test("explains a denied storage permission, which the camera needs before Android 10", async () => {
    await renderGallery();
    denyStoragePermission();

    await pressButton("Add a photo");
    await pressButton("Take a photo");

    expect(await screen.findByText("Storage access is off")).toBeOnTheScreen();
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
