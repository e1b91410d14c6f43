import { performance } from "node:perf_hooks";
import { setTimeout as waitForTimeout } from "node:timers/promises";

export const ASYNC_TIMEOUT_MS = 20_000;
const RETRY_INTERVAL_MS = 50;

/** Polls `getResult` while it throws or returns false or null, and returns its first other result. */
export async function waitUntil(
  getResult,
  { timeoutMs = ASYNC_TIMEOUT_MS } = {},
) {
  const deadline = performance.now() + timeoutMs;
  let lastError = new Error(
    `The condition was not met within timeoutMs ${timeoutMs}`,
  );
  do {
    try {
      const result = await getResult();
      if (result !== false && result !== null) return result;
    } catch (error) {
      lastError = error;
    }
    await waitForTimeout(RETRY_INTERVAL_MS);
  } while (performance.now() < deadline);
  throw lastError;
}
