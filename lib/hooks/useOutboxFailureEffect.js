import { useEffect, useEffectEvent, useRef } from "react";
import { useOutboxItems } from "./useOutbox";

/** Calls `onFailure(item)` when an item of the outbox `outboxName` changes from "queued" to "failed". */
export function useOutboxFailureEffect(outboxName, onFailure) {
  const items = useOutboxItems(outboxName);
  const queuedIdsRef = useRef([]);
  const handleFailure = useEffectEvent(onFailure);

  useEffect(() => {
    for (const item of items) {
      if (item.status === "failed" && queuedIdsRef.current.includes(item.id)) {
        handleFailure(item);
      }
    }
    queuedIdsRef.current = items
      .filter((item) => item.status === "queued")
      .map((item) => item.id);
  }, [items]);
}
