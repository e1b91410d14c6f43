import { Pressable, StyleSheet, View } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";
import { useEntranceProgress } from "../../lib/hooks/useEntranceProgress";
import { usePalette } from "../../lib/hooks/usePalette";

/** Dims the window behind `children`. A tap outside them, or VoiceOver's escape gesture, calls `onDismiss`. */
export default function OverlayBackdrop({ onDismiss, style, children }) {
  const palette = usePalette();
  const progress = useEntranceProgress();
  const fadeStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));

  return (
    <View
      collapsable={false}
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, style]}
    >
      <Animated.View
        aria-hidden
        style={[
          StyleSheet.absoluteFill,
          { backgroundColor: palette.backdrop },
          fadeStyle,
        ]}
      >
        <Pressable
          testID="overlay-backdrop"
          accessible={false}
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
      {children}
    </View>
  );
}
