import { StyleSheet, View } from "react-native";
import { formatCalendarDate } from "../../functions/domain/calendarDate";
import { RADII, SPACING } from "../../lib/designTokens";
import {
  formatTemperature,
  getWeatherCondition,
} from "../../lib/forecastLabels";
import AppText from "../AppText";
import IconTile from "../IconTile";
import SurfaceCard from "../SurfaceCard";
import WeatherMetrics from "./WeatherMetrics";

export default function TodayForecastCard({ day }) {
  const condition = getWeatherCondition(day.conditionCode);

  return (
    <SurfaceCard style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.summaryText}>
          <AppText role="heading" variant="heading">
            Today
          </AppText>
          <AppText variant="detail" color="secondaryText">
            {formatCalendarDate(day.date, "d MMM")}
          </AppText>
          <AppText
            variant="hero"
            color="accent"
            maxFontSizeMultiplier={1.3}
            style={styles.temperature}
          >
            {formatTemperature(day.tempMaxC)}
          </AppText>
          <AppText variant="bodyBold">{`${condition.label} · Low ${formatTemperature(day.tempMinC)}`}</AppText>
        </View>
        <IconTile isRound icon={condition.icon} size={96} />
      </View>
      <View style={styles.metrics}>
        <WeatherMetrics day={day} />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg, padding: SPACING.gutter, borderRadius: RADII.panel },
  summary: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
  summaryText: { flex: 1 },
  temperature: { fontSize: 56, lineHeight: 68 },
  metrics: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
