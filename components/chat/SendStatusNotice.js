import { StyleSheet, View } from "react-native";
import { MESSAGE_RATE_LIMIT } from "../../functions/domain/chat";
import { SECOND_MS } from "../../functions/domain/durations";
import { SPACING } from "../../lib/designTokens";
import { getReasonMessage } from "../../lib/errorMessages";
import { useOutbox } from "../../lib/hooks/useOutbox";
import AppText from "../AppText";
import PillButton from "../PillButton";

const RATE_LIMIT_TEXT = `Waiting: the limit is ${MESSAGE_RATE_LIMIT.maxCount} messages in ${MESSAGE_RATE_LIMIT.windowMs / SECOND_MS} seconds.`;

/** Explains why the pending `message` is waiting or was refused. `onEdit(body)` returns its text to the composer. */
export default function SendStatusNotice({ message, onEdit }) {
  const outbox = useOutbox("messages");

  function editMessage() {
    onEdit(message.body);
    outbox.discard(message.id);
  }

  if (message.outboxReason === "rate-limited") {
    return (
      <AppText
        aria-live="polite"
        variant="caption"
        color="secondaryText"
        align="right"
      >
        {RATE_LIMIT_TEXT}
      </AppText>
    );
  }
  return (
    <>
      <AppText role="alert" variant="captionBold" color="error" align="right">
        {getReasonMessage(message.outboxReason)}
      </AppText>
      <View style={styles.actions}>
        <PillButton
          label="Discard"
          variant="outline"
          size="small"
          onPress={() => outbox.discard(message.id)}
        />
        {message.outboxReason === "blocked-term" && (
          <PillButton
            label="Edit"
            variant="outline"
            size="small"
            onPress={editMessage}
          />
        )}
        <PillButton
          label="Retry"
          variant="tinted"
          size="small"
          onPress={() => outbox.retry(message.id)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "flex-end",
    gap: SPACING.sm,
    paddingVertical: SPACING.xs,
  },
});
