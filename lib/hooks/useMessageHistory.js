import { useEffect, useMemo } from "react";
import { subscribeToMessages } from "../api/messages";
import { buildPendingMessages, mergeMessages } from "../chat/messageRows";
import { useServices } from "../contexts/ServicesContext";
import { useSession } from "../contexts/SessionContext";
import { buildAccountCacheKey } from "../offline/storageKeys";
import { useBlocks } from "./useBlocks";
import { useOutbox, useOutboxItems } from "./useOutbox";
import { usePagedSubscription } from "./usePagedSubscription";

const MESSAGE_PAGE_SIZE = 30;

/**
 * Returns the state of usePagedSubscription with `messages`, newest first: the user's pending ones,
 * then the stored ones whose sender is not blocked. A null `conversationId` disables the hook.
 */
export function useMessageHistory(conversationId) {
  const { firebase } = useServices();
  const { userId, profile } = useSession();
  const { blockedUserIds } = useBlocks();
  const outbox = useOutbox("messages");
  const outboxItems = useOutboxItems("messages");
  const { documents, ...listState } = usePagedSubscription(
    conversationId &&
      userId &&
      buildAccountCacheKey(userId, `messages/${conversationId}`),
    MESSAGE_PAGE_SIZE,
    (limitCount, observer) =>
      subscribeToMessages(firebase, { conversationId, limitCount }, observer),
  );
  // A stable identity keeps a received message from re-rendering the pending rows.
  const pendingMessages = useMemo(
    () =>
      buildPendingMessages(outboxItems, { conversationId, userId, profile }),
    [outboxItems, conversationId, userId, profile],
  );

  // A delivered item would be listed as the newest message again once its document leaves the loaded page.
  useEffect(() => {
    for (const item of outboxItems) {
      if (
        item.status !== "queued" &&
        documents?.some(({ id }) => id === item.id)
      ) {
        outbox.discard(item.id);
      }
    }
  }, [outbox, outboxItems, documents]);

  return {
    ...listState,
    messages: mergeMessages({
      storedMessages: documents ?? [],
      pendingMessages,
      blockedUserIds,
    }),
  };
}
