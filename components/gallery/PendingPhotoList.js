import { useUserProfiles } from "../../lib/hooks/useUserProfiles";
import ModerationList from "../moderation/ModerationList";
import PhotoModerationCard from "./PhotoModerationCard";
import PhotoReviewButtons from "./PhotoReviewButtons";

const EMPTY_NOTICE = {
  icon: "checkmark-done",
  title: "No photos waiting",
  message: "New photos appear here as soon as they're uploaded.",
};

export default function PendingPhotoList({
  source,
  selectedPhotos,
  onSelectionChange,
}) {
  const { profilesByUserId, refreshProfiles } = useUserProfiles(
    source.data?.map(({ ownerId }) => ownerId) ?? [],
  );

  function toggleSelection(photo) {
    const otherPhotos = selectedPhotos.filter(
      (selectedPhoto) => selectedPhoto !== photo,
    );
    onSelectionChange(
      selectedPhotos.includes(photo) ? otherPhotos : [...otherPhotos, photo],
    );
  }

  return (
    <ModerationList
      source={source}
      emptyNotice={EMPTY_NOTICE}
      keyExtractor={(photo) => photo.id}
      renderItem={({ item: photo }) => (
        <PhotoModerationCard
          photo={photo}
          isSelected={selectedPhotos.includes(photo)}
          onSelectionToggle={() => toggleSelection(photo)}
          profile={profilesByUserId.get(photo.ownerId)}
          onProfileChange={refreshProfiles}
          actions={<PhotoReviewButtons photos={[photo]} />}
        />
      )}
    />
  );
}
