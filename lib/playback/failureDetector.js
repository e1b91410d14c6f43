import { Platform } from "react-native";
import { reportError } from "../reportError";
import { loadMediaUrl } from "./mediaLoading";

async function isTrackUnplayable(track) {
  const { outcome } = await loadMediaUrl(track.audioUrl);
  return outcome === "unplayable";
}

/**
 * An iOS playlist removes a failed item with no error event, so a failure looks like a lock-screen skip or,
 * for the last track, like buffering. A separate player does report errors, so it loads the suspected track.
 * Android reports its own errors, and is never probed.
 */
export function createFailureDetector({ onFailure }) {
  const pendingTrackIds = new Set();

  /** Calls `onFailure(track)` if `track.audioUrl` cannot be loaded. Ignores a track whose probe is pending. */
  async function probeTrack(track) {
    if (Platform.OS !== "ios" || pendingTrackIds.has(track.id)) {
      return;
    }
    pendingTrackIds.add(track.id);
    const isUnplayable = await isTrackUnplayable(track).catch(reportError);
    pendingTrackIds.delete(track.id);
    if (isUnplayable) {
      onFailure(track);
    }
  }

  return { probeTrack };
}
