import { usePreventRemove } from "expo-router";
import { useState } from "react";
import { useConfirmDialog } from "../contexts/OverlayContext";

/** While `hasUnsavedChanges`, asks before any navigation removes the screen, including the back gesture. */
export function useUnsavedChangesGuard(hasUnsavedChanges) {
  const requestConfirmation = useConfirmDialog();
  const [isDiscarded, setIsDiscarded] = useState(false);

  usePreventRemove(
    hasUnsavedChanges && !isDiscarded,
    async ({ repeat: repeatNavigation }) => {
      const isConfirmed = await requestConfirmation({
        icon: "create",
        title: "Discard your changes?",
        message: "They haven't been saved.",
        confirmLabel: "Discard",
        cancelLabel: "Keep editing",
        isDestructive: true,
      });
      if (isConfirmed) {
        setIsDiscarded(true);
        repeatNavigation();
      }
    },
  );
}
