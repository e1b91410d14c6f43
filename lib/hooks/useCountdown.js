import { useEffect, useState } from "react";
import { SECOND_MS } from "../../functions/domain/durations";

/** Returns the whole seconds left until `endMs`, and re-renders each second until they reach 0. */
export function useCountdown(endMs) {
  const [nowMs, setNowMs] = useState(Date.now);
  const isRunning = nowMs < endMs;

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const timer = setInterval(() => setNowMs(Date.now()), SECOND_MS);
    return () => clearInterval(timer);
  }, [isRunning]);

  return Math.max(0, Math.ceil((endMs - nowMs) / SECOND_MS));
}
