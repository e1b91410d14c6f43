import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { formatInboxTime } from "../../lib/chat/chatTimeLabels";
import { RADII, SPACING } from "../../lib/designTokens";
import { useCurrentTime } from "../../lib/hooks/useCurrentTime";
import AppText from "../AppText";
import CountBadge from "../CountBadge";
import SurfaceCard from "../SurfaceCard";

/** A row of the Chat tab that opens `conversationId`. `leading` precedes the text, and `badge` follows `title`. */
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
  const isUnread = unreadCount > 0;

  return (
    <SurfaceCard
      label={isUnread ? `${title}, ${unreadCount} unread` : title}
      accessibilityHint={preview}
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
            color={isUnread ? "text" : "secondaryText"}
            numberOfLines={1}
            style={styles.preview}
          >
            {preview}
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
