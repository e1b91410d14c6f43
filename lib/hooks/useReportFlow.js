import { REPORT_REASONS } from "../../functions/domain/reports";
import { useOptionSheet, useToastMessage } from "../contexts/OverlayContext";
import { REPORT_REASON_OPTIONS } from "../moderation/reportLabels";
import { useIsOffline } from "./useIsOffline";
import { useOutbox } from "./useOutbox";

/**
 * Returns functions that ask a signed-in user for a reason and queue the report. Each resolves with
 * false if the user cancels.
 */
export function useReportFlow() {
  const outbox = useOutbox("mutations");
  const isOffline = useIsOffline();
  const selectOption = useOptionSheet();
  const showToast = useToastMessage();

  async function submitReport({ title, message, reasons, type, target }) {
    const reason = await selectOption({
      title,
      message,
      options: reasons.map((value) => ({
        value,
        ...REPORT_REASON_OPTIONS[value],
      })),
    });
    if (!reason) {
      return false;
    }
    await outbox.enqueue({ type, payload: { ...target, reason } });
    showToast({
      kind: "success",
      title: "Thanks for telling us",
      message: isOffline
        ? "We'll send your report when you're back online."
        : "Our staff will take a look.",
    });
    return true;
  }

  function reportMessage(message) {
    return submitReport({
      title: "Report this message",
      message:
        "Staff will see this message only. The sender isn't told who reported it.",
      reasons: REPORT_REASONS.message,
      type: "reportMessage",
      target: { conversationId: message.conversationId, messageId: message.id },
    });
  }

  function reportPhoto(photo) {
    return submitReport({
      title: "Report this photo",
      message: "Whoever posted it isn't told who reported it.",
      reasons: REPORT_REASONS.photo,
      type: "reportPhoto",
      target: { photoId: photo.id },
    });
  }

  function reportUser({ userId, displayName }) {
    return submitReport({
      title: `Report ${displayName}`,
      message:
        "They aren't told who reported them. If anyone is in danger, call 112.",
      reasons: REPORT_REASONS.user,
      type: "reportUser",
      target: { userId },
    });
  }

  return { reportMessage, reportPhoto, reportUser };
}
