import { useAccountState } from "../contexts/SessionContext";
import { useStoreState } from "./useStoreState";

const NO_ITEMS = [];

/** Returns the "messages", "uploads" or "mutations" outbox, or null for a guest. */
export function useOutbox(outboxName) {
  return useAccountState()?.outboxes[outboxName] ?? null;
}

export function useOutboxItems(outboxName) {
  return useStoreState(useOutbox(outboxName)?.store) ?? NO_ITEMS;
}
