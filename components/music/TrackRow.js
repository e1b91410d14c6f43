import { memo } from "react";
import { StyleSheet } from "react-native";
import { useMusicPlayer } from "../../lib/contexts/PlaybackContext";
import { SPACING } from "../../lib/designTokens";
import { useStoreState } from "../../lib/hooks/useStoreState";
import { useThemedStyles } from "../../lib/hooks/useThemedStyles";
import { BUFFERING_LABEL } from "../../lib/playback/playbackLabels";
import { formatDuration } from "../../lib/timeLabels";
import AppIcon from "../AppIcon";
import AppText from "../AppText";
import SurfaceCard from "../SurfaceCard";
import TitleBlock from "../TitleBlock";
import TrackArtwork from "./TrackArtwork";

function TrackRow({ track }) {
  const styles = useThemedStyles(createStyles);
  const { store, toggleTrack } = useMusicPlayer();
  const isCurrent = useStoreState(
    store,
    (state) => state.track?.id === track.id,
  );
  const isPlaying = useStoreState(
    store,
    (state) => isCurrent && state.isPlaying,
  );
  const isBuffering = useStoreState(
    store,
    (state) => isCurrent && state.isBuffering,
  );

  return (
    <SurfaceCard
      label={`${isPlaying ? "Pause" : "Play"} ${track.title} by ${track.artist}`}
      aria-selected={isCurrent}
      onPress={() => toggleTrack(track.id)}
      style={[styles.row, isCurrent && styles.currentRow]}
    >
      <TrackArtwork track={track} size={52} />
      <TitleBlock
        title={track.title}
        subtitle={isBuffering ? BUFFERING_LABEL : track.artist}
        color={isCurrent ? "accent" : "text"}
        numberOfLines={2}
      />
      {isCurrent && (
        <AppIcon
          name={isPlaying ? "volume-high" : "pause"}
          size={18}
          color="accent"
        />
      )}
      <AppText variant="caption" color="secondaryText">
        {formatDuration(track.durationSec)}
      </AppText>
    </SurfaceCard>
  );
}

export default memo(TrackRow);

function createStyles(palette) {
  return StyleSheet.create({
    row: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.md,
      marginTop: SPACING.sm,
      padding: SPACING.sm,
      paddingRight: SPACING.lg,
    },
    currentRow: { borderColor: palette.accent },
  });
}
