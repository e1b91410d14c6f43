import { memo } from "react";
import { StyleSheet, View } from "react-native";
import { formatDisplayName } from "../../lib/chat/displayNames";
import { listMessageActions } from "../../lib/chat/messageActions";
import { SPACING } from "../../lib/designTokens";
import AppText from "../AppText";
import DaySeparator from "./DaySeparator";
import MessageBubble from "./MessageBubble";
import SendStatusNotice from "./SendStatusNotice";
import StaffBadge from "./StaffBadge";

function MessageRow({
  message,
  separatorDate,
  isFirstOfGroup,
  userId,
  isEditor,
  onLongPress,
  onAction,
  onEdit,
}) {
  const isOwn = message.senderId === userId;
  const actions = listMessageActions(message, { userId, isEditor });

  return (
    <View style={styles.row}>
      {separatorDate !== null && <DaySeparator calendarDate={separatorDate} />}
      {isFirstOfGroup && (
        <View style={[styles.sender, isOwn && styles.ownSender]}>
          {!isOwn && (
            <AppText
              variant="badge"
              color="accent"
              numberOfLines={1}
              style={styles.displayName}
            >
              {formatDisplayName(message.senderDisplayName)}
            </AppText>
          )}
          <StaffBadge userRole={message.senderRole} />
        </View>
      )}
      <MessageBubble
        message={message}
        isOwn={isOwn}
        actions={actions}
        onLongPress={() => onLongPress(message, actions)}
        onAction={(actionName) => onAction(message, actionName)}
      />
      {Boolean(message.outboxReason) && (
        <SendStatusNotice message={message} onEdit={onEdit} />
      )}
    </View>
  );
}

export default memo(MessageRow);

const styles = StyleSheet.create({
  row: { gap: 2, paddingHorizontal: SPACING.md, paddingVertical: 2 },
  sender: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    marginTop: 6,
    paddingHorizontal: SPACING.xs,
  },
  ownSender: { justifyContent: "flex-end" },
  displayName: { flexShrink: 1 },
});
