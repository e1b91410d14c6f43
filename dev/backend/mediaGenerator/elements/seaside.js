import { WHITE } from "../palettes.js";
import {
  drawEllipse,
  drawGroup,
  drawRectangle,
  drawRing,
  drawSector,
  fillPath,
  repeatMarkup,
  strokePath,
} from "../svg.js";

export function drawParasol({ palette }, color) {
  return [
    drawEllipse([20, 6, 170, 20], palette.ink, 0.15),
    drawGroup({ rotation: -7 }, [
      strokePath("M0 0V-290", palette.ink, 7),
      fillPath(
        "M-170-190Q-130-282 0-284Q130-282 170-190Q136-174 102-188Q68-170 34-186Q0-168-34-186Q-68-170-102-188Q-136-174-170-190Z",
        color,
      ),
      [false, true].map((isMirrored) =>
        drawGroup(
          { isMirrored },
          fillPath(
            "M0-284Q80-270 102-188Q68-170 34-186Q28-250 0-284Z",
            palette.wall,
          ),
        ),
      ),
    ]),
    strokePath("M34-24L26 6M140-24L150 6", palette.ink, 6),
    strokePath("M20-30H130L180-82", palette.wall, 14),
    strokePath("M26-39H126L172-86", color, 8),
  ];
}

export function drawSailboat({ palette }, color) {
  return [
    drawEllipse([0, 24, 110, 8], palette.ink, 0.2),
    fillPath("M4-210Q84-120 92-26H4Z", palette.wall),
    fillPath("M-6-180Q-62-100-88-26H-6Z", color),
    strokePath("M0-216V-8", palette.ink, 4),
    fillPath("M-104-14H108Q90 22 60 22H-68Q-92 12-104-14Z", palette.ink),
  ];
}

export function drawParasolFromAbove({ palette }, color) {
  return [
    drawEllipse([22, 26, 90], palette.ink, 0.18),
    repeatMarkup(12, (index) =>
      drawGroup(
        { rotation: index * 30 },
        drawSector(92, 30.5, index % 2 ? WHITE : color),
      ),
    ),
    drawEllipse([0, 0, 7], palette.ink),
  ];
}

export function drawTowel(color) {
  return [
    drawRectangle([-32, -70, 64, 140, 6], color),
    [-54, -40, 34, 48].map((y) => drawRectangle([-32, y, 64, 6], WHITE, 0.85)),
  ];
}

export function drawSwimRing({ palette }, color) {
  return [
    drawRing([18, 26, 70], palette.ink, 46, 0.16),
    drawRing([0, 0, 70], color, 48),
    `<circle r="70" fill="none" stroke="${WHITE}" stroke-width="48" stroke-dasharray="40 70"/>`,
    strokePath("M-72-28A78 78 0 0 1-20-75", WHITE, 7, 0.6),
  ];
}

export function drawPaddleboard({ palette }, color) {
  const outline = "M0-130C44-80 40 70 22 122H-22C-40 70-44-80 0-130Z";
  return [
    drawGroup({ x: 18, y: 24 }, fillPath(outline, palette.ink, 0.18)),
    fillPath(outline, color),
    drawRectangle([-20, -20, 40, 104, 12], WHITE, 0.8),
    strokePath("M0-122V-30", WHITE, 5),
    strokePath("M-56 50L60-30", palette.ink, 5),
    strokePath("M60-30L82-45", palette.ink, 17),
  ];
}
