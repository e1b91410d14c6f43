import { StyleSheet, TextInput, View } from "react-native";
import { SIGN_IN_CODE_LENGTH } from "../../functions/domain/signIn";
import { parseCodeInput } from "../../lib/codeInput";
import { RADII, SPACING } from "../../lib/designTokens";
import { useThemedStyles } from "../../lib/hooks/useThemedStyles";
import AppText from "../AppText";
import FieldFrame from "../FieldFrame";

/**
 * One box per digit, under a single invisible TextInput, so that paste, autofill and screen readers see
 * one field. It calls `onComplete` when an edit produces a full code.
 */
export default function CodeField({
  ref,
  label,
  value,
  onValueChange,
  onComplete,
  errorMessage,
  hint,
}) {
  const styles = useThemedStyles(createStyles);

  function handleTextChange(text) {
    const code = parseCodeInput(text, value);
    onValueChange(code);
    if (code.length === SIGN_IN_CODE_LENGTH && code !== value) {
      onComplete();
    }
  }

  return (
    <FieldFrame label={label} errorMessage={errorMessage} hint={hint}>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index < value.length && styles.filledBox,
                index === value.length && styles.activeBox,
                errorMessage && styles.invalidBox,
              ]}
            >
              <AppText variant="title">{value[index]}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          ref={ref}
          accessibilityLabel={label}
          value={value}
          onChangeText={handleTextChange}
          autoFocus
          autoComplete="one-time-code"
          keyboardType="number-pad"
          selectionColor="transparent"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </FieldFrame>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    boxes: { flexDirection: "row", gap: SPACING.sm },
    box: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      minHeight: 58,
      borderRadius: RADII.control,
      borderWidth: 1,
      borderColor: palette.inputBorder,
      backgroundColor: palette.control,
    },
    filledBox: {
      borderColor: palette.accent,
      backgroundColor: palette.accentTint,
    },
    activeBox: { borderWidth: 2, borderColor: palette.accent },
    invalidBox: { borderColor: palette.error },
    // iOS sends no touches to a view whose opacity is 0.01 or less.
    input: { opacity: 0.02, color: "transparent" },
  });
}
