import { useState } from "react";
import { ScrollView, StyleSheet } from "react-native";
import { getNewestStoredTime } from "../../lib/chat/messageRows";
import { useSession } from "../../lib/contexts/SessionContext";
import { SPACING } from "../../lib/designTokens";
import { getReasonMessage } from "../../lib/errorMessages";
import { useMessageDraft } from "../../lib/hooks/useMessageDraft";
import { useMessageHistory } from "../../lib/hooks/useMessageHistory";
import { useOutbox } from "../../lib/hooks/useOutbox";
import { useReadMark } from "../../lib/hooks/useReadMark";
import SuspensionNotice from "../moderation/SuspensionNotice";
import OfflineNotice from "../OfflineNotice";
import ScreenContainer from "../ScreenContainer";
import ComposerNotice from "./ComposerNotice";
import EmptyHistoryNotice from "./EmptyHistoryNotice";
import MessageComposer from "./MessageComposer";
import MessageList from "./MessageList";

/**
 * The screen that the room and direct conversations share. A `refusalReason`, known before sending,
 * replaces the composer. `emptyNotice` holds the EmptyListNotice props for a history with no messages.
 */
export default function ConversationView({
  conversationId,
  recipientProfile = null,
  header,
  banner,
  emptyNotice,
  refusalReason = null,
  unreadCount = 0,
}) {
  const { isSuspended } = useSession();
  const outbox = useOutbox("messages");
  const history = useMessageHistory(conversationId);
  const { draft, setDraft, appendToDraft } = useMessageDraft(conversationId);
  const [lastSentClientId, setLastSentClientId] = useState(null);
  useReadMark({
    conversationId,
    unreadCount,
    lastReadMessageAt: getNewestStoredTime(history.messages),
  });

  function enqueueMessage({ clientId, body }) {
    outbox.enqueue({
      id: clientId,
      type: "createChatMessage",
      // The server ignores recipientProfile. The inbox shows it until the conversation is stored.
      payload: { conversationId, clientId, body, recipientProfile },
    });
    setLastSentClientId(clientId);
  }

  function renderFooter() {
    if (isSuspended) {
      return <SuspensionNotice style={styles.notice} />;
    }
    if (refusalReason) {
      return <ComposerNotice message={getReasonMessage(refusalReason)} />;
    }
    return (
      <MessageComposer
        draft={draft}
        onDraftChange={setDraft}
        onSend={enqueueMessage}
      />
    );
  }

  return (
    <ScreenContainer avoidsKeyboard header={header} footer={renderFooter()}>
      <OfflineNotice
        isOffline={history.isOffline}
        syncedAt={history.syncedAt}
        style={styles.notice}
      />
      {banner}
      {history.messages.length > 0 ? (
        <MessageList
          history={history}
          lastSentClientId={lastSentClientId}
          onEdit={appendToDraft}
        />
      ) : (
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.emptyContent}
        >
          <EmptyHistoryNotice history={history} emptyNotice={emptyNotice} />
        </ScrollView>
      )}
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: SPACING.md, marginVertical: 6 },
  emptyContent: { flexGrow: 1, justifyContent: "center" },
});
