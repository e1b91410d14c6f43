import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { SPACING } from "../../lib/designTokens";
import { formatEventStart } from "../../lib/guide/eventLabels";
import { getEventPhase, isEventAttendable } from "../../lib/guide/eventStatus";
import { useAttendedEvents } from "../../lib/hooks/useAttendedEvents";
import { useCurrentTime } from "../../lib/hooks/useCurrentTime";
import EventRow from "../events/EventRow";
import SectionHeading from "../SectionHeading";

export default function NextAttendedEventSection() {
  const nowMs = useCurrentTime();
  const nextEvent = useAttendedEvents().find((event) =>
    isEventAttendable(event, nowMs),
  );

  if (!nextEvent) {
    return null;
  }
  return (
    <View testID="next-attended-event">
      <SectionHeading
        title="My plan"
        subtitle="Where you're going next"
        onLinkPress={() => router.navigate("/events?scope=attended")}
      />
      <EventRow
        event={nextEvent}
        phase={getEventPhase(nextEvent, nowMs)}
        timeText={formatEventStart(nextEvent, nowMs)}
        style={styles.row}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: SPACING.lg },
});
