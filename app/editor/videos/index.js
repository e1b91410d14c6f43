import { useRouter } from "expo-router";
import CompactRow from "../../../components/CompactRow";
import OrderedListScreen from "../../../components/editor/OrderedListScreen";

const EMPTY_NOTICE = {
  icon: "videocam",
  title: "No videos",
  message: "Tap + to add the first one.",
};

export default function EditorVideoListScreen() {
  const router = useRouter();

  return (
    <OrderedListScreen
      collectionName="videos"
      title="Videos"
      noun="video"
      renderItem={({ item: video }) => (
        <CompactRow
          title={video.title}
          imageUrl={video.thumbnailUrl}
          fallbackIcon="videocam"
          onPress={() => router.navigate(`/editor/videos/${video.id}`)}
        />
      )}
      emptyNotice={EMPTY_NOTICE}
      onCreate={() => router.navigate("/editor/videos/new")}
    />
  );
}
