import { useEffect, useEffectEvent, useState } from "react";
import { useServices } from "../../lib/contexts/ServicesContext";
import { useBackNavigation } from "../../lib/hooks/useBackNavigation";
import { useFeedWithPhoto } from "../../lib/hooks/usePhotoFeeds";
import { getPhotoLabel } from "../../lib/photos/photoStatus";
import { getPhotoUris } from "../../lib/photos/photoUris";
import EmptyListNotice from "../EmptyListNotice";
import ScreenContainer from "../ScreenContainer";
import ScreenHeader from "../ScreenHeader";
import SkeletonList from "../SkeletonList";
import PhotoDetails from "./PhotoDetails";
import PhotoPager from "./PhotoPager";
import PhotoViewerActions from "./PhotoViewerActions";

const PREFETCH_PHOTO_COUNT = 3;
const OFFLINE_NOTICE = {
  icon: "cloud-offline-outline",
  title: "You're offline",
  message: "This photo loads as soon as you're connected.",
};
const REMOVED_NOTICE = {
  icon: "image-outline",
  title: "Photo unavailable",
  message: "It's no longer in the gallery.",
};

/** Pages through `feed` from `initialPhotoId`. It follows a photo by id, because the list changes while it is open. */
export default function PhotoFeedViewer({ feed: pagedFeed, initialPhotoId }) {
  const services = useServices();
  const navigateBack = useBackNavigation();
  const [photoId, setPhotoId] = useState(initialPhotoId);
  const feed = useFeedWithPhoto(pagedFeed, photoId);
  const { photos } = feed;
  const index = photos.findIndex(({ id }) => id === photoId);
  const isNearEnd =
    index !== -1 && index >= photos.length - PREFETCH_PHOTO_COUNT;
  const shouldLoadMore = isNearEnd && feed.hasMore && !feed.isLoadingMore;
  const loadMore = useEffectEvent(pagedFeed.loadMore);

  useEffect(() => {
    if (shouldLoadMore) loadMore();
  }, [shouldLoadMore]);

  if (index === -1) {
    return (
      <ScreenContainer header={<ScreenHeader isModal title="Photo" />}>
        {feed.isLoading || (feed.isLoadingMore && !feed.isOffline) ? (
          <SkeletonList label="Loading photo" rowCount={1} />
        ) : (
          <EmptyListNotice
            size="large"
            {...(feed.isOffline ? OFFLINE_NOTICE : REMOVED_NOTICE)}
          />
        )}
      </ScreenContainer>
    );
  }

  return (
    <PhotoPager
      photos={photos.map((photo) => ({
        ...photo,
        ...getPhotoUris(services, photo),
        label: getPhotoLabel(photo),
      }))}
      index={index}
      hasMore={feed.hasMore}
      onIndexChange={(nextIndex) => setPhotoId(photos[nextIndex].id)}
      onClose={navigateBack}
      actions={
        <PhotoViewerActions photo={photos[index]} onDelete={navigateBack} />
      }
    >
      <PhotoDetails
        key={photoId}
        photo={photos[index]}
        onReplace={navigateBack}
      />
    </PhotoPager>
  );
}
