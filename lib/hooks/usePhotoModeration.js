import { useState } from "react";
import { reviewPhotos, unpublishPhoto } from "../api/photos";
import { useConfirmDialog, useToastMessage } from "../contexts/OverlayContext";
import { useServices } from "../contexts/ServicesContext";
import { getErrorMessage } from "../errorMessages";

function formatPhotoCount(photoCount) {
  return photoCount === 1 ? "1 photo" : `${photoCount} photos`;
}

/** An editor's actions on photos. They need a connection, and report their outcome in a toast. */
export function usePhotoModeration() {
  const { firebase } = useServices();
  const requestConfirmation = useConfirmDialog();
  const showToast = useToastMessage();
  const [busyPhotoIds, setBusyPhotoIds] = useState([]);

  async function trackRequest(photos, requestPromise) {
    const photoIds = photos.map(({ id }) => id);
    setBusyPhotoIds((currentIds) => [...currentIds, ...photoIds]);
    await requestPromise.catch((error) =>
      showToast({
        kind: "error",
        title: "That didn't work",
        message: getErrorMessage(error),
      }),
    );
    setBusyPhotoIds((currentIds) =>
      currentIds.filter((id) => !photoIds.includes(id)),
    );
  }

  async function sendReview(photos, status) {
    const reviewedCount = await reviewPhotos(firebase, { photos, status });
    const skippedCount = photos.length - reviewedCount;
    const title = `${formatPhotoCount(reviewedCount)} ${status}`;
    if (skippedCount === 0) {
      showToast({ kind: "success", title });
    } else {
      showToast({
        kind: "warning",
        title,
        message: `${formatPhotoCount(skippedCount)} had already been reviewed or deleted.`,
      });
    }
  }

  async function sendUnpublishRequest(photo) {
    await unpublishPhoto(firebase, { photoId: photo.id });
    showToast({ kind: "success", title: "Photo taken down" });
  }

  function approvePhotos(photos) {
    return trackRequest(photos, sendReview(photos, "approved"));
  }

  async function confirmAndReject(photos) {
    const isConfirmed = await requestConfirmation({
      title: `Reject ${formatPhotoCount(photos.length)}?`,
      message:
        "Only the person who added a rejected photo can see it. This can't be undone.",
      icon: "close-circle",
      confirmLabel: "Reject",
      isDestructive: true,
    });
    if (isConfirmed) await trackRequest(photos, sendReview(photos, "rejected"));
  }

  async function confirmAndUnpublish(photo) {
    const isConfirmed = await requestConfirmation({
      title: "Take this photo down?",
      message: "It leaves the gallery for everyone. This can't be undone.",
      icon: "eye-off",
      confirmLabel: "Take down",
      isDestructive: true,
    });
    if (isConfirmed) await trackRequest([photo], sendUnpublishRequest(photo));
  }

  return { approvePhotos, confirmAndReject, confirmAndUnpublish, busyPhotoIds };
}
