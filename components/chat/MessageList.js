import { FlatList, StyleSheet, View } from "react-native";
import { buildMessageRows } from "../../lib/chat/messageRows";
import { useSession } from "../../lib/contexts/SessionContext";
import { formatCount } from "../../lib/countLabels";
import { SHADOWS, SPACING } from "../../lib/designTokens";
import { useMessageActions } from "../../lib/hooks/useMessageActions";
import { useMessageListScroll } from "../../lib/hooks/useMessageListScroll";
import PillButton from "../PillButton";
import EarlierMessagesButton from "./EarlierMessagesButton";
import MessageRow from "./MessageRow";

/** Shows the `history` of useMessageHistory. It is an inverted FlatList, because FlashList jumps when older rows load. */
export default function MessageList({ history, lastSentClientId, onEdit }) {
  const { messages, hasMore, isOffline, isLoadingMore, loadMore } = history;
  const { userId, isEditor } = useSession();
  const { offerActions, runAction } = useMessageActions();
  const { listRef, positionAnchor, unseenCount, handleScroll, scrollToNewest } =
    useMessageListScroll({ messages, userId, lastSentClientId });

  return (
    <View style={styles.container}>
      <FlatList
        inverted
        ref={listRef}
        testID="message-list"
        data={buildMessageRows(messages)}
        keyExtractor={(row) => row.message.id}
        renderItem={({ item }) => (
          <MessageRow
            {...item}
            userId={userId}
            isEditor={isEditor}
            onLongPress={offerActions}
            onAction={runAction}
            onEdit={onEdit}
          />
        )}
        initialNumToRender={15}
        maintainVisibleContentPosition={positionAnchor}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onScroll={handleScroll}
        onEndReached={loadMore}
        onEndReachedThreshold={0.5}
        contentContainerStyle={styles.content}
        ListFooterComponent={
          hasMore && (
            <EarlierMessagesButton
              isOffline={isOffline}
              isLoading={isLoadingMore}
              onPress={loadMore}
            />
          )
        }
      />
      {unseenCount > 0 && (
        <PillButton
          label={formatCount(unseenCount, "new message")}
          icon="arrow-down"
          size="small"
          onPress={scrollToNewest}
          style={styles.unseenButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingVertical: SPACING.sm },
  unseenButton: {
    position: "absolute",
    alignSelf: "center",
    bottom: SPACING.md,
    boxShadow: SHADOWS.large,
  },
});
