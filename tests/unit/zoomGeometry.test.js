import fc from "fast-check";
import {
  getContainedSize,
  getSwipeTargetIndex,
  INITIAL_ZOOM,
  scaleZoom,
  translateZoom,
} from "../../lib/photos/zoomGeometry";

const VIEWPORT = { width: 400, height: 600 };
const LAYOUT = { viewport: VIEWPORT, image: { width: 400, height: 300 } };

test.each([
  [
    { width: 2048, height: 1536 },
    { width: 400, height: 300 },
  ],
  [
    { width: 1024, height: 2048 },
    { width: 300, height: 600 },
  ],
  [{}, VIEWPORT],
])("getContainedSize fits %j as %j", (photo, expectedSize) => {
  expect(getContainedSize(photo, VIEWPORT)).toEqual(expectedSize);
});

test("scaleZoom keeps the focal point under the fingers", () => {
  expect(
    scaleZoom(
      INITIAL_ZOOM,
      { scaleChange: 3, focalX: 300, focalY: 250 },
      LAYOUT,
    ),
  ).toEqual({ scale: 3, x: -200, y: 100 });
});

test("scaleZoom returns to the initial zoom when the fingers close", () => {
  expect(
    scaleZoom(
      { scale: 3, x: -200, y: 100 },
      { scaleChange: 0.1, focalX: 0, focalY: 0 },
      LAYOUT,
    ),
  ).toEqual(INITIAL_ZOOM);
});

test("no sequence of pinches and pans moves the image off the viewport or beyond 5x", () => {
  const coordinate = fc.integer({ min: -2000, max: 2000 });
  const gestureEvent = fc.record({
    scaleChange: fc.double({ min: 0, max: 20, noNaN: true }),
    focalX: coordinate,
    focalY: coordinate,
    changeX: coordinate,
    changeY: coordinate,
  });

  fc.assert(
    fc.property(fc.array(gestureEvent), (events) => {
      let zoom = INITIAL_ZOOM;
      for (const event of events)
        zoom = translateZoom(scaleZoom(zoom, event, LAYOUT), event, LAYOUT);

      expect(zoom.scale).toBeGreaterThanOrEqual(1);
      expect(zoom.scale).toBeLessThanOrEqual(5);
      expect(Math.abs(zoom.x)).toBeLessThanOrEqual(
        (400 * zoom.scale - 400) / 2,
      );
      expect(Math.abs(zoom.y)).toBeLessThanOrEqual(
        Math.max(0, (300 * zoom.scale - 600) / 2),
      );
    }),
    { seed: 20270709 },
  );
});

test.each([
  ["a long swipe to the left", 1, -200, 0, 2],
  ["a short, fast swipe to the right", 1, 30, 900, 0],
  ["a short, slow swipe", 1, -60, -50, 1],
  ["a long swipe that turns back", 1, -200, 900, 1],
  ["a swipe past the first photo", 0, 300, 0, 0],
  ["a swipe past the last photo", 2, -300, 0, 2],
])(
  "getSwipeTargetIndex after %s",
  (_description, index, translationX, velocityX, expectedIndex) => {
    expect(
      getSwipeTargetIndex(
        { translationX, velocityX },
        { index, pageCount: 3, pageWidth: 400 },
      ),
    ).toBe(expectedIndex);
  },
);
