import { createAudioPlayer } from "expo-audio";

const LOAD_TIMEOUT_MS = 20_000;

/** Returns null while the player is still loading. */
function getLoadResult({ error, isLoaded, isLive, duration }) {
  if (error) {
    return { outcome: "unplayable" };
  }
  if (isLoaded && isLive) {
    return { outcome: "liveStream" };
  }
  return isLoaded && duration > 0
    ? { outcome: "loaded", durationSec: Math.max(1, Math.round(duration)) }
    : null;
}

/**
 * Loads an audio or video address without starting playback. Resolves with `{ outcome: "loaded", durationSec }`,
 * or with the outcome "unplayable", "liveStream" or "timeout".
 *
 * expo-audio wraps the same system players as expo-video, whose release on iOS would clear the music's lock-screen controls.
 */
export function loadMediaUrl(uri, { timeoutMs = LOAD_TIMEOUT_MS } = {}) {
  const player = createAudioPlayer({ uri });

  return new Promise((resolve) => {
    const timeoutId = setTimeout(
      () => finishLoading({ outcome: "timeout" }),
      timeoutMs,
    );
    const subscription = player.addListener(
      "playbackStatusUpdate",
      (status) => {
        const result = getLoadResult(status);
        if (result) {
          finishLoading(result);
        }
      },
    );

    function finishLoading(result) {
      clearTimeout(timeoutId);
      subscription.remove();
      player.release();
      resolve(result);
    }
  });
}
