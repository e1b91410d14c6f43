import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../../lib/designTokens";
import RoundIconButton from "../RoundIconButton";
import ImagePreview from "./ImagePreview";
import LibraryImageButton from "./LibraryImageButton";
import UrlField from "./UrlField";

/** `value` is an image's URL, which the editor pastes or gets by uploading from the photo library. */
export default function ImageField({ value, onValueChange, ...fieldProps }) {
  return (
    <View style={styles.field}>
      <UrlField
        placeholder="Paste an https:// address"
        value={value}
        onValueChange={onValueChange}
        {...fieldProps}
      />
      {value ? (
        <ImagePreview urlText={value} style={styles.preview}>
          <RoundIconButton
            icon="close"
            label="Remove image"
            variant="overPhoto"
            onPress={() => onValueChange("")}
          />
        </ImagePreview>
      ) : (
        <LibraryImageButton onUpload={onValueChange} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  preview: {
    alignItems: "flex-end",
    height: 160,
    padding: SPACING.sm,
    borderRadius: RADII.card,
  },
});
