import { useState } from "react";
import { useCachedSubscription } from "./useCachedSubscription";

/**
 * Returns the first documents of the live query `subscribe(limitCount, observer)`. The first
 * `pageSize` are stored for offline use. `documents` always comes from a single snapshot, so it has
 * no gap. `loadMore` doubles `limitCount`, which keeps the total reads under twice the documents loaded.
 * Callers with the same `cacheKey` and `limitCount` share a listener.
 */
export function usePagedSubscription(
  cacheKey,
  pageSize,
  subscribe,
  { initialLimitCount = pageSize } = {},
) {
  const [lastExtension, setLastExtension] = useState(
    initialLimitCount > pageSize
      ? { cacheKey, limitCount: initialLimitCount }
      : null,
  );
  const extension = lastExtension?.cacheKey === cacheKey ? lastExtension : null;
  const limitCount = extension?.limitCount ?? pageSize;

  const firstPage = useCachedSubscription(cacheKey, (observer) =>
    subscribe(pageSize, observer),
  );
  const extendedList = useCachedSubscription(
    cacheKey && extension && `${cacheKey}/limit-${limitCount}`,
    (observer) => subscribe(limitCount, observer),
    { isPersisted: false },
  );

  const documents =
    extendedList.data ?? extension?.previousDocuments ?? firstPage.data;
  const isLoadingMore = extension !== null && extendedList.data === undefined;
  const isLimitReached = documents?.length === limitCount;

  function loadMore() {
    if (isLimitReached) {
      setLastExtension({
        cacheKey,
        limitCount: limitCount * 2,
        previousDocuments: extendedList.data,
      });
    }
  }

  return {
    documents,
    limitCount,
    isLoading: firstPage.isLoading,
    isOffline: firstPage.isOffline,
    syncedAt: firstPage.syncedAt,
    hasMore: isLimitReached || isLoadingMore,
    isLoadingMore,
    loadMore,
  };
}
