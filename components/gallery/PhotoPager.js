import { StatusBar } from "expo-status-bar";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { useState } from "react";
import { GestureDetector } from "react-native-gesture-handler";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACING } from "../../lib/designTokens";
import { usePagerGestures } from "../../lib/hooks/usePagerGestures";
import { useThemedStyles } from "../../lib/hooks/useThemedStyles";
import { getContainedSize } from "../../lib/photos/zoomGeometry";
import AppText from "../AppText";
import RoundIconButton from "../RoundIconButton";
import PhotoPage from "./PhotoPage";

/**
 * A full-screen viewer with swipe and zoom. `photos` holds `{ id, uri, label }` and optionally `thumbnailUri`, `width`
 * and `height`. `hasMore` says that the list continues. `actions` go in the top bar, and `children` under the photo.
 */
export default function PhotoPager({
  photos,
  index,
  hasMore = false,
  onIndexChange,
  onClose,
  actions,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const [viewport, setViewport] = useState({ width, height });
  const { gesture, zoom, pagePosition, showPage } = usePagerGestures({
    photoId: photos[index].id,
    index,
    pageCount: photos.length,
    layout: { viewport, image: getContainedSize(photos[index], viewport) },
    onIndexChange,
    onClose,
  });
  const mountedIndexes = [index - 1, index, index + 1].filter(
    (pageIndex) => pageIndex in photos,
  );

  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingBottom: insets.bottom },
      ]}
    >
      <StatusBar style="light" />
      <View style={styles.bar}>
        <RoundIconButton
          icon="close"
          label="Close"
          variant="overPhoto"
          onPress={onClose}
          style={styles.button}
        />
        <View style={styles.actions}>{actions}</View>
      </View>
      <GestureDetector gesture={gesture}>
        <View
          collapsable={false}
          onLayout={(event) => setViewport(event.nativeEvent.layout)}
          style={styles.viewport}
        >
          {mountedIndexes.map((pageIndex) => (
            <PhotoPage
              key={photos[pageIndex].id}
              photo={photos[pageIndex]}
              index={pageIndex}
              isCurrent={pageIndex === index}
              viewport={viewport}
              zoom={zoom}
              pagePosition={pagePosition}
            />
          ))}
        </View>
      </GestureDetector>
      {children}
      {photos.length > 1 && (
        <View style={styles.bar}>
          <RoundIconButton
            icon="chevron-back"
            label="Previous photo"
            variant="overPhoto"
            isDisabled={index === 0}
            onPress={() => showPage(index - 1)}
            style={styles.button}
          />
          <AppText variant="bodyBold" color="onPhoto" aria-live="polite">
            {`${index + 1} of ${photos.length}${hasMore ? "+" : ""}`}
          </AppText>
          <RoundIconButton
            icon="chevron-forward"
            label="Next photo"
            variant="overPhoto"
            isDisabled={index === photos.length - 1}
            onPress={() => showPage(index + 1)}
            style={styles.button}
          />
        </View>
      )}
    </View>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.mediaBackground },
    bar: {
      flexDirection: "row",
      alignItems: "center",
      justifyContent: "space-between",
      gap: SPACING.md,
      paddingHorizontal: SPACING.lg,
      paddingVertical: SPACING.md,
    },
    actions: {
      flexShrink: 1,
      flexDirection: "row",
      flexWrap: "wrap",
      justifyContent: "flex-end",
      gap: SPACING.sm,
    },
    button: { backgroundColor: palette.onPhotoFaint },
    viewport: { flex: 1, overflow: "hidden" },
  });
}
