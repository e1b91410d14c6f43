import { randomUUID } from "expo-crypto";
import { useState } from "react";
import { buildUploadKey } from "../../functions/domain/mediaKeys";
import { saveContentImage } from "../api/uploads";
import { useToastMessage } from "../contexts/OverlayContext";
import { useServices } from "../contexts/ServicesContext";
import { useSession } from "../contexts/SessionContext";
import { getErrorMessage } from "../errorMessages";
import { useImagePicker } from "./useImagePicker";

/**
 * Returns `uploadImage()`, which lets an editor pick a guide image from the library and resolves with its URL, or with
 * null after a cancellation or a failure. A failure is shown in a toast.
 */
export function useContentImageUpload() {
  const { firebase, mediaStore } = useServices();
  const { userId } = useSession();
  const showToast = useToastMessage();
  const [isSending, setIsSending] = useState(false);

  function showFailure(message) {
    showToast({ kind: "error", title: "Image not added", message });
  }

  const { pickImage, isPicking } = useImagePicker({
    purpose: "content",
    onError: showFailure,
  });

  async function sendImage({ uri }) {
    const clientId = randomUUID();
    try {
      await mediaStore.upload(uri, buildUploadKey(userId, clientId));
      return await saveContentImage(firebase, { clientId });
    } catch (error) {
      showFailure(getErrorMessage(error));
      return null;
    }
  }

  async function uploadImage() {
    const image = await pickImage("library");
    if (!image) return null;
    setIsSending(true);
    const imageUrl = await sendImage(image);
    setIsSending(false);
    return imageUrl;
  }

  return { uploadImage, isUploading: isPicking || isSending };
}
