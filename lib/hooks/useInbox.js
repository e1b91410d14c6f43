import { subscribeToInbox } from "../api/conversations";
import {
  addPendingConversations,
  buildInboxEntries,
} from "../chat/inboxEntries";
import { useServices } from "../contexts/ServicesContext";
import { useSession } from "../contexts/SessionContext";
import { buildAccountCacheKey } from "../offline/storageKeys";
import { useBlocks } from "./useBlocks";
import { useOutboxItems } from "./useOutbox";
import { usePagedSubscription } from "./usePagedSubscription";

const INBOX_PAGE_SIZE = 50;

/** Returns the state of usePagedSubscription with all loaded and pending `conversations`, and the `entries` to show. */
export function useInbox() {
  const { firebase } = useServices();
  const { userId } = useSession();
  const { blockedUserIds } = useBlocks();
  const messageItems = useOutboxItems("messages");
  const mutationItems = useOutboxItems("mutations");
  const { documents, ...listState } = usePagedSubscription(
    userId && buildAccountCacheKey(userId, "inbox"),
    INBOX_PAGE_SIZE,
    (limitCount, observer) =>
      subscribeToInbox(firebase, { userId, limitCount }, observer),
  );
  const conversations = addPendingConversations(documents ?? [], {
    userId,
    messageItems,
  });

  return {
    ...listState,
    conversations,
    entries: buildInboxEntries(conversations, {
      userId,
      blockedUserIds,
      mutationItems,
    }),
  };
}
