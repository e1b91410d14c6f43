import { FlashList } from "@shopify/flash-list";
import {
  ActivityIndicator,
  StyleSheet,
  useWindowDimensions,
  View,
} from "react-native";
import { RADII, SPACING } from "../../lib/designTokens";
import { usePalette } from "../../lib/hooks/usePalette";
import OfflineNotice from "../OfflineNotice";
import SkeletonBlock from "../SkeletonBlock";
import PhotoTile from "./PhotoTile";

const MIN_COLUMN_WIDTH = 180;
const CELL_PADDING = 5;
const SKELETON_ROW_COUNT = 3;

// A new photo reflows every row, so there is no position to keep, and keeping one would hide it above the first row.
const DISABLED_POSITION_ANCHOR = { disabled: true };

function PhotoGridSkeleton({ columnCount }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading photos"
      style={styles.skeleton}
    >
      {Array.from({ length: columnCount * SKELETON_ROW_COUNT }, (_, index) => (
        <View
          key={index}
          style={[styles.cell, { width: `${100 / columnCount}%` }]}
        >
          <SkeletonBlock style={styles.skeletonTile} />
        </View>
      ))}
    </View>
  );
}

/** A paged grid of the photos of `feed`, which is a result of one of the hooks in usePhotoFeeds. */
export default function PhotoGrid({ ref, feed, feedName, emptyNotice }) {
  const palette = usePalette();
  const { width } = useWindowDimensions();
  const columnCount = Math.max(2, Math.floor(width / MIN_COLUMN_WIDTH));

  return (
    <FlashList
      ref={ref}
      testID="photo-grid"
      data={feed.photos}
      numColumns={columnCount}
      keyExtractor={(photo) => photo.id}
      renderItem={({ item }) => (
        <PhotoTile
          photo={item}
          feedName={feedName}
          limitCount={feed.limitCount}
          style={styles.cell}
        />
      )}
      onEndReached={feed.loadMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={DISABLED_POSITION_ANCHOR}
      ListHeaderComponent={
        <OfflineNotice
          isOffline={feed.isOffline}
          syncedAt={feed.syncedAt}
          style={styles.notice}
        />
      }
      ListEmptyComponent={
        feed.isLoading ? (
          <PhotoGridSkeleton columnCount={columnCount} />
        ) : (
          emptyNotice
        )
      }
      ListFooterComponent={
        feed.isLoadingMore ? (
          <ActivityIndicator
            aria-label="Loading more photos"
            color={palette.accent}
            style={styles.spinner}
          />
        ) : null
      }
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg - CELL_PADDING },
  cell: { padding: CELL_PADDING },
  notice: { margin: CELL_PADDING },
  spinner: { margin: SPACING.lg },
  skeleton: { flexDirection: "row", flexWrap: "wrap" },
  skeletonTile: { aspectRatio: 1, borderRadius: RADII.tile },
});
