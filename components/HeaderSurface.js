import { StyleSheet } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { useThemedStyles } from "../lib/hooks/useThemedStyles";

/** The background of a header. SafeAreaView measures natively, so it adds no top inset inside an iOS sheet. */
export default function HeaderSurface({ children }) {
  const styles = useThemedStyles(createStyles);

  return (
    <SafeAreaView edges={["top"]} style={styles.surface}>
      {children}
    </SafeAreaView>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    surface: {
      backgroundColor: palette.card,
      borderBottomColor: palette.border,
      borderBottomWidth: StyleSheet.hairlineWidth,
    },
  });
}
