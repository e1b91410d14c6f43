import { useEffect, useImperativeHandle, useRef, useState } from "react";
import { StyleSheet, View } from "react-native";
import { MAX_VENUE_IMAGE_COUNT } from "../../functions/domain/contentSchemas";
import { RADII, SPACING } from "../../lib/designTokens";
import { useController } from "../../lib/formHooks";
import FieldFrame from "../FieldFrame";
import PillButton from "../PillButton";
import RoundIconButton from "../RoundIconButton";
import ImagePreview from "./ImagePreview";
import LibraryImageButton from "./LibraryImageButton";
import UrlField from "./UrlField";

/**
 * Returns the ref for the invalid input. A refused save focuses the field before its errors have rendered,
 * so the focus waits for that render. It scrolls the error into view.
 */
function useInvalidInputRef(registerField) {
  const inputRef = useRef(null);
  const [focusRequestCount, setFocusRequestCount] = useState(0);

  useImperativeHandle(registerField, () => ({
    focus: () => setFocusRequestCount((count) => count + 1),
  }));
  useEffect(() => {
    inputRef.current?.focus();
  }, [focusRequestCount]);

  return inputRef;
}

export default function VenueImagesField({ form: { control, getValues } }) {
  const { field, fieldState } = useController({ control, name: "imageUrls" });
  const { ref: registerField, value: imageUrls, onChange, onBlur } = field;
  const invalidInputRef = useInvalidInputRef(registerField);
  const invalidIndex = imageUrls.findIndex(
    (_, index) => fieldState.error?.[index],
  );

  function appendUrl(url) {
    // An upload takes seconds, in which the editor can change the other addresses.
    onChange([...getValues("imageUrls"), url]);
  }

  function replaceUrl(replacedIndex, nextUrl) {
    onChange(
      imageUrls.map((url, index) => (index === replacedIndex ? nextUrl : url)),
    );
  }

  function removeUrl(removedIndex) {
    onChange(imageUrls.filter((_, index) => index !== removedIndex));
  }

  return (
    <FieldFrame
      label="Photos (optional)"
      hint="The first one is shown in lists."
      errorMessage={fieldState.error?.message}
      counterText={`${imageUrls.length}/${MAX_VENUE_IMAGE_COUNT}`}
    >
      {imageUrls.map((url, index) => (
        <View key={index} style={styles.row}>
          <ImagePreview urlText={url} style={styles.thumbnail} />
          <UrlField
            ref={index === invalidIndex ? invalidInputRef : null}
            accessibilityLabel={`Address of photo ${index + 1}`}
            icon={null}
            value={url}
            onValueChange={(nextUrl) => replaceUrl(index, nextUrl)}
            onBlur={onBlur}
            errorMessage={fieldState.error?.[index]?.message}
            style={styles.address}
          />
          <RoundIconButton
            icon="close"
            label={`Remove photo ${index + 1}`}
            onPress={() => removeUrl(index)}
            style={styles.removeButton}
          />
        </View>
      ))}
      {imageUrls.length < MAX_VENUE_IMAGE_COUNT && (
        <>
          <LibraryImageButton onUpload={appendUrl} />
          <PillButton
            label="Add by address"
            icon="link"
            variant="text"
            onPress={() => appendUrl("")}
          />
        </>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACING.sm },
  thumbnail: { width: 52, height: 52, borderRadius: RADII.control },
  address: { flex: 1 },
  removeButton: { marginTop: SPACING.xs },
});
