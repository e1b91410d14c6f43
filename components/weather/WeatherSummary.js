import { router } from "expo-router";
import { ScrollView, StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "../../lib/designTokens";
import {
  formatTemperature,
  getWeatherCondition,
} from "../../lib/forecastLabels";
import { useForecast } from "../../lib/hooks/useForecast";
import MetricPill from "../MetricPill";
import PressableControl from "../PressableControl";
import WeatherMetrics from "./WeatherMetrics";

/** Today's weather as a row of pills that opens Weather. Renders nothing without a forecast for today. */
export default function WeatherSummary() {
  const { today } = useForecast();

  if (!today) {
    return null;
  }
  const condition = getWeatherCondition(today.conditionCode);
  const highText = formatTemperature(today.tempMaxC);
  const lowText = formatTemperature(today.tempMinC);

  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false}>
      <PressableControl
        label={`Today's weather: ${condition.label}, high ${highText}, low ${lowText}`}
        onPress={() => router.navigate("/weather")}
        style={styles.row}
      >
        <MetricPill
          icon={condition.icon}
          value={`${highText} / ${lowText}`}
          label={condition.label.toLowerCase()}
        />
        <WeatherMetrics day={today} />
      </PressableControl>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: MIN_TOUCH_SIZE,
    paddingHorizontal: SPACING.lg,
  },
});
