import { HOUR_MS } from "./durations.js";

export const FORECAST_DAY_COUNT = 5;
export const MAX_FORECAST_AGE_MS = 3 * HOUR_MS;

const WMO_CODES_BY_CONDITION = {
  clear: [0, 1],
  "partly-cloudy": [2],
  overcast: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55, 56, 57],
  rain: [61, 63, 65, 66, 67],
  showers: [80, 81, 82],
  snow: [71, 73, 75, 77, 85, 86],
  thunderstorm: [95, 96, 99],
};

/** Returns the `conditionCode` for a WMO weather code, or "unknown". */
export function getConditionCode(wmoCode) {
  const conditionCodes = Object.keys(WMO_CODES_BY_CONDITION);
  return (
    conditionCodes.find((code) =>
      WMO_CODES_BY_CONDITION[code].includes(wmoCode),
    ) ?? "unknown"
  );
}
