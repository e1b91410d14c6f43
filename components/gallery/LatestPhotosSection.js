import { router } from "expo-router";
import { ScrollView, StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../../lib/designTokens";
import { useLatestPhotoFeed } from "../../lib/hooks/usePhotoFeeds";
import CompactRow from "../CompactRow";
import SectionHeading from "../SectionHeading";
import SkeletonBlock from "../SkeletonBlock";
import PhotoTile from "./PhotoTile";

const TILE_SIZE = 150;

function openGallery() {
  router.navigate("/gallery");
}

export default function LatestPhotosSection() {
  const { photos, isLoading } = useLatestPhotoFeed();

  return (
    <View>
      <SectionHeading
        title="Latest photos"
        subtitle="Shared by holidaymakers"
        onLinkPress={openGallery}
      />
      {photos.length === 0 && !isLoading ? (
        <CompactRow
          title="Share a photo"
          subtitle="Add your best shot to the gallery"
          fallbackIcon="camera"
          onPress={openGallery}
          style={styles.emptyRow}
        />
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.row}
        >
          {isLoading &&
            [0, 1, 2].map((index) => (
              <SkeletonBlock key={index} style={styles.tile} />
            ))}
          {photos.map((photo) => (
            <PhotoTile
              key={photo.id}
              photo={photo}
              feedName="latest"
              style={styles.tile}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: 10, paddingHorizontal: SPACING.lg },
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: RADII.tile },
  emptyRow: { marginHorizontal: SPACING.lg },
});
