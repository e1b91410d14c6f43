import { filterVisiblePhotos } from "../photos/photoFeed";
import { useBlocks } from "./useBlocks";
import { useOutboxItems } from "./useOutbox";

export function useVisiblePhotos(photos) {
  const { blockedUserIds } = useBlocks();
  const mutationItems = useOutboxItems("mutations");
  return filterVisiblePhotos(photos, { blockedUserIds, mutationItems });
}
