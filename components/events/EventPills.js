import { StyleSheet, View } from "react-native";
import StatusPill from "../StatusPill";
import EventPhasePill, { EVENT_PHASE_PILLS } from "./EventPhasePill";

/** Returns what a screen reader says after an event's title: `details`, then the text of its pills. */
export function buildEventAccessibilityText(
  details,
  { phase, isAttending, attendeeCount },
) {
  const pillTexts = [
    EVENT_PHASE_PILLS[phase]?.label,
    isAttending && "In my plan",
    `${attendeeCount} going`,
  ];
  return [...details, ...pillTexts].filter(Boolean).join(", ");
}

export default function EventPills({
  phase,
  isAttending,
  attendeeCount,
  countTone = "neutral",
}) {
  return (
    <View style={styles.pills}>
      <EventPhasePill phase={phase} />
      {isAttending && (
        <StatusPill label="In my plan" icon="checkmark-circle" tone="success" />
      )}
      <StatusPill
        label={`${attendeeCount} going`}
        icon="people"
        tone={countTone}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  pills: { flexDirection: "row", flexWrap: "wrap", gap: 6, marginTop: 3 },
});
