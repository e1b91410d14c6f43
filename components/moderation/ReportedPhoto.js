import { StyleSheet } from "react-native";
import { fetchReportedPhoto } from "../../lib/api/moderation";
import { useServices } from "../../lib/contexts/ServicesContext";
import { RADII } from "../../lib/designTokens";
import { useFetchedValue } from "../../lib/hooks/useFetchedValue";
import AppText from "../AppText";
import MetadataLine from "../MetadataLine";
import RemoteImage from "../RemoteImage";
import SkeletonBlock from "../SkeletonBlock";

export default function ReportedPhoto({ photoId }) {
  const { firebase, mediaStore } = useServices();
  const photo = useFetchedValue(photoId, () =>
    fetchReportedPhoto(firebase, photoId),
  );

  if (photo === undefined) {
    return <SkeletonBlock style={styles.image} />;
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
      <RemoteImage
        uri={mediaStore.urlFor(photo.objectKey)}
        label="Reported photo"
        contentFit="contain"
        style={styles.image}
      />
      {Boolean(photo.caption) && <AppText>{photo.caption}</AppText>}
    </>
  );
}

const styles = StyleSheet.create({
  image: { height: 240, borderRadius: RADII.card },
});
