import { StyleSheet, View } from "react-native";
import { useMusicPlayer } from "../../lib/contexts/PlaybackContext";
import { SPACING } from "../../lib/designTokens";
import RoundIconButton from "../RoundIconButton";
import StickyBar from "../StickyBar";
import PlayPauseButton from "./PlayPauseButton";
import SeekBar from "./SeekBar";

/** While `isStopped`, `track` is the one that Play starts. */
export default function PlaybackControls({ track, isStopped, hasNextTrack }) {
  const { skipToNextTrack, skipToPreviousTrack } = useMusicPlayer();

  return (
    <StickyBar>
      <View style={styles.controls}>
        <SeekBar track={track} isDisabled={isStopped} />
        <View style={styles.buttons}>
          <RoundIconButton
            icon="play-skip-back"
            label="Previous track"
            size={48}
            isDisabled={isStopped}
            onPress={skipToPreviousTrack}
          />
          <PlayPauseButton trackId={track.id} size={60} />
          <RoundIconButton
            icon="play-skip-forward"
            label="Next track"
            size={48}
            isDisabled={isStopped || !hasNextTrack}
            onPress={skipToNextTrack}
          />
        </View>
      </View>
    </StickyBar>
  );
}

const styles = StyleSheet.create({
  controls: { flex: 1, marginTop: -SPACING.sm },
  buttons: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.xl,
  },
});
