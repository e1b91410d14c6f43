import {
  buildForecastResponse,
  startFakeForecastService,
} from "../../dev/backend/fakeForecastService";
import { refreshForecast } from "../../functions/forecast/refreshForecast";
import { readCollection, readDocument } from "../support/database";
import { addTestCleanup } from "../support/testCleanup";
import { overrideSetting } from "../support/testSettings";

function createJsonResponse(firstDate, dailyOverrides) {
  const { daily } = buildForecastResponse(firstDate);
  return {
    status: 200,
    body: JSON.stringify({ daily: { ...daily, ...dailyOverrides } }),
  };
}

/** Runs refreshForecast against a service that answers with `response`, and returns the requested URL. */
async function runRefresh(response) {
  const createResponse = jest.fn(() => response);
  const service = await startFakeForecastService({
    host: "127.0.0.1",
    port: 0,
    createResponse,
  });
  addTestCleanup(service.close);
  overrideSetting("FORECAST_URL", `${service.url}?apikey=key`);
  await refreshForecast.run({});
  return createResponse.mock.lastCall[0];
}

test("asks for five days at the resort, and keeps the parameters of FORECAST_URL", async () => {
  const requestUrl = await runRefresh(createJsonResponse("2027-07-09"));

  expect(Object.fromEntries(requestUrl.searchParams)).toEqual({
    apikey: "key",
    latitude: "39.386",
    longitude: "20.113",
    timezone: "Europe/Athens",
    forecast_days: "5",
    daily:
      "weather_code,temperature_2m_max,temperature_2m_min,wind_speed_10m_max,uv_index_max",
  });
});

test("stores each day under its date", async () => {
  await runRefresh(createJsonResponse("2027-07-09"));

  expect(await readDocument("forecast/2027-07-12")).toEqual({
    id: "2027-07-12",
    date: "2027-07-12",
    tempMaxC: 26.1,
    tempMinC: 20.9,
    conditionCode: "thunderstorm",
    windKph: 34.2,
    uvIndex: 4.3,
    fetchedAt: expect.any(Number),
  });
});

test("keeps exactly five documents when the dates move on", async () => {
  await runRefresh(createJsonResponse("2027-07-09"));

  await runRefresh(createJsonResponse("2027-07-11"));

  const dates = (await readCollection("forecast")).map((day) => day.date);
  expect(dates).toEqual([
    "2027-07-11",
    "2027-07-12",
    "2027-07-13",
    "2027-07-14",
    "2027-07-15",
  ]);
});

test("stores a missing number as null", async () => {
  await runRefresh(
    createJsonResponse("2027-07-09", { uv_index_max: [null, 1, 1, 1, 1] }),
  );

  expect(await readDocument("forecast/2027-07-09")).toMatchObject({
    uvIndex: null,
  });
});

test.each([
  [
    "an HTTP error",
    { status: 400, body: '{"error":true,"reason":"Invalid latitude"}' },
  ],
  ["a web page", { status: 200, body: "<html>" }],
  ["a short series", createJsonResponse("2027-07-11", { uv_index_max: [1] })],
  [
    "an invalid date",
    createJsonResponse("2027-07-11", { time: ["a/b", "b", "c", "d", "e"] }),
  ],
  [
    "no temperature",
    createJsonResponse("2027-07-11", {
      temperature_2m_max: [null, null, null, null, null],
    }),
  ],
])("leaves the last forecast in place after %s", async (title, response) => {
  await runRefresh(createJsonResponse("2027-07-09"));
  const previousDays = await readCollection("forecast");

  await expect(runRefresh(response)).rejects.toThrow();

  expect(await readCollection("forecast")).toEqual(previousDays);
});

test("names a missing setting", async () => {
  overrideSetting("FORECAST_URL", "");

  await expect(refreshForecast.run({})).rejects.toThrow(
    "The setting FORECAST_URL is missing",
  );
});
