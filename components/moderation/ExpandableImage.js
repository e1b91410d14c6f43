import { useState } from "react";
import { StyleSheet } from "react-native";
import { RADII } from "../../lib/designTokens";
import { useThemedStyles } from "../../lib/hooks/useThemedStyles";
import PhotoPagerModal from "../gallery/PhotoPagerModal";
import PressableControl from "../PressableControl";
import RemoteImage from "../RemoteImage";

/** Shows the whole image, because a crop could hide what an editor must see. A press opens it full screen. */
export default function ExpandableImage({ imageUrl, label }) {
  const styles = useThemedStyles(createStyles);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  return (
    <>
      <PressableControl
        label={label}
        accessibilityHint="Opens it full screen"
        onPress={() => setIsViewerOpen(true)}
      >
        <RemoteImage uri={imageUrl} contentFit="contain" style={styles.image} />
      </PressableControl>
      {isViewerOpen && (
        <PhotoPagerModal
          imageUrls={[imageUrl]}
          label={label}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    image: {
      aspectRatio: 4 / 3,
      borderRadius: RADII.card,
      backgroundColor: palette.control,
    },
  });
}
