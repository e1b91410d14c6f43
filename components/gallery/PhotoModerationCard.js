import { StyleSheet, View } from "react-native";
import { useServices } from "../../lib/contexts/ServicesContext";
import { SPACING } from "../../lib/designTokens";
import { getPhotoLabel } from "../../lib/photos/photoStatus";
import AppText from "../AppText";
import ExpandableImage from "../moderation/ExpandableImage";
import ModerationCard from "../moderation/ModerationCard";
import RoundIconButton from "../RoundIconButton";

/** Shows the whole image, because the thumbnail's crop could hide what an editor must see. */
export default function PhotoModerationCard({
  photo,
  isSelected,
  onSelectionToggle,
  ...cardProps
}) {
  const { mediaStore } = useServices();
  const label = getPhotoLabel(photo);

  return (
    <ModerationCard createdAt={photo.createdAt} {...cardProps}>
      {Boolean(photo.caption) && <AppText>{photo.caption}</AppText>}
      <View>
        <ExpandableImage
          imageUrl={mediaStore.urlFor(photo.objectKey)}
          label={label}
        />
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
    </ModerationCard>
  );
}

const styles = StyleSheet.create({
  checkbox: { position: "absolute", top: SPACING.sm, right: SPACING.sm },
});
