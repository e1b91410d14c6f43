import { Platform } from "react-native";
import { FakeAndroidPlaylist } from "../nativeMedia/FakeAndroidPlaylist";
import { FakeAudioPlayer } from "../nativeMedia/FakeAudioPlayer";
import { FakeIosPlaylist } from "../nativeMedia/FakeIosPlaylist";
import { mediaSystem } from "../nativeMedia/mediaSystem";

export { resetMediaSystem as resetMock } from "../nativeMedia/mediaSystem";

export const createAudioPlayer = jest.fn(
  (source) => new FakeAudioPlayer(source),
);

export function createAudioPlaylist({ sources }) {
  return Platform.OS === "ios"
    ? new FakeIosPlaylist(sources)
    : new FakeAndroidPlaylist(sources);
}

/** Replaces the whole mode, as the native modules do. */
export async function setAudioModeAsync(audioMode) {
  mediaSystem.audioMode = audioMode;
}
