import { createStore, mergeState } from "../offline/store";
import { listDocumentsAfter, listDocumentsBefore } from "./playlistOrder";
import { createTrackQueue } from "./trackQueue";

const STOPPED_STATE = {
  track: null,
  isPlaying: false,
  isBuffering: false,
  elapsedSec: 0,
  durationSec: 0,
};

/** From this position on, "previous" restarts the current track. */
const RESTART_THRESHOLD_SEC = 3;

/** Returns the playback commands and a `store` shaped like STOPPED_STATE. `onTrackError` receives each failed track. */
export function createMusicPlayer({ onTrackError }) {
  const store = createStore(STOPPED_STATE);
  let tracks = [];
  let queue = null;
  let previousQueue = null;

  function stopPlayback() {
    queue?.deactivateQueue();
    previousQueue?.releaseQueue();
    queue?.releaseQueue();
    queue = null;
    previousQueue = null;
    store.setState(STOPPED_STATE);
  }

  /** Always creates a queue, because an Android playlist stays idle after an error. */
  function loadTrack(trackId, { shouldPlay }) {
    const startIndex = tracks.findIndex(({ id }) => id === trackId);
    if (startIndex === -1) {
      return;
    }
    // Android binds a new playlist to its foreground service asynchronously. Releasing the replaced one
    // now would stop the service, which an app in the background may not start again.
    previousQueue?.releaseQueue();
    previousQueue = queue;
    previousQueue?.deactivateQueue();

    queue = createTrackQueue({
      tracks,
      startIndex,
      onChange: (fields) => mergeState(store, fields),
      onSkippedError: onTrackError,
      onFatalError: handleFatalError,
      onFinish: stopPlayback,
    });
    if (shouldPlay) {
      queue.startPlayback();
    } else {
      queue.activateSession();
    }
  }

  /** Pauses or resumes `trackId` if it is the current track, and otherwise plays it from the start. */
  function toggleTrack(trackId) {
    const { track, isPlaying } = store.getState();
    if (track?.id !== trackId) {
      loadTrack(trackId, { shouldPlay: true });
    } else if (isPlaying) {
      queue.pausePlayback();
    } else {
      queue.startPlayback();
    }
  }

  /** Never wraps around, so a playlist in which every track fails stops after one pass. */
  function skipToNextTrack() {
    const { track, isPlaying } = store.getState();
    const [nextTrack] = listDocumentsAfter(tracks, track);
    if (nextTrack) {
      loadTrack(nextTrack.id, { shouldPlay: isPlaying });
    } else {
      stopPlayback();
    }
  }

  function skipToPreviousTrack() {
    const { track, isPlaying, elapsedSec } = store.getState();
    const previousTrack = listDocumentsBefore(tracks, track).at(-1);
    if (previousTrack && elapsedSec < RESTART_THRESHOLD_SEC) {
      loadTrack(previousTrack.id, { shouldPlay: isPlaying });
    } else {
      queue.seekToPosition(0);
    }
  }

  function handleFatalError(track) {
    onTrackError(track);
    skipToNextTrack();
  }

  return {
    store,
    toggleTrack,
    stopPlayback,
    // A press can arrive just after the last track has ended.
    skipToNextTrack: () => queue && skipToNextTrack(),
    skipToPreviousTrack: () => queue && skipToPreviousTrack(),
    pausePlayback: () => queue?.pausePlayback(),
    restoreAudioSession: () => queue?.activateSession(),
    seekToPosition: (elapsedSec) => queue?.seekToPosition(elapsedSec),
    setTracks(sortedTracks) {
      tracks = sortedTracks;
      queue?.updateTracks(sortedTracks);
    },
  };
}
