import { useLocalSearchParams } from "expo-router";
import PhotoFeedViewer from "../../components/gallery/PhotoFeedViewer";
import {
  useGalleryFeed,
  useLatestPhotoFeed,
  useOwnPhotoFeed,
} from "../../lib/hooks/usePhotoFeeds";

function GalleryViewer({ photoId, pagingOptions }) {
  return (
    <PhotoFeedViewer
      feed={useGalleryFeed(pagingOptions)}
      initialPhotoId={photoId}
    />
  );
}

function OwnPhotoViewer({ photoId, pagingOptions }) {
  return (
    <PhotoFeedViewer
      feed={useOwnPhotoFeed(pagingOptions)}
      initialPhotoId={photoId}
    />
  );
}

function LatestPhotoViewer({ photoId }) {
  return (
    <PhotoFeedViewer feed={useLatestPhotoFeed()} initialPhotoId={photoId} />
  );
}

/** `feedName` and `limitCount` identify the listener of the screen that opened the viewer, so opening it reads nothing. */
export default function PhotoViewerScreen() {
  const { id, feedName, limitCount } = useLocalSearchParams();
  const viewerProps = {
    photoId: id,
    pagingOptions: /^\d{1,4}$/.test(limitCount)
      ? { initialLimitCount: Number(limitCount) }
      : undefined,
  };

  if (feedName === "own") return <OwnPhotoViewer key={id} {...viewerProps} />;
  if (feedName === "latest")
    return <LatestPhotoViewer key={id} {...viewerProps} />;
  return <GalleryViewer key={id} {...viewerProps} />;
}
