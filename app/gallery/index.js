import PhotoGridScreen from "../../components/gallery/PhotoGridScreen";
import { useGalleryFeed } from "../../lib/hooks/usePhotoFeeds";

export default function GalleryScreen() {
  return (
    <PhotoGridScreen
      title="Gallery"
      subtitle="Shared by holidaymakers"
      emptyMessage="Be the first to share one."
      feed={useGalleryFeed()}
      feedName="gallery"
    />
  );
}
