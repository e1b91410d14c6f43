import Animated, { useReducedMotion } from "react-native-reanimated";
import { RADII } from "../lib/designTokens";
import { usePalette } from "../lib/hooks/usePalette";

const PULSE_ANIMATION = {
  animationName: { from: { opacity: 0.5 }, to: { opacity: 1 } },
  animationDuration: 900,
  animationDirection: "alternate",
  animationIterationCount: "infinite",
};

/** A pulsing placeholder, sized by `style`. */
export default function SkeletonBlock({ style }) {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();

  return (
    <Animated.View
      style={[
        { borderRadius: RADII.small, backgroundColor: palette.border },
        !isMotionReduced && PULSE_ANIMATION,
        style,
      ]}
    />
  );
}
