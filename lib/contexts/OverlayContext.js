import { createContext, use } from "react";

export const OverlayContext = createContext(null);

/** Returns `showToast({ kind, title, message })`. `kind` is "success", "error", "warning" or "info". */
export function useToastMessage() {
  return use(OverlayContext).showToast;
}

/**
 * Returns `requestConfirmation({ title, message, icon, confirmLabel, cancelLabel, isDestructive })`,
 * which resolves to true (confirm button), false (cancel button) or null (backdrop or system back).
 */
export function useConfirmDialog() {
  return use(OverlayContext).requestConfirmation;
}

/**
 * Returns `selectOption({ title, message, dismissLabel, options: [{ value, label, detail, icon, isDestructive }] })`,
 * which resolves to the selected `value`, or to null if the sheet is dismissed.
 */
export function useOptionSheet() {
  return use(OverlayContext).selectOption;
}
