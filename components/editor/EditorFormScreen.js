import { useState } from "react";
import { ImageUploadContext } from "../../lib/contexts/ImageUploadContext";
import { useToastMessage } from "../../lib/contexts/OverlayContext";
import { useFormState } from "../../lib/formHooks";
import { useBackNavigation } from "../../lib/hooks/useBackNavigation";
import { useContentImageUpload } from "../../lib/hooks/useContentImageUpload";
import { useFormExit } from "../../lib/hooks/useFormExit";
import FormScrollView from "../FormScrollView";
import RoundIconButton from "../RoundIconButton";
import ScreenContainer from "../ScreenContainer";
import ScreenHeader from "../ScreenHeader";
import ConnectionNotice from "./ConnectionNotice";
import SaveBar from "./SaveBar";

/** The frame of an editor form for one `noun`. It closes when `onSave(fields)` or `onDelete()` resolves with true. */
export default function EditorFormScreen({
  noun,
  subtitle,
  isNew,
  form,
  onSave,
  onDelete,
  children,
}) {
  const showToast = useToastMessage();
  const navigateBack = useBackNavigation();
  const imageUpload = useContentImageUpload();
  const { isDirty, isSubmitting } = useFormState({ control: form.control });
  const [isDeleting, setIsDeleting] = useState(false);
  const closeForm = useFormExit(isDirty);

  const submitForm = form.handleSubmit(
    async (fields) => {
      if (await onSave(fields)) {
        closeForm();
      }
    },
    () =>
      showToast({
        kind: "warning",
        title: "Not saved yet",
        message: "Check the fields marked in red.",
      }),
  );

  async function handleDeletePress() {
    setIsDeleting(true);
    if (await onDelete()) {
      closeForm();
    }
    setIsDeleting(false);
  }

  const deleteButton = !isNew && (
    <RoundIconButton
      icon="trash-outline"
      label={`Delete ${noun}`}
      isDisabled={isSubmitting || isDeleting}
      onPress={handleDeletePress}
    />
  );

  return (
    <ScreenContainer
      header={
        <ScreenHeader
          title={`${isNew ? "New" : "Edit"} ${noun}`}
          subtitle={subtitle}
          actions={deleteButton}
        >
          <ConnectionNotice />
        </ScreenHeader>
      }
      footer={
        <SaveBar
          isDisabled={imageUpload.isUploading || isDeleting}
          isSaving={isSubmitting}
          onSave={() => submitForm()}
          onCancel={navigateBack}
        />
      }
    >
      <FormScrollView>
        <ImageUploadContext value={imageUpload}>{children}</ImageUploadContext>
      </FormScrollView>
    </ScreenContainer>
  );
}
