// A client for Open-Meteo's /v1/forecast format. FORECAST_URL is the whole endpoint address.
import * as v from "valibot";
import { getSetting } from "../common/settings.js";
import { calendarDateSchema } from "../domain/fieldSchemas.js";
import { FORECAST_DAY_COUNT, getConditionCode } from "../domain/forecast.js";
import { RESORT } from "../domain/resort.js";

const REQUEST_TIMEOUT_MS = 15_000;

const seriesSchema = v.pipe(
  v.array(v.nullable(v.number())),
  v.length(FORECAST_DAY_COUNT),
);

const DAILY_VARIABLES = {
  weather_code: seriesSchema,
  temperature_2m_max: v.pipe(
    seriesSchema,
    v.someItem(
      (temperature) => temperature !== null,
      "temperature_2m_max is null for every day",
    ),
  ),
  temperature_2m_min: seriesSchema,
  wind_speed_10m_max: seriesSchema,
  uv_index_max: seriesSchema,
};

const responseSchema = v.object({
  daily: v.object({
    time: v.pipe(
      v.array(calendarDateSchema),
      v.length(FORECAST_DAY_COUNT),
      v.check(
        (dates) => new Set(dates).size === dates.length,
        "daily.time repeats a date",
      ),
    ),
    ...DAILY_VARIABLES,
  }),
});

function buildRequestUrl() {
  const url = new URL(getSetting("FORECAST_URL"));
  url.searchParams.set("latitude", RESORT.center.lat);
  url.searchParams.set("longitude", RESORT.center.lon);
  url.searchParams.set("timezone", RESORT.timeZone);
  url.searchParams.set("forecast_days", FORECAST_DAY_COUNT);
  url.searchParams.set("daily", Object.keys(DAILY_VARIABLES).join(","));
  return url;
}

/** Returns five days, in which any number can be null. Throws on a failed or malformed response. */
export async function fetchForecastDays() {
  const response = await fetch(buildRequestUrl(), {
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new Error(
      `FORECAST_URL answered HTTP ${response.status}: ${await response.text()}`,
    );
  }
  const { daily } = v.parse(responseSchema, await response.json());
  return daily.time.map((date, index) => ({
    date,
    tempMaxC: daily.temperature_2m_max[index],
    tempMinC: daily.temperature_2m_min[index],
    conditionCode: getConditionCode(daily.weather_code[index]),
    windKph: daily.wind_speed_10m_max[index],
    uvIndex: daily.uv_index_max[index],
  }));
}
