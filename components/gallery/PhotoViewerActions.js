import { useConfirmDialog } from "../../lib/contexts/OverlayContext";
import { useSession } from "../../lib/contexts/SessionContext";
import { useOutbox } from "../../lib/hooks/useOutbox";
import { usePalette } from "../../lib/hooks/usePalette";
import { useReportFlow } from "../../lib/hooks/useReportFlow";
import { useSignInGate } from "../../lib/hooks/useSignInGate";
import PillButton from "../PillButton";
import UnpublishPhotoButton from "./UnpublishPhotoButton";

/** The owner can delete `photo`, an editor can unpublish it, and anyone else can report it. */
export default function PhotoViewerActions({ photo, onDelete }) {
  const palette = usePalette();
  const { userId, isEditor } = useSession();
  const requestConfirmation = useConfirmDialog();
  const uploadOutbox = useOutbox("uploads");
  const mutationOutbox = useOutbox("mutations");
  const { reportPhoto } = useReportFlow();
  const handleReportPress = useSignInGate(`reportPhoto-${photo.id}`, () =>
    reportPhoto(photo),
  );
  const buttonProps = {
    variant: "overPhoto",
    size: "small",
    style: { backgroundColor: palette.onPhotoFaint },
  };

  async function confirmAndDelete() {
    const isConfirmed = await requestConfirmation({
      title: "Delete this photo?",
      message: "It will be removed from Glendi for good.",
      icon: "trash-outline",
      confirmLabel: "Delete",
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onDelete();
    uploadOutbox.discard(photo.id);
    // The server may have a local photo already, or be storing it now, so its deletion waits for that call.
    const outbox = photo.isLocal ? uploadOutbox : mutationOutbox;
    outbox.enqueue({
      type: "deletePhoto",
      payload: { photoId: photo.id },
    });
  }

  if (photo.ownerId === userId) {
    return (
      <PillButton
        icon="trash"
        label="Delete"
        accessibilityLabel="Delete photo"
        onPress={confirmAndDelete}
        {...buttonProps}
      />
    );
  }
  if (isEditor) {
    return <UnpublishPhotoButton photoId={photo.id} {...buttonProps} />;
  }
  return (
    <PillButton
      icon="flag"
      label="Report"
      accessibilityLabel="Report photo"
      onPress={handleReportPress}
      {...buttonProps}
    />
  );
}
