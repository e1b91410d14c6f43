import { StyleSheet, View } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";
import {
  SafeAreaView,
  useSafeAreaInsets,
} from "react-native-safe-area-context";
import { useThemedStyles } from "../lib/hooks/useThemedStyles";
import ScreenFooter from "./ScreenFooter";

/**
 * The root of every screen. A `header` pads the top inset itself; `isFullBleed` leaves that inset to the content.
 * With `isTabScreen`, the tab bar provides the mini-player and the bottom inset.
 * `avoidsKeyboard` keeps `footer` above the keyboard.
 */
export default function ScreenContainer({
  header,
  footer,
  isTabScreen = false,
  isFullBleed = false,
  avoidsKeyboard = false,
  hasMiniPlayer = true,
  children,
}) {
  const styles = useThemedStyles(createStyles);
  const insets = useSafeAreaInsets();
  const edges =
    header || isFullBleed ? ["left", "right"] : ["top", "left", "right"];

  const screenContent = (
    <SafeAreaView edges={edges} style={styles.screen}>
      {header}
      <View style={styles.body}>{children}</View>
      {!isTabScreen && (
        <ScreenFooter hasMiniPlayer={hasMiniPlayer}>{footer}</ScreenFooter>
      )}
    </SafeAreaView>
  );

  if (!avoidsKeyboard) {
    return screenContent;
  }
  // The keyboard covers the bottom inset, so the negative offset cancels the footer's padding.
  return (
    <KeyboardAvoidingView
      automaticOffset
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      {screenContent}
    </KeyboardAvoidingView>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    screen: { flex: 1, backgroundColor: palette.page },
    body: { flex: 1 },
  });
}
