import { createContext, use, useEffect, useState } from "react";
import { AppState, Platform } from "react-native";
import { useGuideCollection } from "../hooks/useGuideCollection";
import { useStoreState } from "../hooks/useStoreState";
import { createMusicPlayer } from "../playback/musicPlayer";
import { STREAM_ERROR_TITLE } from "../playback/playbackLabels";
import { sortByPosition } from "../playback/playlistOrder";
import { useToastMessage } from "./OverlayContext";

const PlaybackContext = createContext(null);

export function PlaybackProvider({ children }) {
  const showToast = useToastMessage();
  const { documents: tracks } = useGuideCollection("tracks");
  const [musicPlayer] = useState(() =>
    createMusicPlayer({
      onTrackError: (track) =>
        showToast({
          kind: "error",
          title: STREAM_ERROR_TITLE,
          message: track.title,
        }),
    }),
  );

  useEffect(() => {
    musicPlayer.setTracks(sortByPosition(tracks));
  }, [musicPlayer, tracks]);

  useEffect(() => musicPlayer.stopPlayback, [musicPlayer]);

  useEffect(() => {
    // On iOS, a released video player clears the lock-screen controls asynchronously, with no completion
    // event. They are only visible outside the app, so they are restored whenever the user leaves it.
    const subscription = AppState.addEventListener("change", (appState) => {
      if (Platform.OS === "ios" && appState !== "active") {
        musicPlayer.restoreAudioSession();
      }
    });
    return () => subscription.remove();
  }, [musicPlayer]);

  return <PlaybackContext value={musicPlayer}>{children}</PlaybackContext>;
}

/** Returns the playback commands. The value never changes, so it causes no render. */
export function useMusicPlayer() {
  return use(PlaybackContext);
}

/**
 * Returns one field of the player's state, and re-renders only when that field changes.
 * Returns undefined outside PlaybackProvider, as on the render error screen.
 */
export function usePlaybackField(fieldName) {
  return useStoreState(useMusicPlayer()?.store, (state) => state[fieldName]);
}
