import { CONNECTION_REQUIRED_MESSAGE } from "../lib/playback/playbackLabels";
import MetadataLine from "./MetadataLine";

/** Goes under the offline note of a list whose items are streamed. */
export default function StreamingNotice() {
  return (
    <MetadataLine
      icon="wifi"
      variant="detail"
      text={CONNECTION_REQUIRED_MESSAGE}
    />
  );
}
