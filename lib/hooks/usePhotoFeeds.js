// A feed is the result of usePagedSubscription with `photos` added: its documents as this user sees them.
import { subscribeToApprovedPhotos, subscribeToOwnPhotos } from "../api/photos";
import { useServices } from "../contexts/ServicesContext";
import { useSession } from "../contexts/SessionContext";
import {
  buildAccountCacheKey,
  buildPublicCacheKey,
} from "../offline/storageKeys";
import {
  LATEST_PHOTO_COUNT,
  listLocalPhotos,
  mergeGalleryPhotos,
  PHOTO_PAGE_SIZE,
} from "../photos/photoFeed";
import { useOutboxItems } from "./useOutbox";
import { usePagedSubscription } from "./usePagedSubscription";
import { useVisiblePhotos } from "./useVisiblePhotos";

export function useApprovedPhotos(pagingOptions) {
  const { firebase } = useServices();
  return usePagedSubscription(
    buildPublicCacheKey("approvedPhotos"),
    PHOTO_PAGE_SIZE,
    (maxCount, observer) =>
      subscribeToApprovedPhotos(firebase, { maxCount }, observer),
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
    (maxCount, observer) =>
      subscribeToOwnPhotos(firebase, { userId, maxCount }, observer),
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
    (maxCount, observer) =>
      subscribeToApprovedPhotos(firebase, { maxCount }, observer),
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

  return { ...subscription, photos, loadMore };
}
