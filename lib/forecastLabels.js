import {
  countDaysBetween,
  formatCalendarDate,
} from "../functions/domain/calendarDate";

const MISSING_VALUE = "–";

const CONDITIONS_BY_CODE = {
  clear: { label: "Sunny", icon: "sunny" },
  "partly-cloudy": { label: "Partly cloudy", icon: "partly-sunny" },
  overcast: { label: "Overcast", icon: "cloudy" },
  fog: { label: "Fog", icon: "cloud" },
  drizzle: { label: "Drizzle", icon: "rainy" },
  rain: { label: "Rain", icon: "rainy" },
  showers: { label: "Showers", icon: "rainy" },
  snow: { label: "Snow", icon: "snow" },
  thunderstorm: { label: "Thunderstorms", icon: "thunderstorm" },
};

const UNKNOWN_CONDITION = { label: "No outlook", icon: "thermometer" };

/** The World Health Organization's bands, by the highest rounded index in each. */
const UV_BANDS = [
  { maxIndex: 2, label: "Low" },
  { maxIndex: 5, label: "Moderate" },
  { maxIndex: 7, label: "High" },
  { maxIndex: 10, label: "Very high" },
  { maxIndex: Infinity, label: "Extreme" },
];

export function getWeatherCondition(conditionCode) {
  return CONDITIONS_BY_CODE[conditionCode] ?? UNKNOWN_CONDITION;
}

export function formatTemperature(temperatureC) {
  return temperatureC === null ? MISSING_VALUE : `${Math.round(temperatureC)}°`;
}

export function formatWindSpeed(windKph) {
  return windKph === null ? MISSING_VALUE : `${Math.round(windKph)} km/h`;
}

export function formatUvIndex(uvIndex) {
  return `UV ${uvIndex === null ? MISSING_VALUE : Math.round(uvIndex)}`;
}

export function getUvBandLabel(uvIndex) {
  return uvIndex === null
    ? ""
    : UV_BANDS.find((band) => Math.round(uvIndex) <= band.maxIndex).label;
}

/** Returns "Today", "Tomorrow" or the weekday of `date`. */
export function formatForecastDayName(date, todayDate) {
  if (date === todayDate) {
    return "Today";
  }
  return countDaysBetween(todayDate, date) === 1
    ? "Tomorrow"
    : formatCalendarDate(date, "EEEE");
}
