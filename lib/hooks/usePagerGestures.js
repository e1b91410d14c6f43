import { useLayoutEffect } from "react";
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from "react-native-gesture-handler";
import { useSharedValue, withTiming } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";
import {
  getSwipeTargetIndex,
  INITIAL_ZOOM,
  scaleZoom,
  translateZoom,
} from "../photos/zoomGeometry";

const DOUBLE_TAP_SCALE = 2.5;
const CLOSE_DRAG_DISTANCE = 120;

/**
 * The gestures of PhotoPager. One pan both moves a zoomed photo and swipes an unzoomed one, so no gesture competes
 * with a scroll view. `pagePosition` is the fractional index of the page in view.
 */
export function usePagerGestures({
  photoId,
  index,
  pageCount,
  layout,
  onIndexChange,
  onClose,
}) {
  const zoom = useSharedValue(INITIAL_ZOOM);
  const pagePosition = useSharedValue(index);
  const targetIndex = useSharedValue(index);
  const isSwiping = useSharedValue(false);
  const pageWidth = layout.viewport.width;

  useLayoutEffect(() => {
    zoom.set(INITIAL_ZOOM);
  }, [photoId, zoom]);

  // A live list can move the open photo to another index, which must not look like a swipe.
  useLayoutEffect(() => {
    if (targetIndex.get() !== index) {
      targetIndex.set(index);
      pagePosition.set(index);
    }
  }, [index, pagePosition, targetIndex]);

  function showPage(nextIndex) {
    "worklet";
    targetIndex.set(nextIndex);
    pagePosition.set(withTiming(nextIndex));
    scheduleOnRN(onIndexChange, nextIndex);
  }

  const pinchGesture = usePinchGesture({
    testID: "photo-pinch",
    onActivate: () => {
      "worklet";
      isSwiping.set(false);
      pagePosition.set(withTiming(targetIndex.get()));
    },
    onUpdate: (event) => {
      "worklet";
      zoom.set(scaleZoom(zoom.get(), event, layout));
    },
  });

  const panGesture = usePanGesture({
    testID: "photo-pan",
    averageTouches: true,
    onActivate: ({ numberOfPointers }) => {
      "worklet";
      isSwiping.set(numberOfPointers === 1 && zoom.get().scale === 1);
    },
    onUpdate: (event) => {
      "worklet";
      if (isSwiping.get()) {
        pagePosition.set(targetIndex.get() - event.translationX / pageWidth);
        zoom.set({
          scale: 1,
          x: 0,
          y: Math.max(0, event.translationY - Math.abs(event.translationX)),
        });
      } else {
        zoom.set(translateZoom(zoom.get(), event, layout));
      }
    },
    onDeactivate: (event) => {
      "worklet";
      if (!isSwiping.get()) return;
      if (zoom.get().y > CLOSE_DRAG_DISTANCE) {
        scheduleOnRN(onClose);
      } else {
        zoom.set(withTiming(INITIAL_ZOOM));
        showPage(
          getSwipeTargetIndex(event, {
            index: targetIndex.get(),
            pageCount,
            pageWidth,
          }),
        );
      }
    },
  });

  const doubleTapGesture = useTapGesture({
    testID: "photo-double-tap",
    numberOfTaps: 2,
    maxDistance: 30,
    onActivate: ({ x, y }) => {
      "worklet";
      const enlargedZoom = scaleZoom(
        INITIAL_ZOOM,
        { scaleChange: DOUBLE_TAP_SCALE, focalX: x, focalY: y },
        layout,
      );
      zoom.set(withTiming(zoom.get().scale > 1 ? INITIAL_ZOOM : enlargedZoom));
    },
  });

  const gesture = useSimultaneousGestures(
    pinchGesture,
    panGesture,
    doubleTapGesture,
  );
  return { gesture, zoom, pagePosition, showPage };
}
