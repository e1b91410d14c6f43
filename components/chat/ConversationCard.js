import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { buildMessagePreview } from "../../functions/domain/chat";
import { formatInboxTime } from "../../lib/chat/chatTimeLabels";
import {
  DELIVERY_BY_OUTBOX_STATUS,
  findUnsentItem,
} from "../../lib/chat/unsentMessages";
import { RADII, SPACING } from "../../lib/designTokens";
import { useCurrentTime } from "../../lib/hooks/useCurrentTime";
import { useOutbox } from "../../lib/hooks/useOutbox";
import { useStoreState } from "../../lib/hooks/useStoreState";
import AppText from "../AppText";
import CountBadge from "../CountBadge";
import SurfaceCard from "../SurfaceCard";

function formatUnsentPreview({ status, payload }) {
  return `${DELIVERY_BY_OUTBOX_STATUS[status].text}: ${buildMessagePreview(payload.body)}`;
}

/**
 * A row of the Chat tab that opens `conversationId`. An unsent message replaces `preview`.
 * `leading` precedes the text, and `badge` follows `title`.
 */
export default function ConversationCard({
  conversationId,
  title,
  preview,
  lastMessageAt,
  unreadCount = 0,
  leading,
  badge,
  style,
}) {
  const nowMs = useCurrentTime();
  const unsentItem = useStoreState(useOutbox("messages")?.store, (items) =>
    findUnsentItem(items, conversationId),
  );
  const isUnread = unreadCount > 0;
  const previewText = unsentItem ? formatUnsentPreview(unsentItem) : preview;
  const previewColor = isUnread ? "text" : "secondaryText";

  return (
    <SurfaceCard
      label={isUnread ? `${title}, ${unreadCount} unread` : title}
      accessibilityHint={previewText}
      onPress={() => router.navigate(`/conversations/${conversationId}`)}
      style={[styles.card, style]}
    >
      {leading}
      <View style={styles.content}>
        <View style={styles.line}>
          <AppText variant="rowTitle" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
          {badge}
          {lastMessageAt !== undefined && (
            <AppText
              variant="footnote"
              color={isUnread ? "accent" : "secondaryText"}
              style={styles.time}
            >
              {formatInboxTime(lastMessageAt, nowMs)}
            </AppText>
          )}
        </View>
        <View style={styles.line}>
          <AppText
            variant={isUnread ? "detailBold" : "detail"}
            color={unsentItem?.status === "failed" ? "error" : previewColor}
            numberOfLines={1}
            style={styles.preview}
          >
            {previewText}
          </AppText>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    padding: 14,
    borderRadius: RADII.control,
  },
  content: { flex: 1, gap: 2 },
  line: { flexDirection: "row", alignItems: "center", gap: SPACING.sm },
  title: { flexShrink: 1 },
  time: { marginLeft: "auto" },
  preview: { flex: 1 },
});
