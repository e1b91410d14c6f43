import { removeRoomMessage, suspendUser } from "../api/moderation";
import { useConfirmDialog, useOptionSheet } from "../contexts/OverlayContext";
import { useServices } from "../contexts/ServicesContext";
import { REMOVAL_TEXTS } from "../moderation/reportLabels";
import { useServerAction } from "./useServerAction";

const DURATION_OPTIONS = [
  { value: "day", label: "For a day", icon: "today-outline" },
  { value: "week", label: "For a week", icon: "calendar-outline" },
  {
    value: "season",
    label: "For the season",
    icon: "ban-outline",
    isDestructive: true,
  },
];

/** An editor's actions on content that has no report. Each asks first, and resolves with its success. */
export function useModerationActions() {
  const { firebase } = useServices();
  const requestConfirmation = useConfirmDialog();
  const selectOption = useOptionSheet();
  const { runAction, isPending } = useServerAction();

  async function confirmAndRemove(message) {
    if (!(await requestConfirmation(REMOVAL_TEXTS.message.confirmation))) {
      return false;
    }
    return runAction(
      () => removeRoomMessage(firebase, message.id),
      REMOVAL_TEXTS.message,
    );
  }

  async function confirmAndSuspend({ userId, displayName }) {
    const duration = await selectOption({
      title: `Suspend ${displayName}?`,
      message:
        "They can still use the guide, but can't post, add photos or appear in attendee lists.",
      options: DURATION_OPTIONS,
    });
    if (!duration) {
      return false;
    }
    return runAction(() => suspendUser(firebase, { userId, duration }), {
      successTitle: `${displayName} is suspended`,
      failureTitle: `Couldn't suspend ${displayName}`,
    });
  }

  return { confirmAndRemove, confirmAndSuspend, isPending };
}
