import { useReleasingSharedObject } from "expo-modules-core";
import { View } from "react-native";
import { FakeVideoPlayer } from "../nativeMedia/FakeVideoPlayer";

export { resetMediaSystem as resetMock } from "../nativeMedia/mediaSystem";

export function useVideoPlayer(source) {
  return useReleasingSharedObject(
    () => new FakeVideoPlayer(source),
    [source.uri],
  );
}

export function VideoView({ player, ...viewProps }) {
  player.assertNotReleased();
  return <View {...viewProps} />;
}
