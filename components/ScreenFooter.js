import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { usePlaybackField } from "../lib/contexts/PlaybackContext";
import { usePalette } from "../lib/hooks/usePalette";
import MiniPlayer from "./music/MiniPlayer";

/** The mini-player, then `children`, then the bottom inset in the colour of whatever is above it. */
export default function ScreenFooter({ hasMiniPlayer, children }) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const isMiniPlayerVisible =
    usePlaybackField("track") !== null && hasMiniPlayer;
  const backgroundColor =
    children || isMiniPlayerVisible ? palette.card : palette.page;

  return (
    <View style={{ paddingBottom: insets.bottom, backgroundColor }}>
      {isMiniPlayerVisible && <MiniPlayer />}
      {children}
    </View>
  );
}
