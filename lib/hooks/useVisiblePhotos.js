import { filterVisiblePhotos } from "../photos/photoFeed";
import { useBlocks } from "./useBlocks";
import { useOutboxItems } from "./useOutbox";

export function useVisiblePhotos(photos) {
  const { blockedUserIds } = useBlocks();
  const mutationItems = useOutboxItems("mutations");
  const uploadItems = useOutboxItems("uploads");
  return filterVisiblePhotos(photos, {
    blockedUserIds,
    outboxItems: [...mutationItems, ...uploadItems],
  });
}
