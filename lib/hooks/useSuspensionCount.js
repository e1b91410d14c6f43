import { useSuspensions } from "./useModerationData";

/** Returns the number of active suspensions, or undefined while it loads. */
export function useSuspensionCount() {
  return useSuspensions().data?.length;
}
