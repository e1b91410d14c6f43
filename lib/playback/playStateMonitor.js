/** iOS emits no error for a stalled stream, or for a failed last track, so both appear as endless buffering. */
const BUFFERING_TIMEOUT_MS = 20_000;

/** Accepts a status event or the playlist itself, which has the same fields. */
function isReady(status) {
  return status.isLoaded && !status.isBuffering;
}

/**
 * Derives `{ isPlaying, isBuffering }` from a native `playlist`. `isPlaying` stays true while a track buffers.
 * Calls `onTimeout` when buffering lasts BUFFERING_TIMEOUT_MS.
 */
export function createPlayStateMonitor(playlist, { onChange, onTimeout }) {
  let isPlaying = false;
  let timeoutId = null;

  function cancelTimeout() {
    clearTimeout(timeoutId);
    timeoutId = null;
  }

  function handleTimeout() {
    cancelTimeout();
    // iOS emits no status when the buffer of a paused player fills.
    if (isReady(playlist)) {
      applyStatus(playlist);
    } else {
      onTimeout();
    }
  }

  function publishState(isBuffering) {
    if (isBuffering) {
      timeoutId ??= setTimeout(handleTimeout, BUFFERING_TIMEOUT_MS);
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
    recordPlayRequest() {
      isPlaying = true;
      // Android ignores play() without an event when it is refused audio focus, as during a phone call.
      applyStatus(playlist);
    },
    recordPauseRequest() {
      isPlaying = false;
      publishState(false);
    },
  };
}
