import SheetPanel from "./overlays/SheetPanel";
import TransparentModal from "./overlays/TransparentModal";

/**
 * A sheet that is open while it is mounted. It is a Modal, not a WindowOverlay,
 * so that a native picker opened from its content appears above it on iOS.
 */
export default function BottomSheet({ onDismiss, ...panelProps }) {
  return (
    <TransparentModal onDismiss={onDismiss}>
      <SheetPanel onDismiss={onDismiss} {...panelProps} />
    </TransparentModal>
  );
}
