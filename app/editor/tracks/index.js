import { useRouter } from "expo-router";
import CompactRow from "../../../components/CompactRow";
import OrderedListScreen from "../../../components/editor/OrderedListScreen";
import { formatDuration } from "../../../lib/timeLabels";

const EMPTY_NOTICE = {
  icon: "musical-notes",
  title: "No tracks",
  message: "Tap + to start the season's playlist.",
};

export default function EditorTrackListScreen() {
  const router = useRouter();

  return (
    <OrderedListScreen
      collectionName="tracks"
      title="Music"
      noun="track"
      renderItem={({ item: track }) => (
        <CompactRow
          title={track.title}
          subtitle={`${track.artist} · ${formatDuration(track.durationSec)}`}
          imageUrl={track.artworkUrl}
          fallbackIcon="musical-notes"
          onPress={() => router.navigate(`/editor/tracks/${track.id}`)}
        />
      )}
      emptyNotice={EMPTY_NOTICE}
      onCreate={() => router.navigate("/editor/tracks/new")}
    />
  );
}
