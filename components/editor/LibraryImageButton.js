import { useContext } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { ImageUploadContext } from "../../lib/contexts/ImageUploadContext";
import { RADII, SPACING } from "../../lib/designTokens";
import { usePalette } from "../../lib/hooks/usePalette";
import AppIcon from "../AppIcon";
import AppText from "../AppText";
import PressableControl from "../PressableControl";

const LABEL = "Choose from library";

/** Uploads an image from the photo library and passes its URL to `onUpload`. */
export default function LibraryImageButton({ onUpload }) {
  const palette = usePalette();
  const { uploadImage, isUploading } = useContext(ImageUploadContext);

  async function handlePress() {
    const imageUrl = await uploadImage();
    if (imageUrl) {
      onUpload(imageUrl);
    }
  }

  return (
    <PressableControl
      label={LABEL}
      aria-busy={isUploading}
      isDisabled={isUploading}
      onPress={handlePress}
      style={[styles.button, { borderColor: palette.inputBorder }]}
    >
      {isUploading ? (
        <ActivityIndicator aria-hidden color={palette.accent} />
      ) : (
        <AppIcon name="images" size={28} color="accent" />
      )}
      <AppText variant="bodyBold" color="accent">
        {isUploading ? "Uploading…" : LABEL}
      </AppText>
      <AppText variant="caption" color="secondaryText">
        JPEG or HEIC
      </AppText>
    </PressableControl>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    minHeight: 112,
    borderRadius: RADII.card,
    borderWidth: 1.5,
    borderStyle: "dashed",
  },
});
