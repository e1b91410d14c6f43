import { FlatList, StyleSheet } from "react-native";
import { SPACING } from "../../lib/designTokens";
import EmptyListNotice from "../EmptyListNotice";
import OfflineNotice from "../OfflineNotice";
import SkeletonList from "../SkeletonList";

/**
 * Lists `source.data` with its loading, offline and empty states. It is a FlatList because rows hold
 * request state, which FlashList's recycling would pass to another item.
 */
export default function ModerationList({
  source,
  emptyNotice,
  keyExtractor,
  renderItem,
  onEndReached,
}) {
  const { data, isOffline, syncedAt } = source;

  if (!data && isOffline) {
    return (
      <EmptyListNotice
        size="large"
        icon="cloud-offline-outline"
        title="You're offline"
        message="This list loads as soon as you're connected."
      />
    );
  }
  if (!data) {
    return <SkeletonList />;
  }
  return (
    <>
      <OfflineNotice
        isOffline={isOffline}
        syncedAt={syncedAt}
        style={styles.offlineNotice}
      />
      <FlatList
        data={data}
        keyExtractor={keyExtractor}
        renderItem={renderItem}
        onEndReached={onEndReached}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListEmptyComponent={<EmptyListNotice size="large" {...emptyNotice} />}
        contentContainerStyle={styles.content}
      />
    </>
  );
}

const styles = StyleSheet.create({
  offlineNotice: { marginHorizontal: SPACING.lg, marginTop: SPACING.lg },
  content: { flexGrow: 1, gap: SPACING.md, padding: SPACING.lg },
});
