import { StyleSheet } from "react-native";
import { formatMessageDay } from "../../lib/chat/chatTimeLabels";
import { SPACING } from "../../lib/designTokens";
import { useCurrentTime } from "../../lib/hooks/useCurrentTime";
import AppText from "../AppText";

export default function DaySeparator({ calendarDate }) {
  const nowMs = useCurrentTime();

  return (
    <AppText
      role="heading"
      variant="overline"
      color="secondaryText"
      align="center"
      style={styles.separator}
    >
      {formatMessageDay(calendarDate, nowMs)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  separator: { marginTop: SPACING.lg, marginBottom: SPACING.xs },
});
