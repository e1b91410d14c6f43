import { StyleSheet, View } from "react-native";
import { formatBadgeCount } from "../lib/countLabels";
import { RADII } from "../lib/designTokens";
import { useThemedStyles } from "../lib/hooks/useThemedStyles";
import AppText from "./AppText";

/** Renders nothing when `count` is 0 or unknown. */
export default function CountBadge({ count }) {
  const styles = useThemedStyles(createStyles);

  if (!count) {
    return null;
  }
  return (
    <View style={styles.badge}>
      <AppText
        variant="badge"
        color="onFill"
        align="center"
        maxFontSizeMultiplier={1.3}
      >
        {formatBadgeCount(count)}
      </AppText>
    </View>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    badge: {
      justifyContent: "center",
      minWidth: 20,
      minHeight: 20,
      paddingHorizontal: 5,
      borderRadius: RADII.pill,
      backgroundColor: palette.accentFill,
    },
  });
}
