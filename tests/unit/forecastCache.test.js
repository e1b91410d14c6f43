import { HOUR_MS } from "../../functions/domain/durations";
import { createConnectionError } from "../../lib/api/errors";
import { createForecastCache } from "../../lib/offline/forecastCache";
import { createMemoryStorage } from "../support/memoryStorage";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/** Stores a forecast with a high of 30, and returns the state after a launch `ageMs` later. */
async function getStateAfterLaunch({ ageMs, fetchForecast }) {
  const storage = createMemoryStorage();
  const storedDays = [{ tempMaxC: 30, fetchedAt: Date.now() }];
  await createForecastCache({
    storage,
    fetchForecast: async () => storedDays,
  }).refreshForecast();
  jest.advanceTimersByTime(ageMs);

  const cache = createForecastCache({ storage, fetchForecast });
  await cache.loadCache();
  await cache.refreshStaleForecast();
  return cache.store.getState();
}

test("keeps a forecast that is 3 hours old", async () => {
  const state = await getStateAfterLaunch({
    ageMs: 3 * HOUR_MS,
    fetchForecast: async () => [{ tempMaxC: 25 }],
  });

  expect(state.days).toMatchObject([{ tempMaxC: 30 }]);
});

test("reads a forecast again once it is over 3 hours old", async () => {
  const state = await getStateAfterLaunch({
    ageMs: 3 * HOUR_MS + 1,
    fetchForecast: async () => [{ tempMaxC: 25 }],
  });

  expect(state.days).toMatchObject([{ tempMaxC: 25 }]);
});

test("keeps the forecast when the read fails", async () => {
  const fetchForecast = jest
    .fn()
    .mockRejectedValue(createConnectionError("offline"));

  const state = await getStateAfterLaunch({
    ageMs: 4 * HOUR_MS,
    fetchForecast,
  });

  expect(state).toMatchObject({
    days: [{ tempMaxC: 30 }],
    hasReadFailed: true,
  });
});

test("keeps the forecast when the server has none", async () => {
  const state = await getStateAfterLaunch({
    ageMs: 4 * HOUR_MS,
    fetchForecast: async () => [],
  });

  expect(state.days).toMatchObject([{ tempMaxC: 30 }]);
});
