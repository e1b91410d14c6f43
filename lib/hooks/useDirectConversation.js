import { subscribeToConversation } from "../api/conversations";
import { useServices } from "../contexts/ServicesContext";
import { useSession } from "../contexts/SessionContext";
import { buildAccountCacheKey } from "../offline/storageKeys";
import { useCachedSubscription } from "./useCachedSubscription";
import { useInbox } from "./useInbox";

/** Returns the conversation, null before its first message, or undefined while that is unknown. */
export function useDirectConversation(conversationId) {
  const { firebase } = useServices();
  const { userId } = useSession();
  const inboxConversation = useInbox().conversations.find(
    ({ id }) => id === conversationId,
  );
  // Only a conversation that is new, or older than the loaded inbox, needs its own listener.
  const { data } = useCachedSubscription(
    inboxConversation
      ? null
      : buildAccountCacheKey(userId, `conversations/${conversationId}`),
    (observer) => subscribeToConversation(firebase, conversationId, observer),
    { isPersisted: false },
  );

  return inboxConversation ?? data;
}
