import { ImpactFeedbackStyle, impactAsync } from "expo-haptics";
import { buildMessagePreview } from "../../functions/domain/chat";
import { formatDisplayName } from "../chat/displayNames";
import { useOptionSheet } from "../contexts/OverlayContext";
import { reportError } from "../reportError";
import { useBlockFlow } from "./useBlockFlow";
import { useModerationActions } from "./useModerationActions";
import { useReportFlow } from "./useReportFlow";

/** Returns the functions that offer and run the actions of lib/chat/messageActions.js. */
export function useMessageActions() {
  const selectOption = useOptionSheet();
  const { reportMessage } = useReportFlow();
  const { confirmBlock } = useBlockFlow();
  const { confirmAndRemove, confirmAndSuspend } = useModerationActions();

  async function runAction(message, actionName) {
    const sender = {
      userId: message.senderId,
      displayName: message.senderDisplayName,
    };
    if (actionName === "report") {
      await reportMessage(message);
    } else if (actionName === "block") {
      await confirmBlock(sender, {
        onReport: message.hidden ? null : () => reportMessage(message),
      });
    } else if (actionName === "remove") {
      await confirmAndRemove(message);
    } else if (actionName === "suspend") {
      await confirmAndSuspend(sender);
    }
  }

  async function offerActions(message, actions) {
    impactAsync(ImpactFeedbackStyle.Light).catch(reportError);
    const actionName = await selectOption({
      title: formatDisplayName(message.senderDisplayName),
      message: buildMessagePreview(message.body),
      options: actions,
    });
    await runAction(message, actionName);
  }

  return { runAction, offerActions };
}
