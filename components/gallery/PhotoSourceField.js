import { ActivityIndicator, StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../../lib/designTokens";
import { usePalette } from "../../lib/hooks/usePalette";
import { useThemedStyles } from "../../lib/hooks/useThemedStyles";
import PillButton from "../PillButton";
import RemoteImage from "../RemoteImage";
import RoundIconButton from "../RoundIconButton";

/** Offers the camera and the library, and becomes the preview once there is an `image`. */
export default function PhotoSourceField({
  image,
  isPicking,
  onSourcePress,
  onRemovePress,
}) {
  const styles = useThemedStyles(createStyles);
  const palette = usePalette();

  if (image) {
    return (
      <RemoteImage
        uri={image.uri}
        label="Your chosen photo"
        contentFit="contain"
        style={styles.preview}
      >
        <RoundIconButton
          icon="close"
          label="Remove photo"
          variant="overPhoto"
          size={36}
          onPress={onRemovePress}
          style={styles.removeButton}
        />
      </RemoteImage>
    );
  }

  return (
    <View style={styles.picker}>
      {isPicking ? (
        <ActivityIndicator
          aria-label="Preparing photo"
          color={palette.accent}
        />
      ) : (
        <>
          <PillButton
            icon="camera"
            label="Take a photo"
            variant="tinted"
            onPress={() => onSourcePress("camera")}
          />
          <PillButton
            icon="images"
            label="Choose from library"
            variant="tinted"
            onPress={() => onSourcePress("library")}
          />
        </>
      )}
    </View>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    picker: {
      minHeight: 160,
      justifyContent: "center",
      gap: SPACING.md,
      padding: SPACING.xl,
      borderRadius: RADII.tile,
      borderWidth: 1.5,
      borderStyle: "dashed",
      borderColor: palette.inputBorder,
    },
    preview: {
      height: 200,
      borderRadius: RADII.tile,
      backgroundColor: palette.control,
    },
    removeButton: { position: "absolute", top: SPACING.sm, right: SPACING.sm },
  });
}
