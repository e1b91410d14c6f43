import { useRouter } from "expo-router";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { RADII, SPACING } from "../../lib/designTokens";
import AppText from "../AppText";
import GroupLabel from "../GroupLabel";
import IconTile from "../IconTile";
import SurfaceCard from "../SurfaceCard";

/** One link per `{ label, icon, color, path }` of `tiles`. `minTileWidth` fits the longest label, and grows with the text size. */
export default function EditorTileGrid({ title, tiles, minTileWidth }) {
  const router = useRouter();
  const { fontScale } = useWindowDimensions();

  return (
    <View style={styles.section}>
      <GroupLabel>{title}</GroupLabel>
      <View style={styles.grid}>
        {tiles.map(({ label, icon, color, path }) => (
          <SurfaceCard
            key={path}
            label={label}
            onPress={() => router.navigate(path)}
            style={[styles.tile, { flexBasis: minTileWidth * fontScale }]}
          >
            <IconTile icon={icon} color={color} size={48} />
            <AppText variant="footnote" align="center">
              {label}
            </AppText>
          </SurfaceCard>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
  grid: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.md },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    gap: SPACING.sm,
    paddingVertical: 14,
    paddingHorizontal: SPACING.xs,
    borderRadius: RADII.control,
  },
});
