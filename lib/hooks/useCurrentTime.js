import { useContext } from "react";
import { ClockContext } from "../contexts/ClockContext";
import { useStoreState } from "./useStoreState";

/** Returns epoch milliseconds, updated on each minute and on each return to the foreground. */
export function useCurrentTime() {
  return useStoreState(useContext(ClockContext));
}
