import { Modal } from "react-native";

/** A Modal that covers the system bars. Its content animates itself. */
export default function TransparentModal({ onDismiss, children }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={onDismiss}
    >
      {children}
    </Modal>
  );
}
