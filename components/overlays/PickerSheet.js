import PillButton from "../PillButton";
import SheetPanel from "./SheetPanel";
import WindowOverlay from "./WindowOverlay";

/** The sheet around a picker that has no dialog of its own. */
export default function PickerSheet({ title, onConfirm, onDismiss, children }) {
  return (
    <WindowOverlay onDismiss={onDismiss}>
      <SheetPanel
        title={title}
        onDismiss={onDismiss}
        footer={<PillButton label="Done" size="large" onPress={onConfirm} />}
      >
        {children}
      </SheetPanel>
    </WindowOverlay>
  );
}
