import { StyleSheet, View } from "react-native";
import { formatResortTime } from "../../functions/domain/resortTime";
import { formatDisplayName } from "../../lib/chat/displayNames";
import { DELIVERY_BY_OUTBOX_STATUS } from "../../lib/chat/unsentMessages";
import { MIN_TOUCH_SIZE, SPACING } from "../../lib/designTokens";
import { useThemedStyles } from "../../lib/hooks/useThemedStyles";
import AppIcon from "../AppIcon";
import AppText from "../AppText";
import PressableControl from "../PressableControl";

const LONG_PRESS_DELAY_MS = 350;

/** The role precedes the name and the body, so that neither can imitate it for a screen reader. */
function describeSender(message, isOwn) {
  if (isOwn) {
    return "You";
  }
  const prefix =
    message.senderRole === "editor" ? "Staff message from" : "From";
  return `${prefix} ${formatDisplayName(message.senderDisplayName)}`;
}

/** `actions` are offered by `onLongPress`, and to screen readers through `onAction(actionName)`. */
export default function MessageBubble({
  message,
  isOwn,
  actions,
  onLongPress,
  onAction,
}) {
  const styles = useThemedStyles(createStyles);
  const isFilled = isOwn && !message.hidden;
  const detailColor = isFilled ? "onFill" : "secondaryText";
  const bodyColor = isFilled || message.hidden ? detailColor : "text";
  const bodyText = message.hidden ? "This message was hidden." : message.body;
  const delivery = DELIVERY_BY_OUTBOX_STATUS[message.outboxStatus] ?? {
    text: formatResortTime(message.createdAt),
  };
  const label = `${describeSender(message, isOwn)}, ${delivery.text}: ${bodyText}`;
  const bubbleStyle = [
    styles.bubble,
    isOwn ? styles.outgoing : styles.incoming,
    isFilled && styles.filled,
  ];

  const bubbleContent = (
    <>
      <AppText color={bodyColor} style={styles.body}>
        {bodyText}
      </AppText>
      <View style={styles.delivery}>
        {delivery.icon && (
          <AppIcon name={delivery.icon} size={12} color={detailColor} />
        )}
        <AppText variant="footnote" color={detailColor}>
          {delivery.text}
        </AppText>
      </View>
    </>
  );

  if (actions.length === 0) {
    return (
      <View accessible aria-label={label} style={bubbleStyle}>
        {bubbleContent}
      </View>
    );
  }
  return (
    <PressableControl
      label={label}
      accessibilityHint="Press and hold for options"
      accessibilityActions={actions.map((action) => ({
        name: action.value,
        label: action.label,
      }))}
      onAccessibilityAction={(event) => {
        onAction(event.nativeEvent.actionName);
      }}
      delayLongPress={LONG_PRESS_DELAY_MS}
      onLongPress={onLongPress}
      style={bubbleStyle}
    >
      {bubbleContent}
    </PressableControl>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    bubble: {
      maxWidth: "78%",
      minHeight: MIN_TOUCH_SIZE,
      paddingHorizontal: SPACING.md,
      paddingTop: SPACING.sm,
      paddingBottom: 6,
      borderRadius: 18,
      borderWidth: 1,
      borderColor: palette.border,
      backgroundColor: palette.card,
      // Stacked combining marks would otherwise draw over the neighbouring messages.
      overflow: "hidden",
    },
    incoming: { alignSelf: "flex-start", borderBottomLeftRadius: 4 },
    outgoing: { alignSelf: "flex-end", borderBottomRightRadius: 4 },
    filled: {
      borderColor: palette.accentFill,
      backgroundColor: palette.accentFill,
    },
    body: { lineHeight: 20 },
    delivery: {
      flexDirection: "row",
      alignItems: "center",
      alignSelf: "flex-end",
      gap: SPACING.xs,
    },
  });
}
