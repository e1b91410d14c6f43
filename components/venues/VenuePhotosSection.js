import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../../lib/designTokens";
import PhotoPagerModal from "../gallery/PhotoPagerModal";
import DetailSection from "../guide/DetailSection";
import PressableControl from "../PressableControl";
import RemoteImage from "../RemoteImage";

export default function VenuePhotosSection({ venue }) {
  const { name, imageUrls } = venue;
  const [openIndex, setOpenIndex] = useState(null);

  if (imageUrls.length === 0) {
    return null;
  }
  return (
    <DetailSection title="Photos">
      <View style={styles.thumbnails}>
        {imageUrls.map((imageUrl, index) => (
          <PressableControl
            key={index}
            label={`Photo ${index + 1} of ${imageUrls.length}`}
            onPress={() => setOpenIndex(index)}
          >
            <RemoteImage uri={imageUrl} style={styles.thumbnail} />
          </PressableControl>
        ))}
      </View>
      {openIndex !== null && (
        <PhotoPagerModal
          imageUrls={imageUrls}
          initialIndex={openIndex}
          label={name}
          onClose={() => setOpenIndex(null)}
        />
      )}
    </DetailSection>
  );
}

const styles = StyleSheet.create({
  thumbnails: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
  thumbnail: { width: 80, height: 80, borderRadius: RADII.control },
});
