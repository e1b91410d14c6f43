export const DELIVERY_BY_OUTBOX_STATUS = {
  queued: { text: "Sending", icon: "time-outline" },
  failed: { text: "Not sent", icon: "alert-circle" },
};

/** Returns the outbox item of `conversationId` that the Chat tab shows: the last failed one, else the last queued one. */
export function findUnsentItem(messageItems, conversationId) {
  const items = messageItems.filter(
    (item) => item.payload.conversationId === conversationId,
  );
  return (
    items.findLast((item) => item.status === "failed") ??
    items.findLast((item) => item.status === "queued")
  );
}
