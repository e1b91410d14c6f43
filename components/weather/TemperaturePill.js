import { router } from "expo-router";
import {
  formatTemperature,
  getWeatherCondition,
} from "../../lib/forecastLabels";
import { useForecast } from "../../lib/hooks/useForecast";
import PillButton from "../PillButton";

/** Today's high, which opens Weather. Renders nothing without a forecast for today. */
export default function TemperaturePill() {
  const { today } = useForecast();

  if (!today) {
    return null;
  }
  const temperatureText = formatTemperature(today.tempMaxC);

  return (
    <PillButton
      size="small"
      variant="tinted"
      icon={getWeatherCondition(today.conditionCode).icon}
      label={temperatureText}
      accessibilityLabel={`Weather, high of ${temperatureText} today`}
      onPress={() => router.navigate("/weather")}
    />
  );
}
