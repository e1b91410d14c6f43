import { Text } from "react-native";
import { TEXT_VARIANTS } from "../lib/designTokens";
import { usePalette } from "../lib/hooks/usePalette";

/** `variant` is a key of TEXT_VARIANTS and `color` is a key of the palette. */
export default function AppText({
  variant = "body",
  color = "text",
  align,
  style,
  ...textProps
}) {
  const palette = usePalette();

  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        TEXT_VARIANTS[variant],
        { color: palette[color], textAlign: align },
        style,
      ]}
      {...textProps}
    />
  );
}
