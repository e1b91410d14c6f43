import PhotoGridScreen from "../../components/gallery/PhotoGridScreen";
import { useOwnPhotoFeed } from "../../lib/hooks/usePhotoFeeds";

export default function OwnPhotosScreen() {
  return (
    <PhotoGridScreen
      title="My photos"
      subtitle="Everything you've added"
      emptyMessage="Photos that you add to the gallery appear here."
      feed={useOwnPhotoFeed()}
      feedName="own"
    />
  );
}
