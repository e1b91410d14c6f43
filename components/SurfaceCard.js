import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../lib/designTokens";
import { useThemedStyles } from "../lib/hooks/useThemedStyles";
import PressableControl from "./PressableControl";

/** A bordered card. With `onPress` it is a button named `label`. */
export default function SurfaceCard({ label, onPress, style, ...viewProps }) {
  const styles = useThemedStyles(createStyles);

  if (!onPress) {
    return <View style={[styles.card, style]} {...viewProps} />;
  }
  return (
    <PressableControl
      label={label}
      onPress={onPress}
      style={[styles.card, style]}
      {...viewProps}
    />
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    card: {
      padding: SPACING.lg,
      borderRadius: RADII.card,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
    },
  });
}
