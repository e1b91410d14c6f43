import { useState } from "react";
import { useToastMessage } from "../contexts/OverlayContext";
import { getErrorMessage } from "../errorMessages";

/** For an action that needs a connection. `runAction` shows its outcome as a toast and resolves with its success. */
export function useServerAction() {
  const showToast = useToastMessage();
  const [isPending, setIsPending] = useState(false);

  async function runAction(sendRequest, { successTitle, failureTitle }) {
    setIsPending(true);
    try {
      await sendRequest();
    } catch (error) {
      setIsPending(false);
      showToast({
        kind: "error",
        title: failureTitle,
        message: getErrorMessage(error),
      });
      return false;
    }
    setIsPending(false);
    showToast({ kind: "success", title: successTitle });
    return true;
  }

  return { runAction, isPending };
}
