import Slider from "@react-native-community/slider";
import { useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import {
  useMusicPlayer,
  usePlaybackField,
} from "../../lib/contexts/PlaybackContext";
import { MIN_TOUCH_SIZE, SPACING } from "../../lib/designTokens";
import { usePalette } from "../../lib/hooks/usePalette";
import { formatDuration } from "../../lib/timeLabels";
import AppText from "../AppText";

export default function SeekBar({ track, isDisabled }) {
  const palette = usePalette();
  const { seekToPosition } = useMusicPlayer();
  const elapsedSec = usePlaybackField("elapsedSec");
  const durationSec = usePlaybackField("durationSec") || track.durationSec;
  const [draggedSec, setDraggedSec] = useState(null);
  // A ref, because the first value change can arrive before the render that follows the start of a drag.
  const isDraggingRef = useRef(false);
  const displayedSec = Math.min(draggedSec ?? elapsedSec, durationSec);

  function handleSlidingStart() {
    isDraggingRef.current = true;
  }

  function handleValueChange(value) {
    const positionSec = Math.round(value);
    if (isDraggingRef.current) {
      setDraggedSec(positionSec);
    } else if (positionSec !== displayedSec) {
      // A screen reader changes the value with no start or complete event.
      seekToPosition(positionSec);
    }
  }

  function handleSlidingComplete(value) {
    isDraggingRef.current = false;
    seekToPosition(Math.round(value));
    setDraggedSec(null);
  }

  return (
    <View>
      <Slider
        tapToSeek
        accessibilityLabel="Track position"
        accessibilityValue={{
          text: `${formatDuration(displayedSec)} of ${formatDuration(durationSec)}`,
        }}
        disabled={isDisabled}
        step={1}
        value={displayedSec}
        maximumValue={durationSec}
        minimumTrackTintColor={palette.accent}
        maximumTrackTintColor={palette.inputBorder}
        thumbTintColor={palette.accent}
        onSlidingStart={handleSlidingStart}
        onValueChange={handleValueChange}
        onSlidingComplete={handleSlidingComplete}
        style={styles.slider}
      />
      <View style={styles.times}>
        <AppText variant="caption" color="secondaryText" style={styles.time}>
          {formatDuration(displayedSec)}
        </AppText>
        <AppText variant="caption" color="secondaryText" style={styles.time}>
          {`−${formatDuration(durationSec - displayedSec)}`}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  slider: { height: MIN_TOUCH_SIZE },
  times: {
    flexDirection: "row",
    justifyContent: "space-between",
    marginTop: -SPACING.xs,
  },
  time: { fontVariant: ["tabular-nums"] },
});
