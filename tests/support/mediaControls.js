// What the network, the operating system and the user do to the native players, outside the app's code.
import { mediaSystem } from "./nativeMedia/mediaSystem";

function listAudiblePlaylists() {
  return [...mediaSystem.playlists].filter((playlist) => playlist.playing);
}

function listPlayingVideoPlayers() {
  return [...mediaSystem.videoPlayers].filter((player) => player.playing);
}

function getAudiblePlaylist() {
  const playlists = listAudiblePlaylists();
  if (playlists.length !== 1) {
    throw new Error(`Expected 1 playing playlist, found ${playlists.length}`);
  }
  return playlists[0];
}

function getFileName(url) {
  return url.split("/").at(-1);
}

/** Returns the file name of every track and video that is playing. */
export function listPlayingFiles() {
  return [
    ...listAudiblePlaylists().map(
      ({ sources, currentIndex }) => sources[currentIndex].uri,
    ),
    ...listPlayingVideoPlayers().map(({ uri }) => uri),
  ].map(getFileName);
}

export function listRequestedFiles() {
  return mediaSystem.requestedUrls.map(getFileName);
}

/** Sets the result of later requests for `url`. `fault` is "error", "immediate-error" (video only), "stall" or null. */
export function setStreamFault(url, fault) {
  mediaSystem.faultsByUrl.set(url, fault);
}

export function getAudioPosition() {
  return getAudiblePlaylist().currentTime;
}

/** Emits one periodic status update, `seconds` later in the track. */
export function advanceAudio(seconds) {
  const playlist = getAudiblePlaylist();
  playlist.currentTime += seconds;
  playlist.emitStatus();
}

export function finishTrack() {
  getAudiblePlaylist().finishItem();
}

export function failPlayingStream() {
  [...listAudiblePlaylists(), ...listPlayingVideoPlayers()].forEach((player) =>
    player.failItem(),
  );
}

/** Empties the playing track's buffer, and returns a function that refills it. */
export function stallTrack() {
  const playlist = getAudiblePlaylist();
  playlist.setItemState("stalled");
  return () => playlist.setItemState("ready");
}

/** expo-audio pauses in the background unless the audio mode allows playback there. */
export function lockPhone() {
  if (!mediaSystem.audioMode?.shouldPlayInBackground) {
    listAudiblePlaylists().forEach((playlist) => playlist.pause());
  }
}

/** `command` is "play", "pause", "next" or "previous". It acts on the native playlist directly. */
export function pressLockScreenControl(command) {
  const { playlist, options, hasPlayPauseHandlers } = mediaSystem.lockScreen;
  const isShown = {
    play: hasPlayPauseHandlers,
    pause: hasPlayPauseHandlers,
    next: options.showNextTrack,
    previous: options.showPreviousTrack,
  }[command];
  if (!isShown) {
    throw new Error(`The lock screen has no "${command}" control`);
  }
  playlist[command]();
}

/** Interrupts the playing track, and returns a function that ends the call and resumes it. */
export function startPhoneCall() {
  const playlist = getAudiblePlaylist();
  mediaSystem.isPhoneCallActive = true;
  playlist.pause();
  return () => {
    mediaSystem.isPhoneCallActive = false;
    playlist.play();
  };
}
