import { useReducedMotion } from "react-native-reanimated";
import { usePalette } from "./usePalette";

/** Returns the `screenOptions` of a Stack. Each screen draws its own header. */
export function useStackScreenOptions() {
  const palette = usePalette();
  const isMotionReduced = useReducedMotion();

  return {
    headerShown: false,
    contentStyle: { backgroundColor: palette.page },
    animation: isMotionReduced ? "fade" : "default",
  };
}
