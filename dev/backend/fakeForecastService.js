import { once } from "node:events";
import { createServer } from "node:http";
import { addCalendarDays } from "../../functions/domain/calendarDate.js";
import { getResortDate } from "../../functions/domain/resortTime.js";

/** Returns five summer days from `firstDate`, in Open-Meteo's format. */
export function buildForecastResponse(firstDate = getResortDate(Date.now())) {
  return {
    daily: {
      time: [0, 1, 2, 3, 4].map((dayCount) =>
        addCalendarDays(firstDate, dayCount),
      ),
      weather_code: [0, 1, 2, 95, 0],
      temperature_2m_max: [31.4, 32.8, 29.6, 26.1, 30.2],
      temperature_2m_min: [23.2, 24.1, 22.7, 20.9, 21.8],
      wind_speed_10m_max: [11.9, 9.4, 18.7, 34.2, 14],
      uv_index_max: [8.6, 9.1, 7.2, 4.3, 8.4],
    },
  };
}

function createDefaultResponse() {
  return { status: 200, body: JSON.stringify(buildForecastResponse()) };
}

/** Serves what `createResponse(requestUrl)` returns. The returned `url` is the value for FORECAST_URL. */
export async function startFakeForecastService({
  host,
  port,
  createResponse = createDefaultResponse,
}) {
  const server = createServer((request, response) => {
    const { status, body } = createResponse(
      new URL(request.url, `http://${host}`),
    );
    response
      .writeHead(status, { "Content-Type": "application/json" })
      .end(body);
  });
  await once(server.listen(port, host), "listening");

  return {
    url: `http://${host}:${server.address().port}/v1/forecast`,
    close: () => once(server.close(), "close"),
  };
}
