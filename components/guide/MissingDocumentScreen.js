import { useRouter } from "expo-router";
import EmptyListNotice from "../EmptyListNotice";
import ScreenContainer from "../ScreenContainer";
import ScreenHeader from "../ScreenHeader";
import SkeletonList from "../SkeletonList";

function MissingDocumentNotice({ syncState, noun, listLabel, listPath }) {
  const router = useRouter();

  if (syncState.isOffline) {
    return (
      <EmptyListNotice
        size="large"
        icon="cloud-offline-outline"
        title="You're offline"
        message={`This ${noun} isn't saved on your phone. Connect to look it up.`}
      />
    );
  }
  // A link can be newer than the cache, so only the server's answer shows that the document is deleted.
  if (!syncState.isConnected) {
    return <SkeletonList rowCount={3} />;
  }
  return (
    <EmptyListNotice
      size="large"
      icon="search"
      title={`This ${noun} is no longer listed`}
      message="It has been removed from the guide."
      actions={[
        { label: listLabel, onPress: () => router.dismissTo(listPath) },
      ]}
    />
  );
}

/** Replaces a detail screen whose document is not in the collection that `syncState` describes. */
export default function MissingDocumentScreen({ title, ...noticeProps }) {
  return (
    <ScreenContainer header={<ScreenHeader title={title} />}>
      <MissingDocumentNotice {...noticeProps} />
    </ScreenContainer>
  );
}
