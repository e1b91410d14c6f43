import {
  useMusicPlayer,
  usePlaybackField,
} from "../../lib/contexts/PlaybackContext";
import RoundIconButton from "../RoundIconButton";

export default function PlayPauseButton({ trackId, ...buttonProps }) {
  const { toggleTrack } = useMusicPlayer();
  const isPlaying = usePlaybackField("isPlaying");

  return (
    <RoundIconButton
      variant="primary"
      icon={isPlaying ? "pause" : "play"}
      label={isPlaying ? "Pause" : "Play"}
      onPress={() => toggleTrack(trackId)}
      {...buttonProps}
    />
  );
}
