import EmptyListNotice from "../../components/EmptyListNotice";
import GuideList from "../../components/guide/GuideList";
import ScreenContainer from "../../components/ScreenContainer";
import ScreenHeader from "../../components/ScreenHeader";
import StreamingNotice from "../../components/StreamingNotice";
import VideoCard from "../../components/videos/VideoCard";
import { useGuideCollection } from "../../lib/hooks/useGuideCollection";
import { sortByPosition } from "../../lib/playback/playlistOrder";

export default function VideoListScreen() {
  const syncState = useGuideCollection("videos");

  return (
    <ScreenContainer
      header={<ScreenHeader title="Videos" subtitle="See what it's like" />}
    >
      <GuideList
        syncState={syncState}
        data={sortByPosition(syncState.documents)}
        keyExtractor={(video) => video.id}
        renderItem={({ item }) => <VideoCard video={item} />}
        header={<StreamingNotice syncState={syncState} />}
        emptyNotice={
          <EmptyListNotice
            icon="videocam-outline"
            title="No videos yet"
            message="Clips from around the resort will appear here. Check back soon."
          />
        }
      />
    </ScreenContainer>
  );
}
