import { BUTTON_VARIANTS } from "../../lib/buttonVariants";
import { GRADIENTS, PALETTES } from "../../lib/designTokens";

const MIN_TEXT_CONTRAST = 4.5;
const MIN_OUTLINE_CONTRAST = 3;
const SURFACE_KEYS = ["page", "card", "control"];
const TONE_KEYS = ["accent", "success", "warning", "error"];
const TEXT_PAIRS = [
  ...["text", "secondaryText", ...TONE_KEYS].flatMap((textKey) =>
    SURFACE_KEYS.map((surfaceKey) => [textKey, surfaceKey]),
  ),
  ...TONE_KEYS.flatMap((toneKey) => [
    [toneKey, `${toneKey}Tint`],
    ["text", `${toneKey}Tint`],
  ]),
  ["onPhoto", "mediaBackground"],
  ["onPhotoDetail", "photoScrim"],
];

/** Returns the sRGB channels of `color`. A translucent colour is composited on white, the worst case for light text. */
function parseColorChannels(color) {
  if (color.startsWith("#")) {
    return color.match(/\w\w/g).map((hexByte) => parseInt(hexByte, 16));
  }
  const [red, green, blue, alpha] = color.match(/[\d.]+/g).map(Number);
  return [red, green, blue].map(
    (channel) => channel * alpha + 255 * (1 - alpha),
  );
}

/** WCAG 2 relative luminance. */
function computeLuminance(color) {
  const [red, green, blue] = parseColorChannels(color)
    .map((channel) => channel / 255)
    .map((channel) =>
      channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4,
    );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrastRatio(firstColor, secondColor) {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test("the contrast ratio of #767676 on white is 4.54", () => {
  expect(computeContrastRatio("#767676", "#FFFFFF")).toBeCloseTo(4.54);
});

describe.each(Object.entries(PALETTES))(
  "the %s palette",
  (_colorScheme, palette) => {
    test.each(TEXT_PAIRS)(
      "%s on %s reaches 4.5:1",
      (textKey, backgroundKey) => {
        expect(
          computeContrastRatio(palette[textKey], palette[backgroundKey]),
        ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      },
    );

    test.each(Object.entries(BUTTON_VARIANTS))(
      "the label of a %s button reaches 4.5:1",
      (_variant, { content, fill = "page" }) => {
        expect(
          computeContrastRatio(palette[content], palette[fill]),
        ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      },
    );

    test.each([...GRADIENTS.photoCaption, ...GRADIENTS.signIn])(
      "onPhotoDetail on the gradient stop %s reaches 4.5:1",
      (stopColor) => {
        expect(
          computeContrastRatio(palette.onPhotoDetail, stopColor),
        ).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
      },
    );

    test("inputBorder on card reaches 3:1", () => {
      expect(
        computeContrastRatio(palette.inputBorder, palette.card),
      ).toBeGreaterThanOrEqual(MIN_OUTLINE_CONTRAST);
    });
  },
);
