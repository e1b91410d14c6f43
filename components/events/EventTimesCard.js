import { StyleSheet, View } from "react-native";
import { formatCalendarDate } from "../../functions/domain/calendarDate";
import {
  formatResortTime,
  getResortDate,
} from "../../functions/domain/resortTime";
import { RADII, SHADOWS, SPACING } from "../../lib/designTokens";
import { useThemedStyles } from "../../lib/hooks/useThemedStyles";
import AppText from "../AppText";
import SurfaceCard from "../SurfaceCard";
import ResortTimeNote from "./ResortTimeNote";

function TimeColumn({ label, epochMs }) {
  const styles = useThemedStyles(createStyles);

  return (
    <View accessible style={styles.column}>
      <AppText variant="overline" color="secondaryText">
        {label}
      </AppText>
      <AppText variant="title">{formatResortTime(epochMs)}</AppText>
      <AppText variant="detailMedium" color="accent" align="center">
        {formatCalendarDate(getResortDate(epochMs))}
      </AppText>
    </View>
  );
}

export default function EventTimesCard({ event }) {
  const styles = useThemedStyles(createStyles);

  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.columns}>
        <TimeColumn label="Starts" epochMs={event.startsAt} />
        <View style={styles.divider} />
        <TimeColumn label="Ends" epochMs={event.endsAt} />
      </View>
      <ResortTimeNote epochMs={event.startsAt} />
    </SurfaceCard>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    card: {
      alignItems: "center",
      gap: SPACING.md,
      borderRadius: RADII.panel,
      boxShadow: SHADOWS.large,
    },
    columns: { flexDirection: "row", alignSelf: "stretch" },
    column: { flex: 1, alignItems: "center", gap: 2 },
    divider: { width: 1, backgroundColor: palette.border },
  });
}
