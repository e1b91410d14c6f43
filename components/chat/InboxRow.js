import { memo } from "react";
import { StyleSheet } from "react-native";
import { getOtherMemberId } from "../../functions/domain/conversationId";
import { formatDisplayName } from "../../lib/chat/displayNames";
import { SPACING } from "../../lib/designTokens";
import UserAvatar from "../UserAvatar";
import ConversationCard from "./ConversationCard";
import StaffBadge from "./StaffBadge";

function formatPreview({ lastMessagePreview, lastMessageSenderId }, userId) {
  if (!lastMessagePreview) {
    return "Message removed";
  }
  return lastMessageSenderId === userId
    ? `You: ${lastMessagePreview}`
    : lastMessagePreview;
}

function InboxRow({ conversation, unreadCount, userId }) {
  const member =
    conversation.memberProfiles[getOtherMemberId(conversation.id, userId)];

  return (
    <ConversationCard
      conversationId={conversation.id}
      title={formatDisplayName(member?.displayName)}
      preview={formatPreview(conversation, userId)}
      lastMessageAt={conversation.lastMessageAt}
      unreadCount={unreadCount}
      leading={
        <UserAvatar
          displayName={member?.displayName}
          avatarUrl={member?.avatarUrl}
        />
      }
      badge={<StaffBadge userRole={member?.role} />}
      style={styles.row}
    />
  );
}

export default memo(InboxRow);

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.sm },
});
