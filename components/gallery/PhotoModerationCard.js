import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { useServices } from "../../lib/contexts/ServicesContext";
import { RADII, SPACING } from "../../lib/designTokens";
import { useThemedStyles } from "../../lib/hooks/useThemedStyles";
import { getPhotoLabel } from "../../lib/photos/photoStatus";
import AppText from "../AppText";
import ModerationCard from "../moderation/ModerationCard";
import PressableControl from "../PressableControl";
import RemoteImage from "../RemoteImage";
import RoundIconButton from "../RoundIconButton";
import PhotoPagerModal from "./PhotoPagerModal";

/** Shows the whole image, because the thumbnail's crop could hide what an editor must see. */
export default function PhotoModerationCard({
  photo,
  isSelected,
  onSelectionToggle,
  ...cardProps
}) {
  const styles = useThemedStyles(createStyles);
  const imageUrl = useServices().mediaStore.urlFor(photo.objectKey);
  const label = getPhotoLabel(photo);
  const [isViewerOpen, setIsViewerOpen] = useState(false);

  return (
    <ModerationCard createdAt={photo.createdAt} {...cardProps}>
      {Boolean(photo.caption) && <AppText>{photo.caption}</AppText>}
      <View>
        <PressableControl
          label={label}
          accessibilityHint="Opens it full screen"
          onPress={() => setIsViewerOpen(true)}
        >
          <RemoteImage
            uri={imageUrl}
            contentFit="contain"
            style={styles.image}
          />
        </PressableControl>
        {onSelectionToggle && (
          <RoundIconButton
            role="checkbox"
            aria-checked={isSelected}
            label={`Select ${label}`}
            icon={isSelected ? "checkmark" : "ellipse-outline"}
            variant={isSelected ? "primary" : "overPhoto"}
            onPress={onSelectionToggle}
            style={styles.checkbox}
          />
        )}
      </View>
      {isViewerOpen && (
        <PhotoPagerModal
          imageUrls={[imageUrl]}
          label={label}
          onClose={() => setIsViewerOpen(false)}
        />
      )}
    </ModerationCard>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    image: {
      aspectRatio: 4 / 3,
      borderRadius: RADII.card,
      backgroundColor: palette.control,
    },
    checkbox: { position: "absolute", top: SPACING.sm, right: SPACING.sm },
  });
}
