import { LAMP_LIGHT, WHITE } from "../palettes.js";
import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  drawEllipse,
  drawGlow,
  drawGroup,
  drawRectangle,
  drawSector,
  drawVerticalGradient,
  fillPath,
  repeatMarkup,
  strokePath,
} from "../svg.js";

const ARM_PATHS = [
  "M26-128L54-172L46-232",
  "M26-128L62-160L88-212",
  "M26-128L66-124L70-182",
  "M26-126L44-70L36-20",
];

export function drawBackdrop({ palette }) {
  return [
    drawVerticalGradient([0, 0, CANVAS_WIDTH, CANVAS_HEIGHT], palette.backdrop),
    drawGlow([600, 470, 640, 520], palette.accents[0], 0.5),
  ];
}

export function drawSunburst(color, y) {
  return repeatMarkup(18, (index) =>
    drawGroup(
      { x: 600, y, rotation: index * 20 },
      drawSector(1000, 10, color, 0.1),
    ),
  );
}

/** Draws a dancer from the hips up, with the hips at the origin. */
export function drawDancer({ random }, color) {
  const hairStyles = [
    "",
    drawEllipse([8, -206, 13], color),
    drawEllipse([0, -184, 32], color),
    drawRectangle([-27, -196, 54, 66, 24], color),
  ];
  return drawGroup({ rotation: random.getNumber(-8, 8) }, [
    drawEllipse([0, -174, 22, 26], color),
    random.pickItem(hairStyles),
    fillPath(
      "M-9-156H9V-143Q38-140 36-112L27-50L34 30H-34L-27-50L-36-112Q-38-140-9-143Z",
      color,
    ),
    [false, true].map((isMirrored) =>
      drawGroup(
        { isMirrored },
        strokePath(random.pickItem(ARM_PATHS), color, 16),
      ),
    ),
  ]);
}

export function drawCrowd(context) {
  const { palette, random } = context;
  function drawRow(count, y, scale) {
    return repeatMarkup(count, (index) =>
      drawGroup(
        {
          x: (index * CANVAS_WIDTH) / (count - 1) + random.getNumber(-20, 20),
          y: y + random.getNumber(0, 36),
          scale,
        },
        drawDancer(context, palette.ink),
      ),
    );
  }
  return [
    drawGroup({ opacity: 0.5 }, [
      drawRow(19, 780, 0.72),
      drawRectangle([0, 770, CANVAS_WIDTH, 130], palette.ink),
    ]),
    drawRow(11, 900, 1.15),
  ];
}

export function drawSparkles({ random }, count) {
  return repeatMarkup(count, () =>
    drawGroup(
      {
        x: random.getNumber(80, 1120),
        y: random.getNumber(60, 620),
        scale: random.getNumber(0.3, 1),
      },
      fillPath("M0-26Q3-3 26 0Q3 3 0 26Q-3 3-26 0Q-3-3 0-26Z", WHITE, 0.9),
    ),
  );
}

export function drawConfetti({ palette, random }) {
  return repeatMarkup(110, () =>
    drawGroup(
      {
        x: random.getNumber(0, 1200),
        y: random.getNumber(0, 720),
        rotation: random.getNumber(0, 180),
        scale: random.getNumber(0.5, 1.2),
      },
      drawRectangle([0, 0, 16, 7, 2], random.pickItem(palette.accents), 0.85),
    ),
  );
}

/** Draws a sagging cable between two points, with `drawOrnament(index)` hanging along it. */
export function drawGarland(
  { from: [startX, startY], to: [endX, endY], sag, count, color },
  drawOrnament,
) {
  return [
    strokePath(
      `M${startX} ${startY}Q${(startX + endX) / 2} ${(startY + endY) / 2 + 2 * sag} ${endX} ${endY}`,
      color,
      3,
    ),
    repeatMarkup(count, (index) => {
      const fraction = (index + 0.5) / count;
      const y =
        startY +
        (endY - startY) * fraction +
        4 * sag * fraction * (1 - fraction);
      return drawGroup(
        { x: startX + (endX - startX) * fraction, y },
        drawOrnament(index),
      );
    }),
  ];
}

export function drawStringLights({ palette }) {
  const bulb = [
    drawGlow([0, 14, 44], LAMP_LIGHT, 0.75),
    drawEllipse([0, 14, 9, 11], WHITE),
  ];
  return [
    drawGarland(
      {
        from: [-20, 60],
        to: [1220, 130],
        sag: 110,
        count: 15,
        color: palette.ink,
      },
      () => bulb,
    ),
    drawGarland(
      {
        from: [-20, 150],
        to: [1220, 10],
        sag: 50,
        count: 13,
        color: palette.ink,
      },
      () => bulb,
    ),
  ];
}
