import { StyleSheet, TextInput, View } from "react-native";
import { MIN_TOUCH_SIZE } from "../lib/designTokens";
import { usePalette } from "../lib/hooks/usePalette";
import { useThemedStyles } from "../lib/hooks/useThemedStyles";
import { createInputStyles } from "../lib/inputStyles";
import AppIcon from "./AppIcon";
import RoundIconButton from "./RoundIconButton";

export default function SearchField({
  label,
  placeholder,
  value,
  onValueChange,
}) {
  const palette = usePalette();
  const inputStyles = useThemedStyles(createInputStyles);

  return (
    <View style={[inputStyles.box, styles.box]}>
      <AppIcon name="search" size={18} color="secondaryText" />
      <TextInput
        role="searchbox"
        accessibilityLabel={label}
        placeholder={placeholder ?? label}
        value={value}
        onChangeText={onValueChange}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        maxFontSizeMultiplier={1.5}
        placeholderTextColor={palette.secondaryText}
        cursorColor={palette.accent}
        style={inputStyles.textInput}
      />
      {value !== "" && (
        <RoundIconButton
          icon="close-circle"
          label="Clear search"
          variant="subtle"
          onPress={() => onValueChange("")}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { minHeight: MIN_TOUCH_SIZE, paddingRight: 0, borderWidth: 0 },
});
