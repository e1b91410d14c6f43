import { addTestCleanup } from "./testCleanup";

const SystemDate = Date;
const getSystemTime = Date.now;

// gRPC computes a deadline from both `Date.now()` and `new Date()`, so the two must agree.
const ShiftedDate = new Proxy(SystemDate, {
  construct: (_target, dateArguments) =>
    dateArguments.length > 0
      ? new SystemDate(...dateArguments)
      : new SystemDate(Date.now()),
});

/** Moves this process's clock forward by `durationMs` until the test ends. Timers stay real. */
export function advanceClock(durationMs) {
  const offsetMs = Date.now() - getSystemTime() + durationMs;
  SystemDate.now = () => getSystemTime() + offsetMs;
  globalThis.Date = ShiftedDate;
  addTestCleanup(() => {
    SystemDate.now = getSystemTime;
    globalThis.Date = SystemDate;
  });
}
