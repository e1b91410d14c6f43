// Runs the music player in the unit project, which has neither React Native nor the library mocks.
import { Platform } from "react-native";
import { createMusicPlayer } from "../../lib/playback/musicPlayer";
import { resetMediaSystem } from "./nativeMedia/mediaSystem";
import { buildTrack } from "./playlistData";

jest.mock("react-native", () => ({ Platform: {} }));
jest.mock("expo-audio", () => require("./mocks/expo-audio"));

export function describeEachPlatform(defineTests) {
  describe.each(["ios", "android"])("on %s", (platform) => {
    beforeEach(() => {
      Platform.OS = platform;
      jest.useFakeTimers();
      resetMediaSystem();
    });
    afterEach(() => jest.useRealTimers());
    defineTests();
  });
}

/** Returns tracks in the order of `titles`. A track's id is its title. */
export function buildTracks(titles) {
  return titles.map((title, position) => ({
    id: title,
    ...buildTrack(title, position),
  }));
}

export function flushNativeEvents() {
  jest.advanceTimersByTime(100);
}

/** Also settles the promises of the probes that confirm a failure on iOS. */
export function flushProbes() {
  return jest.advanceTimersByTimeAsync(100);
}

/** Starts `startTitle` in the playlist Alpha, Beta, Gamma. `failedTitles` collects the reported errors. */
export function startMusicPlayer(startTitle) {
  const failedTitles = [];
  const player = createMusicPlayer({
    onTrackError: (track) => failedTitles.push(track.title),
  });
  player.setTracks(buildTracks(["Alpha", "Beta", "Gamma"]));
  player.toggleTrack(startTitle);
  flushNativeEvents();
  return { ...player, getState: player.store.getState, failedTitles };
}
