import { Share } from "react-native";
import { useToastMessage } from "../contexts/OverlayContext";

/** Returns `shareText(message)`, which opens the system share sheet and shows a toast if that fails. */
export function useTextSharing() {
  const showToast = useToastMessage();

  return async function shareText(message) {
    try {
      await Share.share({ message });
    } catch {
      showToast({
        kind: "error",
        title: "Can't share right now",
        message: "Please try again.",
      });
    }
  };
}
