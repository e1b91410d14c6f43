import { openSettings } from "expo-linking";
import { formatDistance } from "../../lib/locationLabels";
import NoticeBanner from "../NoticeBanner";

export default function ApproximateFixNotice({ accuracyMeters }) {
  return (
    <NoticeBanner
      icon="warning"
      title={`Your position could be ${formatDistance(accuracyMeters)} out`}
      message="Step outside, or allow precise location for Glendi."
      actionLabel="Open Settings"
      onActionPress={() => openSettings()}
    />
  );
}
