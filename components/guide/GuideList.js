import { FlashList } from "@shopify/flash-list";
import { useEffect, useRef } from "react";
import { StyleSheet, View } from "react-native";
import { splitSearchWords } from "../../functions/domain/textSearch";
import { SPACING } from "../../lib/designTokens";
import { useTabPressScroll } from "../../lib/hooks/useTabPressScroll";
import EmptyListNotice from "../EmptyListNotice";
import OfflineNotice from "../OfflineNotice";
import SkeletonList from "../SkeletonList";
import GuideUnavailableNotice from "./GuideUnavailableNotice";

// FlashList anchors the first visible row by default, which would hide rows that a new filter inserts above it.
const DISABLED_POSITION_ANCHOR = { disabled: true };

function EmptyResult({ syncedAt, query, searchActions, emptyNotice }) {
  if (!syncedAt) {
    return <GuideUnavailableNotice />;
  }
  if (splitSearchWords(query).length === 0) {
    return emptyNotice;
  }
  return (
    <EmptyListNotice
      icon="search"
      title={`Nothing matches “${query.trim()}”`}
      message="Check the spelling, or try fewer words."
      actions={searchActions}
    />
  );
}

/**
 * The list of a tab, with the loading, offline and empty states of `syncState` (from useGuideCollection).
 * It returns to the top when `filterValue` or `query` changes. `searchActions` are offered when `query` matches nothing.
 */
export default function GuideList({
  syncState,
  filterValue,
  query = "",
  searchActions,
  header,
  emptyNotice,
  ...listProps
}) {
  const { isLoading, isOffline, syncedAt } = syncState;
  const listRef = useRef(null);
  useTabPressScroll((options) => listRef.current?.scrollToTop(options));

  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filterValue, query]);

  if (isLoading) {
    return <SkeletonList />;
  }
  return (
    <FlashList
      ref={listRef}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={DISABLED_POSITION_ANCHOR}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineNotice isOffline={isOffline} syncedAt={syncedAt} />
          {header}
        </View>
      }
      ListEmptyComponent={
        <EmptyResult
          syncedAt={syncedAt}
          query={query}
          searchActions={searchActions}
          emptyNotice={emptyNotice}
        />
      }
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xl },
  header: { gap: SPACING.md, paddingTop: SPACING.md },
});
