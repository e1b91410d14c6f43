import { useEffect, useEffectEvent, useState } from "react";
import { useBackNavigation } from "./useBackNavigation";
import { useUnsavedChangesGuard } from "./useUnsavedChangesGuard";

/** Guards a form screen while it `hasUnsavedChanges`. Returns `closeForm()`, which leaves it without the question. */
export function useFormExit(hasUnsavedChanges) {
  const navigateBack = useEffectEvent(useBackNavigation());
  const [isComplete, setIsComplete] = useState(false);
  useUnsavedChangesGuard(hasUnsavedChanges && !isComplete);

  // An effect navigates, so that the guard is disabled first and a repeated or late call closes no other screen.
  useEffect(() => {
    if (isComplete) {
      navigateBack();
    }
  }, [isComplete]);

  return function closeForm() {
    setIsComplete(true);
  };
}
