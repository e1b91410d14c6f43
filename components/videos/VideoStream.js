import { useFocusEffect } from "expo-router";
import { useVideoPlayer, VideoView } from "expo-video";
import { useCallback, useEffect, useEffectEvent, useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import { useMusicPlayer } from "../../lib/contexts/PlaybackContext";
import { usePalette } from "../../lib/hooks/usePalette";
import { useVideoStatus } from "../../lib/hooks/useVideoStatus";

// The app is portrait only, so the native controls' full-screen button is the way to watch in landscape.
const FULLSCREEN_OPTIONS = { enable: true, orientation: "landscape" };

/** Plays `video` while its screen is focused, and calls `onError` if the stream fails. */
export default function VideoStream({ video, onError }) {
  const palette = usePalette();
  const { pausePlayback: pauseMusic } = useMusicPlayer();
  const player = useVideoPlayer({ uri: video.videoUrl });
  const status = useVideoStatus(player);
  const [isNativeFullscreen, setIsNativeFullscreen] = useState(false);
  const notifyError = useEffectEvent(onError);

  useFocusEffect(
    useCallback(() => {
      pauseMusic();
      player.play();
      return () => player.pause();
    }, [pauseMusic, player]),
  );

  useEffect(() => {
    // `onError` unmounts the view, which must outlive the native full-screen presentation that it owns.
    if (status === "error" && !isNativeFullscreen) {
      notifyError();
    }
  }, [status, isNativeFullscreen]);

  return (
    <View style={styles.frame}>
      <VideoView
        nativeControls
        aria-label={video.title}
        player={player}
        fullscreenOptions={FULLSCREEN_OPTIONS}
        onFullscreenEnter={() => setIsNativeFullscreen(true)}
        onFullscreenExit={() => setIsNativeFullscreen(false)}
        style={styles.video}
      />
      {status === "loading" && (
        <ActivityIndicator
          aria-label="Loading video"
          size="large"
          color={palette.onPhoto}
          style={styles.spinner}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  video: { width: "100%", height: "100%" },
  spinner: { position: "absolute", inset: 0, pointerEvents: "none" },
});
