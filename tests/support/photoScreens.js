import { fireEvent, screen } from "@testing-library/react-native";
import { submitPhoto } from "../../lib/api/uploads";
import { readCollection, readDocument, updateDocument } from "./database";
import { setPickedImage } from "./mocks/expo-image-picker";
import { createTestClient } from "./testClient";
import { createJpeg } from "./testImages";
import { putTestUpload } from "./testPhotos";
import { pressButton } from "./userActions";
import { waitUntil } from "./waitUntil";

/** Opens the upload sheet and picks `bytes` from the library. */
export async function pickLibraryPhoto(bytes) {
  await setPickedImage(bytes ?? (await createJpeg()));
  await pressButton("Add a photo");
  await pressButton("Choose from library");
}

export async function submitUploadSheet(caption = "") {
  await screen.findByLabelText("Your chosen photo");
  await fireEvent.changeText(screen.getByLabelText("Caption"), caption);
  await pressButton("Upload");
}

export async function uploadLibraryPhoto({ caption, bytes } = {}) {
  await pickLibraryPhoto(bytes);
  await submitUploadSheet(caption);
}

/** Submits a photo through the Functions emulator, then sets `status`. Returns its document. */
export async function submitPhotoFromOtherPhone(
  user,
  { caption = "", status = "pending" },
) {
  const { firebase } = await createTestClient(user);
  const clientId = await putTestUpload(user);
  await submitPhoto(firebase, { clientId, caption });
  await updateDocument(`photos/${clientId}`, { status });
  return readDocument(`photos/${clientId}`);
}

export function listPhotoLabels() {
  return screen
    .queryAllByRole("button", { name: /^Photo(:|,|$)/ })
    .map((button) => button.props.accessibilityLabel);
}

export function listImages() {
  return screen.container.queryAll((element) =>
    element.type.includes("ExpoImage"),
  );
}

/** Returns the object key of every mounted image. */
export function listImageKeys() {
  return listImages().map(({ props }) =>
    props.source[0].uri.replace(`${process.env.MEDIA_BASE_URL}/`, ""),
  );
}

/** Ignores the order, because FlashList mounts recycled cells in any order. */
export function waitForPhotoLabels(expectedLabels) {
  return waitUntil(() =>
    expect(listPhotoLabels().sort()).toEqual([...expectedLabels].sort()),
  );
}

/** Waits until exactly one photo is stored, and returns its document. */
export function waitForStoredPhoto() {
  return waitUntil(async () => {
    const photos = await readCollection("photos");
    expect(photos).toHaveLength(1);
    return photos[0];
  });
}
