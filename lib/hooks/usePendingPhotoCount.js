import { usePendingPhotos } from "./usePendingPhotos";

/** Returns undefined until the count is known. */
export function usePendingPhotoCount() {
  return usePendingPhotos().data?.length;
}
