import { useScrollToTop } from "expo-router";
import { useImperativeHandle, useRef } from "react";
import { useReducedMotion } from "react-native-reanimated";

/** Calls `scrollToTop({ animated })` when the open tab is pressed again. Given a list's ref, useScrollToTop always animates. */
export function useTabPressScroll(scrollToTop) {
  const isMotionReduced = useReducedMotion();
  const scrollableRef = useRef(null);

  useImperativeHandle(scrollableRef, () => ({
    scrollToTop: () => scrollToTop({ animated: !isMotionReduced }),
  }));
  useScrollToTop(scrollableRef);
}
