import EmptyListNotice from "../components/EmptyListNotice";
import GuideList from "../components/guide/GuideList";
import CurrentTrackCard from "../components/music/CurrentTrackCard";
import PlaybackControls from "../components/music/PlaybackControls";
import TrackRow from "../components/music/TrackRow";
import ScreenContainer from "../components/ScreenContainer";
import ScreenHeader from "../components/ScreenHeader";
import StreamingNotice from "../components/StreamingNotice";
import { usePlaybackField } from "../lib/contexts/PlaybackContext";
import { useGuideCollection } from "../lib/hooks/useGuideCollection";
import {
  listDocumentsAfter,
  sortByPosition,
} from "../lib/playback/playlistOrder";

export default function MusicScreen() {
  const syncState = useGuideCollection("tracks");
  const currentTrack = usePlaybackField("track");
  const tracks = sortByPosition(syncState.documents);
  const displayedTrack = currentTrack ?? tracks[0];

  return (
    <ScreenContainer
      hasMiniPlayer={false}
      header={<ScreenHeader title="Music" subtitle="This season's tracks" />}
      footer={
        displayedTrack && (
          <PlaybackControls
            track={displayedTrack}
            isStopped={!currentTrack}
            hasNextTrack={listDocumentsAfter(tracks, displayedTrack).length > 0}
          />
        )
      }
    >
      <GuideList
        syncState={syncState}
        data={tracks}
        keyExtractor={(track) => track.id}
        renderItem={({ item }) => <TrackRow track={item} />}
        header={
          <>
            <StreamingNotice syncState={syncState} />
            {displayedTrack && <CurrentTrackCard track={displayedTrack} />}
          </>
        }
        emptyNotice={
          <EmptyListNotice
            icon="musical-notes-outline"
            title="No tracks yet"
            message="The season's playlist will appear here. Check back soon."
          />
        }
      />
    </ScreenContainer>
  );
}
