import {
  formatUvIndex,
  formatWindSpeed,
  getUvBandLabel,
} from "../../lib/forecastLabels";
import MetricPill from "../MetricPill";

/** The wind and UV pills of one forecast `day`. The parent lays them out. */
export default function WeatherMetrics({ day }) {
  return (
    <>
      <MetricPill
        icon="flag"
        value={formatWindSpeed(day.windKph)}
        label="wind"
        color="success"
      />
      <MetricPill
        icon="sunny"
        value={formatUvIndex(day.uvIndex)}
        label={getUvBandLabel(day.uvIndex).toLowerCase()}
        color="warning"
      />
    </>
  );
}
