import { isDeviceOnResortTime } from "../../functions/domain/resortTime";
import { RESORT_TIME_LABEL } from "../../lib/guide/eventLabels";
import MetadataLine from "../MetadataLine";

/** Renders nothing if the phone's clock equals the resort's at `epochMs`. */
export default function ResortTimeNote({ epochMs }) {
  if (isDeviceOnResortTime(epochMs)) {
    return null;
  }
  return (
    <MetadataLine
      icon="globe-outline"
      text={RESORT_TIME_LABEL}
      variant="caption"
    />
  );
}
