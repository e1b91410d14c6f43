import { CONNECTION_REQUIRED_MESSAGE } from "../lib/playback/playbackLabels";
import MetadataLine from "./MetadataLine";

/** Goes under the offline note of a list whose items are streamed. `syncState` is from useGuideCollection. */
export default function StreamingNotice({ syncState }) {
  if (!syncState.isOffline || syncState.documents.length === 0) {
    return null;
  }
  return (
    <MetadataLine
      icon="wifi"
      variant="detail"
      text={CONNECTION_REQUIRED_MESSAGE}
    />
  );
}
