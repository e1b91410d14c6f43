import { openURL } from "expo-linking";
import { useToastMessage } from "../contexts/OverlayContext";

/** Returns `openExternalLink(url, failureMessage)`, which shows a toast if no app handles `url`. */
export function useExternalLink() {
  const showToast = useToastMessage();

  return async function openExternalLink(
    url,
    failureMessage = "No app on this phone can open it.",
  ) {
    try {
      await openURL(url);
    } catch {
      showToast({
        kind: "error",
        title: "Can't open this link",
        message: failureMessage,
      });
    }
  };
}
