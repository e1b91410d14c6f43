import { useEffect, useState } from "react";

/** Returns the status of an expo-video `player`. "error" is final, because iOS can report "loading" after it. */
export function useVideoStatus(player) {
  const [status, setStatus] = useState(player.status);

  useEffect(() => {
    function applyStatus({ status: nextStatus }) {
      setStatus((previousStatus) =>
        previousStatus === "error" ? previousStatus : nextStatus,
      );
    }
    const subscription = player.addListener("statusChange", applyStatus);
    // The player starts loading during render, so offline it can fail before this effect subscribes.
    applyStatus(player);
    return () => subscription.remove();
  }, [player]);

  return status;
}
