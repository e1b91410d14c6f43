import {
  getPendingResultAsync,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { openSettings } from "expo-linking";
import { useEffect, useEffectEvent, useState } from "react";
import { getErrorReason } from "../api/errors";
import { useLocalSetting } from "../contexts/LocalSettingsContext";
import { useConfirmDialog } from "../contexts/OverlayContext";
import { useServices } from "../contexts/ServicesContext";
import { getErrorMessage } from "../errorMessages";
import { preparePhoto } from "../photos/preparePhoto";
import { reportError } from "../reportError";

// At quality 1 the picker copies the original file, so its real format can be checked.
const PICKER_OPTIONS = { mediaTypes: ["images"], quality: 1 };

const CAMERA_DENIED_TEXTS = {
  title: "Camera access is off",
  message:
    "Glendi needs the camera to take a photo. Allow it in Settings, or choose one from your library instead.",
};
const STORAGE_DENIED_TEXTS = {
  title: "Storage access is off",
  message:
    "On this phone, the camera needs storage access too. Allow it in Settings, or choose a photo from your library instead.",
};

/**
 * Returns `pickImage("camera" | "library")`, which resolves with a prepared `{ uri, width, height }`, or with null after
 * a cancellation or a call of `onError(message)`. The library picker needs no permission.
 *
 * Android can end the app while its picker is open. The next hook that mounts with the same `purpose` then receives
 * the image through `onRecover(image)`.
 */
export function useImagePicker({ purpose, onRecover, onError }) {
  const { fileStore } = useServices();
  const requestConfirmation = useConfirmDialog();
  const [openPickerPurpose, saveOpenPickerPurpose] =
    useLocalSetting("openPickerPurpose");
  const [isPicking, setIsPicking] = useState(false);

  async function showPermissionDialog(texts) {
    const shouldOpenSettings = await requestConfirmation({
      ...texts,
      icon: "camera",
      confirmLabel: "Open Settings",
      cancelLabel: "Not now",
    });
    if (shouldOpenSettings) await openSettings();
    return null;
  }

  async function launchCamera() {
    const { granted } = await requestCameraPermissionsAsync();
    if (!granted) return showPermissionDialog(CAMERA_DENIED_TEXTS);

    return launchCameraAsync(PICKER_OPTIONS).catch((error) => {
      // Before Android 10, launchCameraAsync also requests WRITE_EXTERNAL_STORAGE.
      if (error.code !== "ERR_USER_REJECTED_PERMISSIONS") throw error;
      return showPermissionDialog(STORAGE_DENIED_TEXTS);
    });
  }

  async function prepareResult(resultPromise) {
    const result = await resultPromise;
    return result?.assets ? preparePhoto(fileStore, result.assets[0]) : null;
  }

  function handleError(error) {
    if (!getErrorReason(error)) reportError(error);
    onError(getErrorMessage(error));
    return null;
  }

  async function pickImage(source) {
    setIsPicking(true);
    await saveOpenPickerPurpose(purpose);
    const resultPromise =
      source === "camera"
        ? launchCamera()
        : launchImageLibraryAsync(PICKER_OPTIONS);
    const image = await prepareResult(resultPromise).catch(handleError);
    saveOpenPickerPurpose(null);
    setIsPicking(false);
    return image;
  }

  const recoverImage = useEffectEvent(async () => {
    if (!onRecover || openPickerPurpose !== purpose) return;
    saveOpenPickerPurpose(null);
    const image = await prepareResult(getPendingResultAsync()).catch(
      handleError,
    );
    if (image) onRecover(image);
  });

  useEffect(() => {
    recoverImage();
  }, []);

  return { pickImage, isPicking };
}
