import { StyleSheet } from "react-native";
import { useApprovedPhotos } from "../../lib/hooks/usePhotoFeeds";
import { useUserProfiles } from "../../lib/hooks/useUserProfiles";
import ModerationList from "../moderation/ModerationList";
import PhotoModerationCard from "./PhotoModerationCard";
import UnpublishPhotoButton from "./UnpublishPhotoButton";

const EMPTY_NOTICE = {
  icon: "images-outline",
  title: "The gallery is empty",
  message: "Photos that you approve appear here.",
};

export default function ApprovedPhotoList() {
  const { documents, isOffline, syncedAt, loadMore } = useApprovedPhotos();
  const { profilesByUserId, refreshProfiles } = useUserProfiles(
    documents?.map(({ ownerId }) => ownerId) ?? [],
  );

  return (
    <ModerationList
      source={{ data: documents, isOffline, syncedAt }}
      emptyNotice={EMPTY_NOTICE}
      onEndReached={loadMore}
      keyExtractor={(photo) => photo.id}
      renderItem={({ item: photo }) => (
        <PhotoModerationCard
          photo={photo}
          profile={profilesByUserId.get(photo.ownerId)}
          onProfileChange={refreshProfiles}
          actions={
            <UnpublishPhotoButton
              photoId={photo.id}
              variant="dangerOutline"
              style={styles.button}
            />
          }
        />
      )}
    />
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
