import { Platform } from "react-native";
import { FullWindowOverlay } from "react-native-screens";
import TransparentModal from "./TransparentModal";

/**
 * Shows `children` above every route. On iOS a Modal is a view controller, which the root cannot present
 * while a modal route is open or while another controller is dismissing. FullWindowOverlay is a subview
 * of the window, so neither restriction applies.
 */
export default function WindowOverlay({ onDismiss, children }) {
  if (Platform.OS === "ios") {
    return <FullWindowOverlay>{children}</FullWindowOverlay>;
  }
  return <TransparentModal onDismiss={onDismiss}>{children}</TransparentModal>;
}
