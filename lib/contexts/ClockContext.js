import { createContext, useEffect, useState } from "react";
import { MINUTE_MS } from "../../functions/domain/durations";
import { useForegroundEffect } from "../hooks/useForegroundEffect";
import { createStore } from "../offline/store";

export const ClockContext = createContext(null);

/** Provides a store of the current time, updated on each minute and on each return to the foreground. */
export function ClockProvider({ children }) {
  const [store] = useState(() => createStore(Date.now()));

  useEffect(() => {
    let timer;
    function scheduleTick() {
      timer = setTimeout(
        () => {
          store.setState(Date.now());
          scheduleTick();
        },
        MINUTE_MS - (Date.now() % MINUTE_MS),
      );
    }
    scheduleTick();
    return () => clearTimeout(timer);
  }, [store]);

  // Timers are suspended in the background.
  useForegroundEffect(() => store.setState(Date.now()));

  return <ClockContext value={store}>{children}</ClockContext>;
}
