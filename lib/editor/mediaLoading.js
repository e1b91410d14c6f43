// Loads an address with the same player that holidaymakers use, without starting playback.
import { createAudioPlayer } from "expo-audio";
import { createVideoPlayer } from "expo-video";

const LOAD_TIMEOUT_MS = 20_000;

/** Resolves with the first result that `readResult` returns for an `eventName` event, then releases `player`. */
function waitForLoadResult(
  player,
  { eventName, readResult, timeoutMs = LOAD_TIMEOUT_MS },
) {
  return new Promise((resolve) => {
    const timeoutId = setTimeout(
      () => finishLoading({ outcome: "timeout" }),
      timeoutMs,
    );
    const subscription = player.addListener(eventName, (event) => {
      const result = readResult(event);
      if (result) {
        finishLoading(result);
      }
    });

    function finishLoading(result) {
      clearTimeout(timeoutId);
      subscription.remove();
      player.release();
      resolve(result);
    }
  });
}

function readAudioResult({ error, isLoaded, isLive, duration }) {
  // A live stream has no duration, and the playlist would never advance past it.
  if (error || (isLoaded && isLive)) {
    return { outcome: "unplayable" };
  }
  return isLoaded && duration > 0
    ? { outcome: "loaded", durationSec: Math.max(1, Math.round(duration)) }
    : null;
}

function readVideoResult({ status }) {
  if (status === "error") {
    return { outcome: "unplayable" };
  }
  return status === "readyToPlay" ? { outcome: "loaded" } : null;
}

/** Resolves with `{ outcome: "loaded", durationSec }`, or with the outcome "unplayable" or "timeout". */
export function loadAudioUrl(uri, { timeoutMs } = {}) {
  return waitForLoadResult(createAudioPlayer({ uri }), {
    eventName: "playbackStatusUpdate",
    readResult: readAudioResult,
    timeoutMs,
  });
}

/** Resolves with `{ outcome }`, which is "loaded", "unplayable" or "timeout". */
export function loadVideoUrl(uri, { timeoutMs } = {}) {
  return waitForLoadResult(createVideoPlayer({ uri }), {
    eventName: "statusChange",
    readResult: readVideoResult,
    timeoutMs,
  });
}
