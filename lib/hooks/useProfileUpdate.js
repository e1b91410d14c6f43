import { useOutbox } from "./useOutbox";

/** Returns `updateProfile(fields)` for `displayName`, `stayStart`, `stayEnd` and `allowContact`. */
export function useProfileUpdate() {
  const outbox = useOutbox("mutations");
  return (fields) => outbox.enqueue({ type: "updateProfile", payload: fields });
}
