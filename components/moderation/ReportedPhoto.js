import { StyleSheet } from "react-native";
import { fetchReportedPhoto } from "../../lib/api/moderation";
import { useServices } from "../../lib/contexts/ServicesContext";
import { RADII } from "../../lib/designTokens";
import { useFetchedValue } from "../../lib/hooks/useFetchedValue";
import { useIsOffline } from "../../lib/hooks/useIsOffline";
import AppText from "../AppText";
import MetadataLine from "../MetadataLine";
import SkeletonBlock from "../SkeletonBlock";
import ExpandableImage from "./ExpandableImage";

export default function ReportedPhoto({ photoId }) {
  const { firebase, mediaStore } = useServices();
  const isOffline = useIsOffline();
  const photo = useFetchedValue(photoId, () =>
    fetchReportedPhoto(firebase, photoId),
  );

  if (photo === undefined && isOffline) {
    return (
      <MetadataLine
        icon="cloud-offline-outline"
        text="Photo not available offline"
      />
    );
  }
  if (photo === undefined) {
    return <SkeletonBlock style={styles.skeleton} />;
  }
  if (photo === null) {
    return (
      <MetadataLine
        icon="image-outline"
        text="This photo is no longer in the gallery."
      />
    );
  }
  return (
    <>
      <ExpandableImage
        imageUrl={mediaStore.urlFor(photo.objectKey)}
        label="Reported photo"
      />
      {Boolean(photo.caption) && <AppText>{photo.caption}</AppText>}
    </>
  );
}

const styles = StyleSheet.create({
  skeleton: { aspectRatio: 4 / 3, borderRadius: RADII.card },
});
