import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../lib/designTokens";
import { usePalette } from "../lib/hooks/usePalette";
import AppIcon from "./AppIcon";
import AppText from "./AppText";
import PillButton from "./PillButton";

/** `tone` is "warning", "error", "success" or "accent". */
export default function NoticeBanner({
  title,
  message,
  icon = "information-circle",
  tone = "warning",
  actionLabel,
  onActionPress,
  style,
}) {
  const palette = usePalette();

  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: palette.control }, style]}
    >
      <View style={[styles.strip, { backgroundColor: palette[tone] }]} />
      <AppIcon name={icon} size={16} color={tone} style={styles.icon} />
      <View style={styles.content}>
        {Boolean(title) && <AppText variant="detailBold">{title}</AppText>}
        {Boolean(message) && <AppText variant="detail">{message}</AppText>}
        {actionLabel && (
          <PillButton
            label={actionLabel}
            variant="outline"
            size="small"
            onPress={onActionPress}
            style={styles.action}
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: "row",
    gap: SPACING.sm,
    padding: SPACING.md,
    paddingLeft: SPACING.lg,
    borderRadius: RADII.control,
    overflow: "hidden",
  },
  strip: { position: "absolute", top: 0, bottom: 0, left: 0, width: 4 },
  icon: { marginTop: 1 },
  content: { flex: 1, gap: 2 },
  action: { alignSelf: "flex-start", marginTop: 6 },
});
