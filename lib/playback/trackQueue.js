import { createAudioPlaylist } from "expo-audio";
import { reportError } from "../reportError";
import { activateAudioSession, updateLockScreenTrack } from "./audioSession";
import { createFailureDetector } from "./failureDetector";
import { createPlayStateMonitor } from "./playStateMonitor";
import { listDocumentsAfter } from "./playlistOrder";

/** The last periodic status of a track that plays to its end is within this many seconds of its duration. */
const END_TOLERANCE_SEC = 2;

function buildAudioSource(track) {
  return { uri: track.audioUrl };
}

/**
 * Wraps one native playlist of `tracks`, paused at `startIndex`. `onChange` receives the changed state fields.
 * `onSkippedError(track)` reports a failed track that the playlist has already left, and `onFatalError(track)`
 * one from which it cannot continue.
 */
export function createTrackQueue({
  tracks,
  startIndex,
  onChange,
  onSkippedError,
  onFatalError,
  onFinish,
}) {
  const playlist = createAudioPlaylist({
    sources: tracks.map(buildAudioSource),
  });
  let queuedTracks = tracks;
  let currentIndex = startIndex;
  let hasReachedStartIndex = false;
  let hasReachedTrackEnd = false;
  let isActive = true;
  let positionSec = 0;

  const playStateMonitor = createPlayStateMonitor(playlist, {
    onChange,
    onTimeout: () => onFatalError(queuedTracks[currentIndex]),
  });

  const { probeTrack } = createFailureDetector({
    onFailure: handleProbeFailure,
  });

  function handleProbeFailure(track) {
    if (track.id !== queuedTracks[currentIndex].id) {
      onSkippedError(track);
    } else if (isActive && !playlist.isLoaded) {
      onFatalError(track);
    }
  }

  function activateSession() {
    activateAudioSession(playlist, queuedTracks[currentIndex]);
  }

  function publishTrackStart() {
    const track = queuedTracks[currentIndex];
    onChange({ track, elapsedSec: 0, durationSec: track.durationSec });
  }

  function handleIndexChange(nextIndex) {
    const firstSkippedIndex = currentIndex + (hasReachedTrackEnd ? 1 : 0);
    queuedTracks.slice(firstSkippedIndex, nextIndex).forEach(probeTrack);
    currentIndex = nextIndex;
    hasReachedTrackEnd = false;
    playStateMonitor.cancelTimeout();
    updateLockScreenTrack(playlist, queuedTracks[currentIndex]);
    publishTrackStart();
  }

  function handleProgress(status) {
    if (!status.isLoaded && currentIndex === queuedTracks.length - 1) {
      probeTrack(queuedTracks[currentIndex]);
    }
    playStateMonitor.applyStatus(status, {
      hasPositionAdvanced: status.currentTime > positionSec,
    });
    // iOS reports NaN when the queue has no current item.
    positionSec = Math.max(status.currentTime || 0, 0);
    hasReachedTrackEnd =
      status.duration > 0 && status.duration - positionSec < END_TOLERANCE_SEC;
    onChange({
      elapsedSec: Math.floor(positionSec),
      durationSec:
        Math.round(status.duration) || queuedTracks[currentIndex].durationSec,
    });
  }

  function handleStatus(status) {
    // Events are asynchronous, so one can describe the playlist before skipTo() or remove().
    hasReachedStartIndex ||= status.currentIndex === startIndex;
    if (!hasReachedStartIndex || !queuedTracks[status.currentIndex]) {
      return;
    }
    if (status.currentIndex !== currentIndex) {
      handleIndexChange(status.currentIndex);
    }
    if (status.error) {
      onFatalError(queuedTracks[currentIndex]);
    } else if (status.didJustFinish) {
      onFinish();
    } else {
      handleProgress(status);
    }
  }

  /** Replaces only the items after the current one, because iOS restarts the track for any other change. */
  function updateTracks(latestTracks) {
    const retainedTracks = queuedTracks
      .slice(0, playlist.currentIndex + 1)
      .map((track) => latestTracks.find(({ id }) => id === track.id) ?? track);
    const upcomingTracks = listDocumentsAfter(
      latestTracks,
      retainedTracks.at(-1),
    );
    for (
      let index = queuedTracks.length - 1;
      index >= retainedTracks.length;
      index -= 1
    ) {
      playlist.remove(index);
    }
    upcomingTracks.forEach((track) => playlist.add(buildAudioSource(track)));
    queuedTracks = [...retainedTracks, ...upcomingTracks];
    updateLockScreenTrack(playlist, retainedTracks.at(-1));
    onChange({ track: retainedTracks.at(-1) });
  }

  const statusSubscription = playlist.addListener(
    "playlistStatusUpdate",
    handleStatus,
  );
  publishTrackStart();
  playlist.skipTo(startIndex);

  return {
    activateSession,
    updateTracks,
    startPlayback() {
      activateSession();
      playStateMonitor.startPlayback();
    },
    pausePlayback: playStateMonitor.pausePlayback,
    seekToPosition(elapsedSec) {
      playlist.seekTo(elapsedSec).catch(reportError);
      onChange({ elapsedSec });
    },
    /** Stops the audio, its download and the state updates, and keeps the lock-screen controls. */
    deactivateQueue() {
      isActive = false;
      statusSubscription.remove();
      playStateMonitor.cancelTimeout();
      playlist.clear();
    },
    /** destroy() only unregisters a playlist; release() frees its native player. */
    releaseQueue() {
      playlist.destroy();
      playlist.release();
    },
  };
}
