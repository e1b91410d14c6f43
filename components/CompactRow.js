import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../lib/designTokens";
import AppIcon from "./AppIcon";
import PressableControl from "./PressableControl";
import RemoteImage from "./RemoteImage";
import SurfaceCard from "./SurfaceCard";
import TitleBlock from "./TitleBlock";

/**
 * A card with a thumbnail (or `leading`), a title, and `children` beneath the title.
 * `trailing` replaces the chevron and is outside the pressable area, so it can hold buttons.
 * A screen reader says `valueText` (by default `subtitle`) after the title.
 */
export default function CompactRow({
  title,
  subtitle,
  accessibilityLabel,
  valueText,
  imageUrl,
  fallbackIcon,
  imageSize = 72,
  leading,
  trailing,
  hasChevron = true,
  numberOfLines = 2,
  onPress,
  style,
  children,
}) {
  const rowContent = (
    <>
      {leading ?? (
        <RemoteImage
          uri={imageUrl}
          fallbackIcon={fallbackIcon}
          style={{
            width: imageSize,
            height: imageSize,
            borderRadius: RADII.control,
          }}
        />
      )}
      <TitleBlock
        title={title}
        subtitle={subtitle}
        numberOfLines={numberOfLines}
      >
        {children}
      </TitleBlock>
    </>
  );

  return (
    <SurfaceCard style={[styles.card, style]}>
      {onPress ? (
        <PressableControl
          label={accessibilityLabel ?? title}
          aria-valuetext={valueText ?? subtitle}
          onPress={onPress}
          style={styles.content}
        >
          {rowContent}
          {hasChevron && !trailing && (
            <AppIcon name="chevron-forward" size={16} color="secondaryText" />
          )}
        </PressableControl>
      ) : (
        <View style={styles.content}>{rowContent}</View>
      )}
      {trailing && <View style={styles.trailing}>{trailing}</View>}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", padding: 0 },
  content: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: SPACING.md,
  },
  trailing: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    paddingRight: SPACING.md,
  },
});
