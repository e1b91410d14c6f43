import { setAudioModeAsync } from "expo-audio";
import { reportError } from "../reportError";

// A call resets every field that it omits.
const AUDIO_MODE = {
  playsInSilentMode: true,
  shouldPlayInBackground: true,
  // Lock-screen controls require exclusive audio. With "doNotMix", Android resumes the interrupted app at every pause or skip.
  interruptionMode: "doNotMixPersistent",
};

const LOCK_SCREEN_OPTIONS = {
  showNextTrack: true,
  showPreviousTrack: true,
  showSeekForward: false,
  showSeekBackward: false,
  // iOS otherwise treats a track that has not loaded yet as a live stream, and removes the seek bar.
  isLiveStream: false,
};

function buildLockScreenMetadata({ title, artist, artworkUrl }) {
  return artworkUrl ? { title, artist, artworkUrl } : { title, artist };
}

/** Must precede every `play()`: on iOS, a video player replaces the audio mode and clears the lock screen. */
export function activateAudioSession(playlist, track) {
  setAudioModeAsync(AUDIO_MODE).catch(reportError);
  playlist.setActiveForLockScreen(
    true,
    buildLockScreenMetadata(track),
    LOCK_SCREEN_OPTIONS,
  );
}

export function updateLockScreenTrack(playlist, track) {
  playlist.updateLockScreenMetadata(buildLockScreenMetadata(track));
}
