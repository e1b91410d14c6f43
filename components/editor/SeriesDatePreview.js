import { StyleSheet, View } from "react-native";
import { formatCalendarDate } from "../../functions/domain/calendarDate";
import { formatCount } from "../../lib/countLabels";
import { SPACING } from "../../lib/designTokens";
import AppText from "../AppText";
import SurfaceCard from "../SurfaceCard";

/** Returns `[["Jul 2027", ["2", "9"]], …]`. */
function groupDaysByMonth(dates) {
  const daysByMonth = new Map();
  for (const date of dates) {
    const month = formatCalendarDate(date, "MMM yyyy");
    daysByMonth.set(month, [
      ...(daysByMonth.get(month) ?? []),
      formatCalendarDate(date, "d"),
    ]);
  }
  return [...daysByMonth];
}

export default function SeriesDatePreview({ dates }) {
  return (
    <SurfaceCard style={styles.card}>
      <AppText
        aria-live="polite"
        variant="rowTitle"
        color="accent"
      >{`Creates ${formatCount(dates.length, "event")}`}</AppText>
      {groupDaysByMonth(dates).map(([month, days]) => (
        <View key={month} accessible style={styles.monthRow}>
          <AppText variant="detailBold" style={styles.month}>
            {month}
          </AppText>
          <AppText variant="detail" style={styles.days}>
            {days.join(", ")}
          </AppText>
        </View>
      ))}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  monthRow: { flexDirection: "row", gap: SPACING.md },
  month: { minWidth: 68 },
  days: { flex: 1 },
});
