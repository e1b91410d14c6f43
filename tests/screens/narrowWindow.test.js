import { renderHook } from "@testing-library/react-native";
import { Dimensions } from "react-native";
import { useIsNarrowWindow } from "../../lib/hooks/useIsNarrowWindow";

test.each([
  { width: 320, fontScale: 1, expected: true },
  { width: 360, fontScale: 1, expected: false },
  { width: 390, fontScale: 1.3, expected: true },
])(
  "returns $expected at width $width and font scale $fontScale",
  async ({ width, fontScale, expected }) => {
    Dimensions.set({ window: { width, height: 800, scale: 2, fontScale } });

    const { result } = await renderHook(useIsNarrowWindow);

    expect(result.current).toBe(expected);
  },
);
