import { useMemo } from "react";
import { useAccountState } from "../contexts/SessionContext";
import { useOutbox } from "./useOutbox";
import { useStoreState } from "./useStoreState";

const NO_BLOCKS = [];

/** Returns the user's blocks, as `[{ blockedId, blockedName }]`, with pending changes applied. */
export function useBlocks() {
  const outbox = useOutbox("mutations");
  const blocks = useStoreState(useAccountState()?.blocksStore) ?? NO_BLOCKS;
  const blockedUserIds = useMemo(
    () => new Set(blocks.map((block) => block.blockedId)),
    [blocks],
  );

  function blockUser({ userId, displayName }) {
    return outbox.enqueue({
      type: "createBlock",
      targetKey: `blocks/${userId}`,
      payload: { blockedId: userId, blockedName: displayName },
    });
  }

  function unblockUser(userId) {
    return outbox.enqueue({
      type: "deleteBlock",
      targetKey: `blocks/${userId}`,
      payload: { blockedId: userId },
    });
  }

  return { blocks, blockedUserIds, blockUser, unblockUser };
}
