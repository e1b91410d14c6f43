import { useLocalSearchParams, useNavigation } from "expo-router";
import { useState } from "react";
import MissingDocumentScreen from "../../components/guide/MissingDocumentScreen";
import VideoErrorScreen from "../../components/videos/VideoErrorScreen";
import VideoPlayerLayout from "../../components/videos/VideoPlayerLayout";
import VideoStream from "../../components/videos/VideoStream";
import { useToastMessage } from "../../lib/contexts/OverlayContext";
import { useGuideCollection } from "../../lib/hooks/useGuideCollection";
import { STREAM_ERROR_TITLE } from "../../lib/playback/playbackLabels";
import {
  listDocumentsAfter,
  sortByPosition,
} from "../../lib/playback/playlistOrder";

export default function VideoPlayerScreen() {
  const { id } = useLocalSearchParams();
  const navigation = useNavigation();
  const showToast = useToastMessage();
  const syncState = useGuideCollection("videos");
  const [failedVideoId, setFailedVideoId] = useState(null);
  const video = syncState.documentsById.get(id);

  if (!video) {
    return (
      <MissingDocumentScreen
        title="Video"
        noun="video"
        syncState={syncState}
        listLabel="See all videos"
        listPath="/videos"
      />
    );
  }
  if (failedVideoId === id) {
    return (
      <VideoErrorScreen
        title={video.title}
        onRetry={() => setFailedVideoId(null)}
      />
    );
  }

  const videos = sortByPosition(syncState.documents);
  const nextVideoId = listDocumentsAfter(videos, video)[0]?.id;

  function playNextVideo() {
    navigation.setParams({ id: nextVideoId });
  }

  function handleStreamError() {
    // Offline, every later video would fail too.
    if (nextVideoId && !syncState.isOffline) {
      showToast({
        kind: "error",
        title: STREAM_ERROR_TITLE,
        message: video.title,
      });
      playNextVideo();
    } else {
      setFailedVideoId(id);
    }
  }

  return (
    <VideoPlayerLayout
      title={video.title}
      onNextPress={nextVideoId && playNextVideo}
    >
      <VideoStream key={id} video={video} onError={handleStreamError} />
    </VideoPlayerLayout>
  );
}
