import { StyleSheet } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";
import { SPACING } from "../../lib/designTokens";
import NoticeBanner from "../NoticeBanner";
import ContactDisabledNotice from "./ContactDisabledNotice";

/** Shown to a sender with contact off. It shrinks to its title for the keyboard, so that messages stay visible. */
export default function ReplyDisabledNotice({ recipientName }) {
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const title = `${recipientName} can't reply`;

  if (isKeyboardVisible) {
    return <NoticeBanner icon="eye-off" title={title} style={styles.banner} />;
  }
  return (
    <ContactDisabledNotice
      title={title}
      message="You have contact off. Turning it on also shows your name on the events you're going to."
      style={styles.banner}
    />
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.md, marginVertical: 6 },
});
