import { useEffect } from "react";
import { AccessibilityInfo, Platform, StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import { RADII, SHADOWS, SPACING } from "../../lib/designTokens";
import { useEntranceProgress } from "../../lib/hooks/useEntranceProgress";
import { usePalette } from "../../lib/hooks/usePalette";
import IconTile from "../IconTile";
import SurfaceCard from "../SurfaceCard";
import TitleBlock from "../TitleBlock";

const DISPLAY_DURATION_MS = 3500;
const SLIDE_DISTANCE = 120;
const TOAST_KINDS = {
  success: { icon: "checkmark-circle", color: "success" },
  error: { icon: "alert-circle", color: "error" },
  warning: { icon: "warning", color: "warning" },
  info: { icon: "information-circle", color: "accent" },
};

export default function ToastMessage({
  kind = "info",
  title,
  message,
  onDismiss,
}) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  const progress = useEntranceProgress();
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (progress.get() - 1) * SLIDE_DISTANCE }],
  }));
  const { icon, color } = TOAST_KINDS[kind];
  const announcement = message ? `${title}. ${message}` : title;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(announcement);
    const timeoutId = setTimeout(onDismiss, DISPLAY_DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [announcement, onDismiss]);

  const toastView = (
    <Animated.View
      style={[styles.position, { top: insets.top + SPACING.md }, slideStyle]}
    >
      <SurfaceCard
        role="alert"
        label={announcement}
        onPress={onDismiss}
        style={[styles.toast, { borderColor: palette[color] }]}
      >
        <IconTile isRound icon={icon} size={40} color={color} />
        <TitleBlock variant="bodyBold" title={title} subtitle={message} />
      </SurfaceCard>
    </Animated.View>
  );

  // On iOS a modal route covers the root view; on Android it is inside it.
  if (Platform.OS === "ios") {
    return (
      <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
        {toastView}
      </FullWindowOverlay>
    );
  }
  return toastView;
}

const styles = StyleSheet.create({
  position: { position: "absolute", left: SPACING.lg, right: SPACING.lg },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
    borderRadius: RADII.tile,
    boxShadow: SHADOWS.large,
  },
});
