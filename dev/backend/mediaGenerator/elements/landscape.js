import { WHITE } from "../palettes.js";
import {
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  drawEllipse,
  drawGlow,
  drawGroup,
  drawRectangle,
  drawVerticalGradient,
  fillPath,
  repeatMarkup,
  strokePath,
} from "../svg.js";

function drawCloud(color) {
  return fillPath(
    "M-150 0a28 28 0 0 1 34-32a48 48 0 0 1 78-30a62 62 0 0 1 114 18a40 40 0 0 1 74 44Z",
    color,
  );
}

function drawSky({ palette, random }, { horizonY, sunX }) {
  const sunY = horizonY - palette.sunHeight;
  const sunRadius = 135 - palette.sunHeight / 4.5;
  const stars = repeatMarkup(90, () =>
    drawEllipse(
      [
        random.getNumber(0, 1200),
        random.getNumber(0, horizonY * 0.7),
        random.getNumber(0.8, 2.4),
      ],
      WHITE,
      random.getNumber(0.3, 0.9),
    ),
  );
  const birds = repeatMarkup(4, () =>
    drawGroup(
      {
        x: random.getNumber(250, 950),
        y: random.getNumber(120, 260),
        scale: random.getNumber(0.6, 1.1),
      },
      strokePath("M-22 -4q13-10 22 5q9-15 22-5", palette.ink, 3.5, 0.55),
    ),
  );
  return [
    drawVerticalGradient([0, 0, CANVAS_WIDTH, horizonY + 2], palette.sky),
    drawGlow([sunX, sunY, 400], palette.sun, 0.55),
    repeatMarkup(4, (index) =>
      drawGroup(
        {
          x: index * 340 + random.getNumber(20, 160),
          y: random.getNumber(130, horizonY - 130),
          scale: random.getNumber(0.5, 1),
          opacity: 0.6,
        },
        drawCloud(palette.cloud),
      ),
    ),
    palette.hasStars ? stars : birds,
    drawEllipse([sunX, sunY, sunRadius + 26], palette.sun, 0.2),
    drawEllipse([sunX, sunY, sunRadius], palette.sun),
  ];
}

/** Draws the sky, distant islands, and the sea with the sun's reflection. */
export function drawSeascape(context, { horizonY, sunX }) {
  const { palette, random } = context;
  const seaHeight = CANVAS_HEIGHT - horizonY;
  return [
    drawSky(context, { horizonY, sunX }),
    drawGroup({ y: horizonY + 1 }, [
      fillPath(
        "M0 0V-70Q70-125 150-82T290-48T450 0ZM780 0Q880-30 940-62T1070-70T1200-105V0Z",
        palette.land[0],
      ),
      fillPath(
        "M0 0V-36Q90-62 160-30T300 0ZM960 0Q1080-52 1200-40V0Z",
        palette.land[1],
        0.8,
      ),
    ]),
    drawVerticalGradient([0, horizonY, CANVAS_WIDTH, seaHeight], palette.sea),
    repeatMarkup(16, (index) => {
      const width = random.getNumber(70, 190) + index * 5;
      return drawRectangle(
        [
          sunX - width / 2 + random.getNumber(-30, 30),
          horizonY + 8 + index * 17,
          width,
          6,
          3,
        ],
        palette.sun,
        0.7 - index * 0.04,
      );
    }),
    repeatMarkup(46, () =>
      drawRectangle(
        [
          random.getNumber(-40, 1200),
          horizonY + random.getNumber(14, seaHeight),
          random.getNumber(30, 110),
          4,
          2,
        ],
        WHITE,
        0.16,
      ),
    ),
  ];
}

export function drawShore({ palette }, y) {
  const shorePath = "M0 30Q160-30 360 8T760 14T1200-30V500H0Z";
  return [
    drawGroup({ y: y - 34 }, fillPath(shorePath, WHITE, 0.2)),
    drawGroup({ y: y - 12 }, fillPath(shorePath, WHITE, 0.7)),
    drawGroup({ y }, fillPath(shorePath, palette.sand)),
    drawGroup({ y: y + 170 }, fillPath(shorePath, palette.ink, 0.06)),
  ];
}

/** Draws a palm frond that starts at the origin and arches to the right. */
export function drawFrond(color) {
  return [
    strokePath("M0 0Q120-70 240 10", color, 5),
    repeatMarkup(17, (index) => {
      const fraction = (index + 1.5) / 18;
      const y = -140 * fraction * (1 - fraction) + 10 * fraction ** 2;
      const length = 26 + 50 * Math.sin(fraction * Math.PI);
      const leaflet = fillPath(
        `M0-4Q${length / 2}-11 ${length} 0Q${length / 2} 7 0 4Z`,
        color,
      );
      return [-42, 58].map((angle) =>
        drawGroup(
          { x: 240 * fraction, y, rotation: angle - 30 + fraction * 64 },
          leaflet,
        ),
      );
    }),
  ];
}

export function drawPalm(color) {
  return [
    fillPath("M-22 0Q-20-300 82-540L100-534Q18-300 22 0Z", color),
    [false, true].map((isMirrored) =>
      drawGroup(
        { x: 90, y: -538, isMirrored },
        [-58, -22, 14, 48].map((rotation) =>
          drawGroup({ rotation }, drawFrond(color)),
        ),
      ),
    ),
  ];
}

export function drawCypress(color) {
  return fillPath("M-4 0V-10C-34-24-20-110 0-170C20-110 34-24 4-10V0Z", color);
}

export function drawOliveTree({ palette }) {
  return [
    drawEllipse([8, 2, 52, 8], palette.ink, 0.18),
    strokePath("M0 0Q-8-24 2-52M-2-24L-22-54M0-34L24-58", palette.ink, 8),
    [
      [-32, -66, 32, 24],
      [30, -68, 34, 25],
      [0, -88, 40, 30],
    ].map((ellipse) => drawEllipse(ellipse, palette.foliage)),
    drawEllipse([-10, -97, 22, 13], palette.sun, 0.18),
  ];
}
