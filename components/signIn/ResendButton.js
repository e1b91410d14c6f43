import { useState } from "react";
import { useToastMessage } from "../../lib/contexts/OverlayContext";
import { getErrorMessage } from "../../lib/errorMessages";
import { useCountdown } from "../../lib/hooks/useCountdown";
import { formatDuration } from "../../lib/timeLabels";
import PillButton from "../PillButton";

/** Shows a countdown, and is disabled, until `resendAt`. */
export default function ResendButton({ resendAt, onResend }) {
  const showToast = useToastMessage();
  const remainingSeconds = useCountdown(resendAt);
  const [isSending, setIsSending] = useState(false);

  async function handlePress() {
    setIsSending(true);
    try {
      await onResend();
    } catch (error) {
      showToast({
        kind: "error",
        title: "Can't sign in right now",
        message: getErrorMessage(error),
      });
    }
    setIsSending(false);
  }

  if (remainingSeconds > 0) {
    return (
      <PillButton
        label={`Send again in ${formatDuration(remainingSeconds)}`}
        variant="outline"
        isDisabled
      />
    );
  }
  return (
    <PillButton
      label="Send again"
      variant="outline"
      isBusy={isSending}
      onPress={handlePress}
    />
  );
}
