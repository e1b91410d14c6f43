import { useState } from "react";
import { StyleSheet, TextInput, View } from "react-native";
import { SPACING } from "../lib/designTokens";
import { usePalette } from "../lib/hooks/usePalette";
import { useThemedStyles } from "../lib/hooks/useThemedStyles";
import { createInputStyles } from "../lib/inputStyles";
import AppIcon from "./AppIcon";
import FieldFrame from "./FieldFrame";

/** `characterLimit` shows a counter but never truncates `value`. Other props go to the TextInput. */
export default function TextField({
  label,
  value,
  onValueChange,
  onBlur,
  errorMessage,
  hint,
  characterLimit,
  icon,
  trailing,
  multiline = false,
  style,
  ...inputProps
}) {
  const palette = usePalette();
  const inputStyles = useThemedStyles(createInputStyles);
  const [isFocused, setIsFocused] = useState(false);
  const text = value ?? "";
  const counterText = characterLimit && `${text.length}/${characterLimit}`;

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      counterText={counterText}
      style={style}
    >
      <View
        style={[
          inputStyles.box,
          isFocused && inputStyles.focusedBox,
          errorMessage && inputStyles.invalidBox,
        ]}
      >
        {icon && (
          <AppIcon
            name={icon}
            size={18}
            color={isFocused ? "accent" : "secondaryText"}
          />
        )}
        <TextInput
          accessibilityLabel={label}
          value={text}
          onChangeText={onValueChange}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          multiline={multiline}
          maxFontSizeMultiplier={2}
          placeholderTextColor={palette.secondaryText}
          cursorColor={palette.accent}
          style={[inputStyles.textInput, multiline && styles.multilineInput]}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multilineInput: {
    minHeight: 104,
    maxHeight: 220,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: "top",
  },
});
