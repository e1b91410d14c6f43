import { Image } from "expo-image";
import { useState } from "react";
import { ActivityIndicator, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { SPACING } from "../../lib/designTokens";
import { usePalette } from "../../lib/hooks/usePalette";
import { getContainedSize, INITIAL_ZOOM } from "../../lib/photos/zoomGeometry";
import PillButton from "../PillButton";
import StatusPill from "../StatusPill";

/** One page of PhotoPager. A neighbouring page shows only its thumbnail, so that unseen photos cost no data. */
export default function PhotoPage({
  photo,
  index,
  isCurrent,
  viewport,
  zoom,
  pagePosition,
}) {
  const palette = usePalette();
  const [loadStatus, setLoadStatus] = useState("loading");
  const isLoaded = loadStatus === "loaded";
  const hasFailed = loadStatus === "failed";
  const imageSize = getContainedSize(photo, viewport);
  // The thumbnail is a centre crop, so at this size it lines up with the full image.
  const thumbnailEdge = Math.min(imageSize.width, imageSize.height);
  const pageWidth = viewport.width;

  const positionStyle = useAnimatedStyle(() => {
    const { scale, x, y } = isCurrent ? zoom.get() : INITIAL_ZOOM;
    const pageOffset = (index - pagePosition.get()) * pageWidth;
    return {
      transform: [{ translateX: pageOffset + x }, { translateY: y }, { scale }],
    };
  });

  return (
    <Animated.View
      testID="photo-page"
      aria-hidden={!isCurrent}
      style={[styles.centeredLayer, positionStyle]}
    >
      {!isLoaded && photo.thumbnailUri && (
        <Image
          source={{ uri: photo.thumbnailUri }}
          style={{ width: thumbnailEdge, height: thumbnailEdge }}
        />
      )}
      {!hasFailed && (isCurrent || isLoaded || !photo.thumbnailUri) && (
        <Image
          accessible
          role="img"
          accessibilityLabel={photo.label}
          source={{ uri: photo.uri }}
          contentFit="contain"
          allowDownscaling={false}
          onLoad={() => setLoadStatus("loaded")}
          onError={() => setLoadStatus("failed")}
          style={styles.image}
        />
      )}
      {isCurrent && !isLoaded && (
        <View style={styles.centeredLayer}>
          {hasFailed ? (
            <>
              <StatusPill
                icon="cloud-offline"
                label="Can't load this photo"
                tone="overPhoto"
                style={styles.pill}
              />
              <PillButton
                icon="refresh"
                label="Try again"
                size="small"
                onPress={() => setLoadStatus("loading")}
              />
            </>
          ) : (
            <ActivityIndicator
              aria-label="Loading photo"
              color={palette.onPhoto}
            />
          )}
        </View>
      )}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  centeredLayer: {
    position: "absolute",
    inset: 0,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACING.sm,
    pointerEvents: "box-none",
  },
  image: { position: "absolute", inset: 0, pointerEvents: "none" },
  pill: { alignSelf: "center" },
});
