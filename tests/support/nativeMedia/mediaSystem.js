// The operating system's media state, which the expo-audio and expo-video mocks share.
function createInitialState() {
  return {
    audioMode: null,
    /** `{ playlist, metadata, options }` of the playlist that holds the lock screen. */
    lockScreen: null,
    /** Android: how often the playback service left the foreground. */
    serviceStopCount: 0,
    isPhoneCallActive: false,
    /** The native objects that have not been released. */
    playlists: new Set(),
    videoPlayers: new Set(),
    faultsByUrl: new Map(),
    requestedUrls: [],
  };
}

export const mediaSystem = createInitialState();

/** Records a request for `url`, and returns "ready", "error" or "stall". */
export function requestStream(url) {
  mediaSystem.requestedUrls.push(url);
  return mediaSystem.faultsByUrl.get(url) ?? "ready";
}

export function resetMediaSystem() {
  Object.assign(mediaSystem, createInitialState());
}
