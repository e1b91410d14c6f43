import { FlashList } from "@shopify/flash-list";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../lib/designTokens";
import { useInbox } from "../../lib/hooks/useInbox";
import GroupLabel from "../GroupLabel";
import OfflineNotice from "../OfflineNotice";
import EmptyInboxNotice from "./EmptyInboxNotice";
import InboxRow from "./InboxRow";
import RoomCard from "./RoomCard";

// A conversation that moves to the top must not scroll the list to keep the former first row in view.
const DISABLED_POSITION_ANCHOR = { disabled: true };

export default function InboxList({ userId }) {
  const { entries, isLoading, isOffline, syncedAt, loadMore } = useInbox();

  return (
    <FlashList
      testID="inbox-list"
      data={entries}
      keyExtractor={(entry) => entry.conversation.id}
      renderItem={({ item }) => <InboxRow {...item} userId={userId} />}
      onEndReached={loadMore}
      maintainVisibleContentPosition={DISABLED_POSITION_ANCHOR}
      contentContainerStyle={styles.content}
      ListHeaderComponent={
        <View style={styles.header}>
          <OfflineNotice isOffline={isOffline} syncedAt={syncedAt} />
          <RoomCard userId={userId} />
          <GroupLabel style={styles.groupLabel}>Direct messages</GroupLabel>
        </View>
      }
      ListEmptyComponent={
        <EmptyInboxNotice isLoading={isLoading} hasSynced={syncedAt !== null} />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
  header: { gap: SPACING.md, marginBottom: SPACING.md },
  groupLabel: { marginTop: SPACING.md },
});
