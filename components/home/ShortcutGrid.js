import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../../lib/designTokens";
import { SECTION_LINKS } from "../../lib/guide/sectionLinks";
import AppText from "../AppText";
import GroupLabel from "../GroupLabel";
import IconTile from "../IconTile";
import SurfaceCard from "../SurfaceCard";

const SHORTCUTS = [
  SECTION_LINKS.map,
  SECTION_LINKS.music,
  SECTION_LINKS.videos,
  SECTION_LINKS.usefulNumbers,
];

export default function ShortcutGrid() {
  return (
    <View style={styles.section}>
      <GroupLabel>Quick links</GroupLabel>
      <View style={styles.grid}>
        {SHORTCUTS.map(({ title, subtitle, icon, iconColor, path }) => (
          <SurfaceCard
            key={path}
            label={title}
            accessibilityHint={subtitle}
            onPress={() => router.navigate(path)}
            style={styles.tile}
          >
            <IconTile
              icon={icon}
              color={iconColor}
              size={44}
              style={styles.icon}
            />
            <AppText variant="bodyBold">{title}</AppText>
            <AppText variant="caption" color="secondaryText">
              {subtitle}
            </AppText>
          </SurfaceCard>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: {
    gap: SPACING.md,
    marginTop: SPACING.xxl,
    paddingHorizontal: SPACING.lg,
  },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  tile: { flexBasis: "40%", flexGrow: 1, borderRadius: RADII.tile },
  icon: { marginBottom: 10 },
});
