// A zoom is `{ scale, x, y }`: the image is scaled about the viewport's centre, then moved by x and y.
// A layout is `{ viewport, image }`, two sizes. Worklets are not hoisted, so each is defined before its callers.

export const INITIAL_ZOOM = { scale: 1, x: 0, y: 0 };
const MAX_SCALE = 5;
const SWIPE_PROJECTION_SECONDS = 0.2;
const SWIPE_THRESHOLD_FRACTION = 0.3;

/** Returns the size at which `photo` fits inside `viewport`. A photo of unknown size takes the whole viewport. */
export function getContainedSize({ width, height }, viewport) {
  if (!width || !height) return viewport;
  const scale = Math.min(viewport.width / width, viewport.height / height);
  return { width: width * scale, height: height * scale };
}

function clampValue(value, minimum, maximum) {
  "worklet";
  return Math.min(Math.max(value, minimum), maximum);
}

function clampOffset(offset, imageLength, viewportLength) {
  "worklet";
  const maxOffset = (imageLength - viewportLength) / 2;
  return maxOffset > 0 ? clampValue(offset, -maxOffset, maxOffset) : 0;
}

/** Moves the image, but never so far that its edge enters the viewport. */
export function translateZoom(
  { scale, x, y },
  { changeX, changeY },
  { viewport, image },
) {
  "worklet";
  return {
    scale,
    x: clampOffset(x + changeX, image.width * scale, viewport.width),
    y: clampOffset(y + changeY, image.height * scale, viewport.height),
  };
}

/** Scales the image so that the point under `focalX` and `focalY`, in viewport coordinates, stays there. */
export function scaleZoom(zoom, { scaleChange, focalX, focalY }, layout) {
  "worklet";
  const scale = clampValue(zoom.scale * scaleChange, 1, MAX_SCALE);
  const shiftFactor = 1 - scale / zoom.scale;
  const changeX = (focalX - layout.viewport.width / 2 - zoom.x) * shiftFactor;
  const changeY = (focalY - layout.viewport.height / 2 - zoom.y) * shiftFactor;
  return translateZoom(
    { scale, x: zoom.x, y: zoom.y },
    { changeX, changeY },
    layout,
  );
}

/** Returns the page on which a swipe from `index` ends. A short, fast swipe counts as a long one. */
export function getSwipeTargetIndex(
  { translationX, velocityX },
  { index, pageCount, pageWidth },
) {
  "worklet";
  const distance = translationX + velocityX * SWIPE_PROJECTION_SECONDS;
  if (Math.abs(distance) < pageWidth * SWIPE_THRESHOLD_FRACTION) return index;
  return clampValue(index - Math.sign(distance), 0, pageCount - 1);
}
