import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { randomUUID } from "expo-crypto";
import { useState } from "react";
import * as v from "valibot";
import { captionSchema } from "../../functions/domain/photoCaption";
import { MAX_CAPTION_LENGTH } from "../../functions/domain/photoLimits";
import { useConfirmDialog } from "../../lib/contexts/OverlayContext";
import { useForm } from "../../lib/formHooks";
import { useImagePicker } from "../../lib/hooks/useImagePicker";
import { useUploadQueue } from "../../lib/hooks/useUploadQueue";
import BottomSheet from "../BottomSheet";
import ControlledField from "../ControlledField";
import MetadataLine from "../MetadataLine";
import NoticeBanner from "../NoticeBanner";
import PillButton from "../PillButton";
import TextField from "../TextField";
import PhotoSourceField from "./PhotoSourceField";

const formResolver = standardSchemaResolver(
  v.object({ caption: captionSchema }),
);

/** Queues one photo with its caption. Calls `onQueue` once it is in the outbox, or `onDismiss` if the user gives up. */
export default function PhotoUploadSheet({
  initialImage = null,
  initialCaption = "",
  onQueue,
  onDismiss,
}) {
  const requestConfirmation = useConfirmDialog();
  // One id for the life of the sheet, so that repeated presses queue one photo.
  const [clientId] = useState(() => randomUUID());
  const [image, setImage] = useState(initialImage);
  const [errorMessage, setErrorMessage] = useState(null);
  const { pickImage, isPicking } = useImagePicker({
    purpose: "gallery",
    onRecover: setImage,
    onError: setErrorMessage,
  });
  const enqueueUpload = useUploadQueue({ onError: setErrorMessage });
  const { control, handleSubmit, formState } = useForm({
    resolver: formResolver,
    mode: "onChange",
    defaultValues: { caption: initialCaption },
  });
  const { isDirty, isSubmitting } = formState;

  async function handleSourcePress(source) {
    setErrorMessage(null);
    setImage(await pickImage(source));
  }

  async function enqueuePhoto({ uri, width, height }, caption) {
    const isQueued = await enqueueUpload(uri, {
      id: clientId,
      type: "submitPhoto",
      payload: { caption, width, height },
    });
    if (isQueued) onQueue();
  }

  async function handleDismiss() {
    const isUnchanged = image?.uri === initialImage?.uri && !isDirty;
    const canDismiss =
      isUnchanged ||
      (await requestConfirmation({
        title: "Discard your changes?",
        message: "This photo hasn't been uploaded yet.",
        icon: "trash",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        isDestructive: true,
      }));
    if (canDismiss) onDismiss();
  }

  // The footer stays above the keyboard while the preview scrolls away.
  const footer = (
    <>
      <ControlledField
        control={control}
        name="caption"
        component={TextField}
        label="Caption"
        placeholder="Say something about it (optional)"
        characterLimit={MAX_CAPTION_LENGTH}
        returnKeyType="done"
      />
      <PillButton
        icon="cloud-upload"
        label="Upload"
        size="large"
        isDisabled={!image}
        isBusy={isSubmitting}
        onPress={handleSubmit(({ caption }) => enqueuePhoto(image, caption))}
      />
    </>
  );

  return (
    <BottomSheet title="Add a photo" onDismiss={handleDismiss} footer={footer}>
      {errorMessage && (
        <NoticeBanner tone="error" icon="alert-circle" title={errorMessage} />
      )}
      <PhotoSourceField
        image={image}
        isPicking={isPicking}
        onSourcePress={handleSourcePress}
        onRemovePress={() => setImage(null)}
      />
      <MetadataLine
        icon="shield-checkmark"
        numberOfLines={4}
        text="We check every photo before it appears, and remove its location."
      />
    </BottomSheet>
  );
}
