import { StyleSheet } from "react-native";
import { isDeviceOnResortTime } from "../../functions/domain/resortTime";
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
      {!isDeviceOnResortTime(nowMs) && " · resort time"}
    </AppText>
  );
}

const styles = StyleSheet.create({
  separator: { marginTop: SPACING.lg, marginBottom: SPACING.xs },
});
