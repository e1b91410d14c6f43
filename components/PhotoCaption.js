import { LinearGradient } from "expo-linear-gradient";
import { StyleSheet, View } from "react-native";
import { GRADIENTS, SPACING } from "../lib/designTokens";

/** Text at the bottom of a photo. The scrim grows with `children`, so all of it lies on at least 60% black. */
export default function PhotoCaption({ style, children }) {
  return (
    <View style={styles.caption}>
      <LinearGradient colors={GRADIENTS.photoFade} style={styles.fade} />
      <LinearGradient
        colors={GRADIENTS.photoCaption}
        style={[styles.content, style]}
      >
        {children}
      </LinearGradient>
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { marginTop: "auto" },
  fade: { height: 48 },
  content: {
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.lg,
  },
});
