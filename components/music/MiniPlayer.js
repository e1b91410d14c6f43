import { useRouter } from "expo-router";
import { StyleSheet, View } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import {
  useMusicPlayer,
  usePlaybackField,
} from "../../lib/contexts/PlaybackContext";
import { SPACING } from "../../lib/designTokens";
import { useThemedStyles } from "../../lib/hooks/useThemedStyles";
import { BUFFERING_LABEL } from "../../lib/playback/playbackLabels";
import PressableControl from "../PressableControl";
import RoundIconButton from "../RoundIconButton";
import TitleBlock from "../TitleBlock";
import MiniPlayerProgress from "./MiniPlayerProgress";
import PlayPauseButton from "./PlayPauseButton";
import TrackArtwork from "./TrackArtwork";

/** Takes its own height in the layout, so it covers nothing. It gives that height up while the keyboard is open. */
export default function MiniPlayer() {
  const styles = useThemedStyles(createStyles);
  const router = useRouter();
  const { stopPlayback } = useMusicPlayer();
  const track = usePlaybackField("track");
  const isBuffering = usePlaybackField("isBuffering");
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);

  if (!track || isKeyboardVisible) {
    return null;
  }
  return (
    <View testID="mini-player" style={styles.player}>
      <MiniPlayerProgress />
      <View style={styles.controls}>
        <PressableControl
          label="Open Music"
          aria-valuetext={`${track.title}, ${track.artist}`}
          onPress={() => router.navigate("/music")}
          style={styles.track}
        >
          <TrackArtwork track={track} size={40} />
          <TitleBlock
            variant="bodyBold"
            numberOfLines={1}
            title={track.title}
            subtitle={isBuffering ? BUFFERING_LABEL : track.artist}
          />
        </PressableControl>
        <PlayPauseButton trackId={track.id} size={40} />
        <RoundIconButton
          variant="subtle"
          icon="close"
          label="Stop the music"
          onPress={stopPlayback}
        />
      </View>
    </View>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    player: { backgroundColor: palette.card },
    controls: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.xs,
      paddingRight: SPACING.sm,
    },
    track: {
      flex: 1,
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.md,
      padding: SPACING.sm,
      paddingLeft: SPACING.lg,
    },
  });
}
