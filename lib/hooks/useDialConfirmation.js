import { buildDialUrl } from "../../functions/domain/phoneNumber";
import { useConfirmDialog } from "../contexts/OverlayContext";
import { useExternalLink } from "./useExternalLink";

/** Returns `confirmAndDial({ label, phone })`, which opens the dialler once the user confirms. */
export function useDialConfirmation() {
  const requestConfirmation = useConfirmDialog();
  const openExternalLink = useExternalLink();

  return async function confirmAndDial({ label, phone }) {
    const isConfirmed = await requestConfirmation({
      icon: "call",
      title: `Call ${label}?`,
      message: phone,
      confirmLabel: "Call",
    });
    if (isConfirmed) {
      await openExternalLink(
        buildDialUrl(phone),
        `This device can't make calls. Dial ${phone} on a phone.`,
      );
    }
  };
}
