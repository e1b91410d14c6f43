import { buildDirectConversationId } from "../../functions/domain/conversationId";
import {
  useConfirmDialog,
  useOptionSheet,
  useToastMessage,
} from "../contexts/OverlayContext";
import { useSession } from "../contexts/SessionContext";
import { useBlocks } from "./useBlocks";
import { useOutbox } from "./useOutbox";

const BLOCK_OPTION = {
  value: "block",
  label: "Block",
  icon: "ban-outline",
  isDestructive: true,
};
const BLOCK_AND_REPORT_OPTION = {
  value: "blockAndReport",
  label: "Block and report",
  detail: "Our staff will take a look",
  icon: "flag-outline",
  isDestructive: true,
};

/** Returns functions that ask before changing the block on `{ userId, displayName }`. */
export function useBlockFlow() {
  const { userId: blockerId } = useSession();
  const { blockUser, unblockUser } = useBlocks();
  const messageOutbox = useOutbox("messages");
  const selectOption = useOptionSheet();
  const requestConfirmation = useConfirmDialog();
  const showToast = useToastMessage();

  /** A queued message could reach the server before the block, and a failed one would stay in a hidden conversation. */
  function discardUnsentMessages(blockedId) {
    const conversationId = buildDirectConversationId(blockerId, blockedId);
    return Promise.all(
      messageOutbox.store
        .getState()
        .filter((item) => item.payload.conversationId === conversationId)
        .map((item) => messageOutbox.discard(item.id)),
    );
  }

  /** A block hides the content that the user might report, so `onReport`, if given, is offered with it. */
  async function confirmBlock(user, { onReport }) {
    const selectedValue = await selectOption({
      title: `Block ${user.displayName}?`,
      message:
        "You won't see their messages, and they can't contact you or see you on attendee lists. They aren't told.",
      options: onReport
        ? [BLOCK_AND_REPORT_OPTION, BLOCK_OPTION]
        : [BLOCK_OPTION],
    });
    if (selectedValue === null) {
      return;
    }
    await Promise.all([blockUser(user), discardUnsentMessages(user.userId)]);
    const isReported = selectedValue === "blockAndReport" && (await onReport());
    if (!isReported) {
      showToast({
        kind: "success",
        title: `${user.displayName} is blocked`,
        message: "You can undo this in Profile.",
      });
    }
  }

  async function confirmUnblock({ userId, displayName }) {
    const isConfirmed = await requestConfirmation({
      title: `Unblock ${displayName}?`,
      message:
        "You'll see their messages again, and they can contact you if you allow contact.",
      icon: "person-add-outline",
      confirmLabel: "Unblock",
    });
    if (isConfirmed) {
      await unblockUser(userId);
    }
  }

  return { confirmBlock, confirmUnblock };
}
