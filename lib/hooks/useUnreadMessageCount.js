import { useInbox } from "./useInbox";

/** Returns the number of unread direct messages, which is 0 for a guest. */
export function useUnreadMessageCount() {
  return useInbox().entries.reduce(
    (totalCount, entry) => totalCount + entry.unreadCount,
    0,
  );
}
