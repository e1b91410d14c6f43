import path from "node:path";
import sharp from "sharp";
import {
  buildSvgDocument,
  drawEllipse,
  drawGroup,
  drawRectangle,
  drawVerticalGradient,
  repeatMarkup,
  strokePath,
} from "./svg.js";

const ICON_SIZE = 1024;
const BRAND_GRADIENT = ["#D95D39", "#5C1615"];
const CREAM = "#FFE9C0";

/** Draws Glendi's mark, a mirror ball rising from the sea like the sun, within 400 units of the origin. */
function drawLogoMark(color) {
  const tileGaps =
    "M0-190V120M0-190C-130-150-132 20-122 120M0-190C130-150 132 20 122 120M-240-84H240M-240 14H240";
  return [
    '<mask id="tiles" maskUnits="userSpaceOnUse" x="-400" y="-400" width="800" height="800">',
    drawRectangle([-400, -400, 800, 508], "white"),
    strokePath(tileGaps, "black", 17),
    '</mask><g mask="url(#tiles)">',
    drawEllipse([0, 44, 226], color),
    "</g>",
    repeatMarkup(7, (index) =>
      drawGroup(
        { y: 44, rotation: -78 + index * 26 },
        strokePath("M0-286V-350", color, 34),
      ),
    ),
    strokePath(
      "M-300 176q50 44 100 0q50 44 100 0q50 44 100 0q50 44 100 0q50 44 100 0q50 44 100 0",
      color,
      34,
    ),
    strokePath("M-150 266q50 44 100 0q50 44 100 0q50 44 100 0", color, 34),
  ];
}

function renderIcon({ color, scale, background = "" }) {
  const mark = drawGroup(
    { x: ICON_SIZE / 2, y: ICON_SIZE / 2, scale },
    drawLogoMark(color),
  );
  return sharp(
    buildSvgDocument([background, mark], {
      width: ICON_SIZE,
      height: ICON_SIZE,
    }),
  );
}

export async function writeAppIcons(outputDirectory) {
  const background = drawVerticalGradient(
    [0, 0, ICON_SIZE, ICON_SIZE],
    BRAND_GRADIENT,
  );
  const iconsByFileName = {
    // The App Store rejects an icon that has an alpha channel.
    "icon.png": renderIcon({
      color: CREAM,
      scale: 1.04,
      background,
    }).removeAlpha(),
    // Android's launcher masks keep only the central 61% of an adaptive icon, and its splash screen the central 67%.
    "adaptive-icon.png": renderIcon({ color: CREAM, scale: 0.72 }),
    "splash-icon.png": renderIcon({ color: CREAM, scale: 0.88 }).resize(768),
    // Android draws only the alpha channel of a notification icon.
    "notification-icon.png": renderIcon({ color: "white", scale: 1.3 }).resize(
      96,
    ),
  };
  for (const [fileName, icon] of Object.entries(iconsByFileName)) {
    await icon
      .png({ compressionLevel: 9, palette: fileName !== "icon.png" })
      .toFile(path.join(outputDirectory, fileName));
  }
}
