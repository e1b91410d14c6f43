import { StyleSheet, View } from "react-native";
import { SPACING } from "../../lib/designTokens";
import { useServices } from "../../lib/contexts/ServicesContext";

/** A map that fills its parent, with `children` floating over its lower edge. Other props go to MapCanvas. */
export default function MapSurface({ children, ...canvasProps }) {
  const { MapCanvas } = useServices();

  return (
    <View style={styles.surface}>
      <MapCanvas style={StyleSheet.absoluteFill} {...canvasProps} />
      <View style={styles.overlay}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  surface: { flex: 1, justifyContent: "flex-end" },
  overlay: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    // Keeps the map provider's logo and legal link visible, as its terms require.
    paddingBottom: SPACING.xxl,
    pointerEvents: "box-none",
  },
});
