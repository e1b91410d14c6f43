/** iOS emits no error for a stalled stream, which buffers indefinitely. */
const BUFFERING_TIMEOUT_MS = 20_000;

/** A timer that is later than this was held while the app was suspended. */
const MAX_TIMER_DELAY_MS = 5_000;

/** Accepts a status event or the playlist itself, which has the same fields. */
function isReady(status) {
  return status.isLoaded && !status.isBuffering;
}

/**
 * Plays and pauses a native `playlist`, and derives `{ isPlaying, isBuffering }` from it.
 * `isPlaying` stays true while a track buffers. Calls `onTimeout` when buffering lasts BUFFERING_TIMEOUT_MS.
 */
export function createPlayStateMonitor(playlist, { onChange, onTimeout }) {
  let isPlaying = false;
  let timeoutId = null;

  function cancelTimeout() {
    clearTimeout(timeoutId);
    timeoutId = null;
  }

  function pausePlayback() {
    playlist.pause();
    isPlaying = false;
    publishState(false);
  }

  function handleTimeout(dueAt) {
    cancelTimeout();
    // iOS emits no status when the buffer of a paused player fills.
    if (isReady(playlist)) {
      applyStatus(playlist);
    } else if (Date.now() - dueAt > MAX_TIMER_DELAY_MS) {
      // A lock-screen pause during buffering emits no status, and opening the app must not start the next track.
      pausePlayback();
    } else {
      onTimeout();
    }
  }

  function publishState(isBuffering) {
    if (isBuffering) {
      const dueAt = Date.now() + BUFFERING_TIMEOUT_MS;
      timeoutId ??= setTimeout(handleTimeout, BUFFERING_TIMEOUT_MS, dueAt);
    } else {
      cancelTimeout();
    }
    onChange({ isPlaying, isBuffering });
  }

  /** While a track buffers, `status.playing` is false on iOS and stale on Android, so the last value holds. */
  function applyStatus(status, { hasPositionAdvanced = false } = {}) {
    const isConclusive =
      isReady(status) || (status.playing && hasPositionAdvanced);
    if (isConclusive) {
      isPlaying = status.playing;
    }
    publishState(isPlaying && !isConclusive);
  }

  return {
    applyStatus,
    cancelTimeout,
    pausePlayback,
    startPlayback() {
      playlist.play();
      isPlaying = true;
      // Android ignores play() without an event when it is refused audio focus, as during a phone call.
      applyStatus(playlist);
    },
  };
}
