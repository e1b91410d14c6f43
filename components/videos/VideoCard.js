import { useRouter } from "expo-router";
import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../../lib/designTokens";
import { useThemedStyles } from "../../lib/hooks/useThemedStyles";
import AppIcon from "../AppIcon";
import AppText from "../AppText";
import BrandGradient from "../guide/BrandGradient";
import RemoteImage from "../RemoteImage";
import SurfaceCard from "../SurfaceCard";

function VideoCard({ video }) {
  const styles = useThemedStyles(createStyles);
  const router = useRouter();

  return (
    <SurfaceCard
      label={`Play ${video.title}`}
      onPress={() => router.navigate(`/videos/${video.id}`)}
      style={styles.card}
    >
      <RemoteImage
        uri={video.thumbnailUrl}
        fallback={<BrandGradient />}
        style={styles.thumbnail}
      >
        <View style={styles.playBadge}>
          <AppIcon name="play" size={26} color="onPhoto" />
        </View>
      </RemoteImage>
      <AppText variant="rowTitle" style={styles.title}>
        {video.title}
      </AppText>
    </SurfaceCard>
  );
}

export default memo(VideoCard);

function createStyles(palette) {
  return StyleSheet.create({
    card: {
      marginVertical: SPACING.sm,
      padding: 0,
      borderRadius: RADII.panel,
      overflow: "hidden",
    },
    thumbnail: {
      aspectRatio: 16 / 9,
      alignItems: "center",
      justifyContent: "center",
    },
    playBadge: {
      width: 56,
      height: 56,
      alignItems: "center",
      justifyContent: "center",
      paddingLeft: 3,
      borderRadius: RADII.pill,
      backgroundColor: palette.photoScrim,
    },
    title: { padding: 14 },
  });
}
