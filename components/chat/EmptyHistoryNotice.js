import { StyleSheet, View } from "react-native";
import { SPACING } from "../../lib/designTokens";
import EmptyListNotice from "../EmptyListNotice";
import SkeletonBlock from "../SkeletonBlock";

/** Explains why `history` has no messages to show. */
export default function EmptyHistoryNotice({ history, emptyNotice }) {
  if (history.isLoading) {
    return (
      <View
        accessible
        role="progressbar"
        aria-label="Loading messages"
        style={styles.skeleton}
      >
        <SkeletonBlock style={styles.bubble} />
        <SkeletonBlock style={[styles.bubble, styles.outgoingBubble]} />
        <SkeletonBlock style={styles.bubble} />
      </View>
    );
  }
  if (history.syncedAt === null) {
    return (
      <EmptyListNotice
        icon="cloud-offline-outline"
        message="Messages will appear when you're back online. Anything you write now is sent then."
      />
    );
  }
  if (history.hasMore) {
    return (
      <EmptyListNotice
        icon="ban-outline"
        message="The latest messages are all from people you've blocked."
        actions={[
          {
            label: "Earlier messages",
            isBusy: history.isLoadingMore,
            onPress: history.loadMore,
          },
        ]}
      />
    );
  }
  return <EmptyListNotice icon="chatbubbles-outline" {...emptyNotice} />;
}

const styles = StyleSheet.create({
  skeleton: {
    flex: 1,
    justifyContent: "flex-end",
    gap: SPACING.md,
    padding: SPACING.md,
  },
  bubble: { width: "64%", height: 54, borderRadius: 18 },
  outgoingBubble: { alignSelf: "flex-end", width: "48%" },
});
