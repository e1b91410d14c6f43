import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, RADII, SPACING } from "../../lib/designTokens";
import { useThemedStyles } from "../../lib/hooks/useThemedStyles";
import AppText from "../AppText";
import StickyBar from "../StickyBar";

/** Replaces the composer with `message`, which says why the user cannot send. */
export default function ComposerNotice({ message }) {
  const styles = useThemedStyles(createStyles);

  return (
    <StickyBar>
      <View aria-live="polite" style={styles.notice}>
        <AppText variant="detailMedium" align="center">
          {message}
        </AppText>
      </View>
    </StickyBar>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    notice: {
      flex: 1,
      justifyContent: "center",
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.sm,
      borderRadius: RADII.panel,
      backgroundColor: palette.control,
    },
  });
}
