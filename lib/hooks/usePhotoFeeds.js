// A feed is the result of usePagedSubscription with `photos` added: its documents as this user sees them.
import {
  subscribeToApprovedPhoto,
  subscribeToApprovedPhotos,
  subscribeToOwnPhotos,
} from "../api/photos";
import { useServices } from "../contexts/ServicesContext";
import { useSession } from "../contexts/SessionContext";
import {
  buildAccountCacheKey,
  buildPublicCacheKey,
} from "../offline/storageKeys";
import {
  APPROVED_PHOTOS_CACHE_KEY,
  LATEST_PHOTO_COUNT,
  listLocalPhotos,
  mergeGalleryPhotos,
  PHOTO_PAGE_SIZE,
} from "../photos/photoFeed";
import { useCachedSubscription } from "./useCachedSubscription";
import { useOutboxItems } from "./useOutbox";
import { usePagedSubscription } from "./usePagedSubscription";
import { useVisiblePhotos } from "./useVisiblePhotos";

export function useApprovedPhotos(pagingOptions) {
  const { firebase } = useServices();
  return usePagedSubscription(
    APPROVED_PHOTOS_CACHE_KEY,
    PHOTO_PAGE_SIZE,
    (limitCount, observer) =>
      subscribeToApprovedPhotos(firebase, { limitCount }, observer),
    pagingOptions,
  );
}

export function useOwnPhotoFeed(pagingOptions) {
  const { firebase } = useServices();
  const { userId } = useSession();
  const uploadItems = useOutboxItems("uploads");
  const subscription = usePagedSubscription(
    userId ? buildAccountCacheKey(userId, "ownPhotos") : null,
    PHOTO_PAGE_SIZE,
    (limitCount, observer) =>
      subscribeToOwnPhotos(firebase, { userId, limitCount }, observer),
    userId ? pagingOptions : undefined,
  );
  const storedPhotos = subscription.documents ?? [];
  const photos = useVisiblePhotos([
    ...listLocalPhotos(uploadItems, storedPhotos, userId),
    ...storedPhotos,
  ]);
  return { ...subscription, photos };
}

export function useLatestPhotoFeed() {
  const { firebase } = useServices();
  const subscription = usePagedSubscription(
    buildPublicCacheKey("latestPhotos"),
    LATEST_PHOTO_COUNT,
    (limitCount, observer) =>
      subscribeToApprovedPhotos(firebase, { limitCount }, observer),
  );
  const photos = useVisiblePhotos(subscription.documents ?? []);
  return { ...subscription, photos };
}

export function useGalleryFeed(pagingOptions) {
  const subscription = useApprovedPhotos(pagingOptions);
  const ownFeed = useOwnPhotoFeed(pagingOptions);
  const photos = useVisiblePhotos(
    mergeGalleryPhotos({
      approvedPhotos: subscription.documents ?? [],
      ownPhotos: ownFeed.photos,
      hasMore: subscription.hasMore,
    }),
  );

  function loadMore() {
    subscription.loadMore();
    ownFeed.loadMore();
  }

  const limitCount = Math.max(subscription.limitCount, ownFeed.limitCount);
  return { ...subscription, photos, limitCount, loadMore };
}

/** Returns `feed` if its loaded pages hold `photoId`, and otherwise a feed of that one photo, if it is approved. */
export function useFeedWithPhoto(feed, photoId) {
  const { firebase } = useServices();
  const isOutsideFeed =
    !feed.isLoading &&
    !feed.isLoadingMore &&
    !feed.photos.some(({ id }) => id === photoId);
  const { data, isLoading, isOffline } = useCachedSubscription(
    isOutsideFeed ? buildPublicCacheKey(`photos/${photoId}`) : null,
    (observer) => subscribeToApprovedPhoto(firebase, { photoId }, observer),
    { isPersisted: false },
  );
  const photos = useVisiblePhotos(data ?? []);
  return isOutsideFeed
    ? { photos, isLoading, isOffline, hasMore: false, isLoadingMore: false }
    : feed;
}
