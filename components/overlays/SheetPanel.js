import { ScrollView, StyleSheet, View } from "react-native";
import { useReanimatedKeyboardAnimation } from "react-native-keyboard-controller";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADII, SPACING } from "../../lib/designTokens";
import { useEntranceProgress } from "../../lib/hooks/useEntranceProgress";
import { useThemedStyles } from "../../lib/hooks/useThemedStyles";
import AppText from "../AppText";
import PillButton from "../PillButton";
import OverlayBackdrop from "./OverlayBackdrop";

const SLIDE_DISTANCE = 240;

/** The backdrop and panel of every bottom sheet. The content scrolls and stays above the keyboard. */
export default function SheetPanel({
  title,
  message,
  dismissLabel = "Cancel",
  onDismiss,
  footer,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  const { top: topInset, bottom: bottomInset } = useSafeAreaInsets();
  const progress = useEntranceProgress();
  // The offset is negative while the keyboard is open.
  const { height: keyboardOffset } = useReanimatedKeyboardAnimation();
  const positionStyle = useAnimatedStyle(() => ({
    paddingBottom: Math.max(bottomInset, -keyboardOffset.value),
    transform: [{ translateY: (1 - progress.get()) * SLIDE_DISTANCE }],
  }));

  return (
    <OverlayBackdrop
      onDismiss={onDismiss}
      style={[styles.backdrop, { paddingTop: topInset + SPACING.lg }]}
    >
      <Animated.View
        testID="bottom-sheet"
        style={[styles.panel, positionStyle]}
      >
        <View style={styles.header}>
          <View style={styles.titleRow}>
            <AppText
              role="heading"
              variant="heading"
              numberOfLines={3}
              style={styles.title}
            >
              {title}
            </AppText>
            <PillButton
              label={dismissLabel}
              variant="control"
              size="small"
              onPress={onDismiss}
            />
          </View>
          {Boolean(message) && (
            <AppText variant="detail" color="secondaryText" numberOfLines={4}>
              {message}
            </AppText>
          )}
        </View>
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          {children}
        </ScrollView>
        {footer && <View style={styles.content}>{footer}</View>}
      </Animated.View>
    </OverlayBackdrop>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    backdrop: { justifyContent: "flex-end" },
    panel: {
      flexShrink: 1,
      borderTopLeftRadius: RADII.panel,
      borderTopRightRadius: RADII.panel,
      backgroundColor: palette.card,
    },
    header: {
      gap: SPACING.xs,
      padding: SPACING.gutter,
      paddingBottom: SPACING.md,
    },
    titleRow: {
      flexDirection: "row",
      alignItems: "flex-start",
      gap: SPACING.md,
    },
    title: { flex: 1, alignSelf: "center" },
    content: {
      gap: SPACING.lg,
      paddingHorizontal: SPACING.gutter,
      paddingBottom: SPACING.lg,
    },
  });
}
