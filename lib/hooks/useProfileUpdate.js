import { useOutbox } from "./useOutbox";

/** Returns `updateProfile(fields)` for `displayName`, `stayStart`, `stayEnd` and `allowContact`. */
export function useProfileUpdate() {
  const outbox = useOutbox("mutations");
  return (fields) =>
    outbox.enqueue({
      type: "updateProfile",
      targetKey: `profile/${Object.keys(fields).sort().join()}`,
      payload: fields,
    });
}
