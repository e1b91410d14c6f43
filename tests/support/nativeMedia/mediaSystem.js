export const STREAM_DURATION_SEC = 180;

// The operating system's media state, which the expo-audio and expo-video mocks share.
function createInitialState() {
  return {
    audioMode: null,
    /** `{ playlist, metadata, options, hasPlayPauseHandlers }` of the playlist that holds the lock screen. */
    lockScreen: null,
    /** Android: how often the playback service left the foreground. */
    serviceStopCount: 0,
    isPhoneCallActive: false,
    /** The native objects that have not been released. */
    playlists: new Set(),
    videoPlayers: new Set(),
    faultsByUrl: new Map(),
    /** The addresses that playlists and video players loaded. */
    requestedUrls: [],
    /** The addresses that single audio players loaded. */
    probedUrls: [],
  };
}

export const mediaSystem = createInitialState();

/** Returns "ready", or the fault that setStreamFault set for `url`. */
export function getStreamOutcome(url) {
  return mediaSystem.faultsByUrl.get(url) ?? "ready";
}

/** Records a request for `url`, and returns its outcome. */
export function requestStream(url) {
  mediaSystem.requestedUrls.push(url);
  return getStreamOutcome(url);
}

export function resetMediaSystem() {
  Object.assign(mediaSystem, createInitialState());
}
