import sharp from "sharp";
import { writeCacheFile } from "./expo-file-system";

const CANCELLED_RESULT = { canceled: true, assets: null };

let nextResult;
let pendingResult;
let cameraAnswer;
let isCameraGranted;
let isStorageDenied;

/** The label is always JPEG, as it is for any file whose name ends in ".jpg". An unreadable file has no size. */
async function createPickerResult(bytes) {
  const { width, height } = await sharp(bytes, { limitInputPixels: false })
    .metadata()
    .catch(() => ({ width: 0, height: 0 }));
  const asset = {
    uri: writeCacheFile(bytes),
    type: "image",
    mimeType: "image/jpeg",
    fileSize: bytes.length,
    width,
    height,
  };
  return { canceled: false, assets: [asset] };
}

function takeNextResult() {
  const result = nextResult;
  nextResult = CANCELLED_RESULT;
  return result;
}

export async function requestCameraPermissionsAsync() {
  isCameraGranted = cameraAnswer === "granted";
  return {
    status: cameraAnswer,
    granted: isCameraGranted,
    canAskAgain: isCameraGranted,
    expires: "never",
  };
}

export async function launchCameraAsync() {
  if (!isCameraGranted) throw new Error("Missing camera permission");
  if (isStorageDenied) {
    throw Object.assign(new Error("User rejected permissions"), {
      code: "ERR_USER_REJECTED_PERMISSIONS",
    });
  }
  return takeNextResult();
}

export async function launchImageLibraryAsync() {
  return takeNextResult();
}

export async function getPendingResultAsync() {
  const result = pendingResult;
  pendingResult = null;
  return result;
}

/** Sets what the user picks or photographs next. Without it, the user cancels. */
export async function setPickedImage(bytes) {
  nextResult = await createPickerResult(bytes);
}

/** Sets a result that Android kept because it destroyed the activity while the picker was open. */
export async function setPendingImage(bytes) {
  pendingResult = await createPickerResult(bytes);
}

export function denyCameraPermission() {
  cameraAnswer = "denied";
}

/** Before Android 10, launchCameraAsync itself requests WRITE_EXTERNAL_STORAGE. */
export function denyStoragePermission() {
  isStorageDenied = true;
}

export function resetMock() {
  nextResult = CANCELLED_RESULT;
  pendingResult = null;
  cameraAnswer = "granted";
  isCameraGranted = false;
  isStorageDenied = false;
}

resetMock();
