import { Keyboard, StyleSheet } from "react-native";
import { SPACING } from "../lib/designTokens";
import { useThemedStyles } from "../lib/hooks/useThemedStyles";
import { createInputStyles } from "../lib/inputStyles";
import AppIcon from "./AppIcon";
import AppText from "./AppText";
import FieldFrame from "./FieldFrame";
import PressableControl from "./PressableControl";

/** A field that displays `valueText` and opens a picker through `onPress`. */
export default function PickerField({
  label,
  valueText,
  placeholder,
  icon,
  onPress,
  isDisabled,
  errorMessage,
  hint,
  style,
}) {
  const inputStyles = useThemedStyles(createInputStyles);

  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      style={style}
    >
      <PressableControl
        label={label}
        aria-valuetext={valueText || placeholder}
        isDisabled={isDisabled}
        onPress={handlePress}
        style={[inputStyles.box, errorMessage && inputStyles.invalidBox]}
      >
        {icon && <AppIcon name={icon} size={18} color="accent" />}
        <AppText
          variant="input"
          color={valueText ? "text" : "secondaryText"}
          style={styles.value}
        >
          {valueText || placeholder}
        </AppText>
      </PressableControl>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  value: { flex: 1, paddingVertical: SPACING.md },
});
