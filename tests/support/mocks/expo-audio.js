import { Platform } from "react-native";
import { FakeAndroidPlaylist } from "../nativeMedia/FakeAndroidPlaylist";
import { FakeIosPlaylist } from "../nativeMedia/FakeIosPlaylist";
import { mediaSystem } from "../nativeMedia/mediaSystem";

export { resetMediaSystem as resetMock } from "../nativeMedia/mediaSystem";

/** A test that loads a single address supplies the player. */
export const createAudioPlayer = jest.fn();

export function createAudioPlaylist({ sources }) {
  return Platform.OS === "ios"
    ? new FakeIosPlaylist(sources)
    : new FakeAndroidPlaylist(sources);
}

/** Replaces the whole mode, as the native modules do. */
export async function setAudioModeAsync(audioMode) {
  mediaSystem.audioMode = audioMode;
}
