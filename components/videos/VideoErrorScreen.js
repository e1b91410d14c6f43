import { useIsOffline } from "../../lib/hooks/useIsOffline";
import {
  CONNECTION_REQUIRED_MESSAGE,
  STREAM_ERROR_TITLE,
} from "../../lib/playback/playbackLabels";
import EmptyListNotice from "../EmptyListNotice";
import ScreenContainer from "../ScreenContainer";
import ScreenHeader from "../ScreenHeader";

export default function VideoErrorScreen({ title, onRetry }) {
  const isOffline = useIsOffline();

  return (
    <ScreenContainer header={<ScreenHeader isModal title={title} />}>
      <EmptyListNotice
        size="large"
        icon={isOffline ? "cloud-offline-outline" : "videocam-off-outline"}
        title={STREAM_ERROR_TITLE}
        message={
          isOffline
            ? CONNECTION_REQUIRED_MESSAGE
            : "The video didn't load. Try again in a moment."
        }
        actions={[{ label: "Try again", icon: "refresh", onPress: onRetry }]}
      />
    </ScreenContainer>
  );
}
