import { StyleSheet, View } from "react-native";
import { usePlaybackField } from "../../lib/contexts/PlaybackContext";
import { useThemedStyles } from "../../lib/hooks/useThemedStyles";

export default function MiniPlayerProgress() {
  const styles = useThemedStyles(createStyles);
  const elapsedSec = usePlaybackField("elapsedSec");
  const durationSec = usePlaybackField("durationSec");
  const elapsedPercent = Math.min(100, (100 * elapsedSec) / durationSec);

  return (
    <View style={styles.bar}>
      <View style={[styles.elapsed, { width: `${elapsedPercent}%` }]} />
    </View>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    bar: { height: 2, backgroundColor: palette.border },
    elapsed: { height: "100%", backgroundColor: palette.accent },
  });
}
