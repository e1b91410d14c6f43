import { StyleSheet, useWindowDimensions } from "react-native";
import { usePlaybackField } from "../../lib/contexts/PlaybackContext";
import { RADII, SPACING } from "../../lib/designTokens";
import { BUFFERING_LABEL } from "../../lib/playback/playbackLabels";
import AppText from "../AppText";
import BrandGradient from "../guide/BrandGradient";
import PhotoCaption from "../PhotoCaption";
import RemoteImage from "../RemoteImage";

const WINDOW_HEIGHT_FRACTION = 0.32;

function useStatusLabel() {
  const track = usePlaybackField("track");
  const isPlaying = usePlaybackField("isPlaying");
  const isBuffering = usePlaybackField("isBuffering");

  if (!track) {
    return "First up";
  }
  if (isBuffering) {
    return BUFFERING_LABEL;
  }
  return isPlaying ? "Now playing" : "Paused";
}

export default function CurrentTrackCard({ track }) {
  const statusLabel = useStatusLabel();
  const minHeight = useWindowDimensions().height * WINDOW_HEIGHT_FRACTION;

  return (
    <RemoteImage
      uri={track.artworkUrl}
      fallback={<BrandGradient />}
      style={[styles.card, { minHeight }]}
    >
      <PhotoCaption>
        <AppText variant="overline" color="onPhotoDetail">
          {statusLabel}
        </AppText>
        <AppText
          role="heading"
          variant="title"
          color="onPhoto"
          numberOfLines={2}
        >
          {track.title}
        </AppText>
        <AppText variant="detail" color="onPhotoDetail" numberOfLines={1}>
          {track.artist}
        </AppText>
      </PhotoCaption>
    </RemoteImage>
  );
}

const styles = StyleSheet.create({
  card: { marginBottom: SPACING.sm, borderRadius: RADII.panel },
});
