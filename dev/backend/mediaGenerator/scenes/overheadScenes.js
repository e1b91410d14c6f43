import { drawFrond } from "../elements/landscape.js";
import {
  drawPaddleboard,
  drawParasolFromAbove,
  drawSwimRing,
  drawTowel,
} from "../elements/seaside.js";
import { WHITE } from "../palettes.js";
import {
  drawEllipse,
  drawGroup,
  drawRectangle,
  drawRing,
  drawVerticalGradient,
  fillPath,
  repeatMarkup,
  strokePath,
} from "../svg.js";

const FOOD_COLORS = {
  tomato: "#E2432E",
  cucumber: "#8DBF55",
  olive: "#3E2438",
  grilled: "#A85A28",
  bread: "#EBC27F",
  lemon: "#FFD93B",
};

function drawWater({ palette, random }) {
  return [
    drawVerticalGradient([0, 0, 1200, 900], palette.sea),
    drawRectangle([0, 0, 1200, 900], "#35DDE0", 0.3),
    repeatMarkup(90, () =>
      strokePath(
        `M${random.getNumber(-60, 1200)} ${random.getNumber(0, 900)}q24-20 48-4t50-6t44-4`,
        WHITE,
        random.getNumber(2, 6),
        0.18,
      ),
    ),
  ];
}

export function drawPoolScene(context) {
  const { palette, random } = context;
  return [
    drawWater(context),
    drawGroup({ x: -80, y: 800, rotation: -14 }, [
      drawRectangle([0, -24, 1500, 30], palette.ink, 0.15),
      drawRectangle([0, 0, 1500, 500], palette.sand),
      repeatMarkup(20, (index) =>
        drawRectangle([index * 76, 0, 73, 44, 3], palette.wall),
      ),
      repeatMarkup(5, (index) =>
        drawGroup(
          { x: 420 + index * 190, y: 150 },
          drawTowel(palette.accents[index % 4]),
        ),
      ),
      drawGroup(
        { x: 900, y: 190, scale: 1.25 },
        drawParasolFromAbove(context, palette.accents[0]),
      ),
    ]),
    [
      [540, 350, 1.55],
      [880, 250, 1],
      [250, 520, 0.85],
    ].map(([x, y, scale], index) =>
      drawGroup({ x, y, scale }, [
        drawRing([0, 0, 118], WHITE, 3, 0.4),
        drawRing([0, 0, 142], WHITE, 2, 0.25),
        drawSwimRing(context, palette.accents[[0, 1, 3][index]]),
      ]),
    ),
    [5, 40, 75].map((rotation) =>
      drawGroup(
        { x: -30, y: -10, rotation, scale: random.getNumber(1.4, 1.8) },
        drawFrond(palette.foliage),
      ),
    ),
  ];
}

export function drawLagoonScene(context) {
  const { palette, random } = context;
  const shorePath = "M-200 0H520Q620 160 520 320T500 620T420 900H-200Z";
  return [
    drawWater(context),
    [
      [150, 0.12],
      [80, 0.22],
      [26, 0.85],
    ].map(([x, opacity]) =>
      drawGroup({ x }, fillPath(shorePath, WHITE, opacity)),
    ),
    fillPath(shorePath, palette.sand),
    repeatMarkup(8, (index) =>
      drawGroup(
        {
          x: 90 + (index % 2) * 240 - index * 6,
          y: 70 + index * 112,
          scale: 0.8,
        },
        [
          drawGroup(
            { x: 84, y: 56, rotation: random.getNumber(70, 110) },
            drawTowel(random.pickItem(palette.accents)),
          ),
          drawParasolFromAbove(context, palette.accents[index % 3]),
        ],
      ),
    ),
    drawGroup(
      { x: 760, y: 380, rotation: 24, scale: 1.15 },
      drawPaddleboard(context, palette.accents[1]),
    ),
    drawGroup(
      { x: 930, y: 590, rotation: 48 },
      drawPaddleboard(context, palette.accents[0]),
    ),
    drawGroup(
      { x: 1010, y: 200, scale: 0.5 },
      drawSwimRing(context, palette.accents[3]),
    ),
  ];
}

function drawPlate({ palette }, radius, content) {
  return [
    drawEllipse([12, 16, radius], palette.ink, 0.25),
    drawEllipse([0, 0, radius], WHITE),
    drawRing([0, 0, radius - 14], "#1767B3", 5),
    content,
  ];
}

function drawSalad({ random }) {
  function scatterPieces(count, piece) {
    return repeatMarkup(count, (index) =>
      drawGroup(
        { rotation: (index * 360) / count + random.getNumber(0, 25) },
        drawGroup({ x: random.getNumber(70, 138) }, piece),
      ),
    );
  }
  return [
    scatterPieces(14, [
      drawEllipse([0, 0, 32], FOOD_COLORS.cucumber),
      drawEllipse([0, 0, 25], WHITE, 0.6),
    ]),
    scatterPieces(
      11,
      fillPath("M-40-10A40 40 0 0 0 40-10Z", FOOD_COLORS.tomato),
    ),
    scatterPieces(6, drawRing([0, 0, 28], "#A14C94", 6)),
    scatterPieces(9, drawEllipse([0, 0, 16, 11], FOOD_COLORS.olive)),
    drawGroup(
      { rotation: 18 },
      drawRectangle([-68, -46, 136, 92, 8], "#FFF1CF"),
    ),
    repeatMarkup(26, () =>
      drawEllipse(
        [random.getNumber(-52, 52), random.getNumber(-36, 36), 2.5],
        "#5C7A35",
      ),
    ),
  ];
}

export function drawMezeScene(context) {
  const { palette } = context;
  const skewers = [-56, 0, 56].map((y) => [
    strokePath(`M-130 ${y}H150`, FOOD_COLORS.bread, 6),
    repeatMarkup(5, (index) =>
      drawRectangle(
        [-104 + index * 42, y - 20, 38, 40, 11],
        [
          FOOD_COLORS.grilled,
          FOOD_COLORS.cucumber,
          FOOD_COLORS.grilled,
          FOOD_COLORS.tomato,
        ][index % 4],
      ),
    ),
  ]);
  const pitta = [
    drawEllipse([0, 0, 104], FOOD_COLORS.bread),
    strokePath("M-70-40H70M-84 0H84M-70 40H70", FOOD_COLORS.grilled, 8, 0.55),
  ];
  const olives = repeatMarkup(8, (index) =>
    drawGroup(
      { rotation: index * 45 },
      drawEllipse(
        [40, 0, 21, 14],
        index % 2 ? FOOD_COLORS.olive : FOOD_COLORS.cucumber,
      ),
    ),
  );
  return [
    drawRectangle([0, 0, 1200, 900], palette.wall),
    repeatMarkup(10, (index) => [
      drawRectangle([index * 130, 0, 65, 900], palette.sea[0], 0.45),
      drawRectangle([0, index * 130, 1200, 65], palette.sea[0], 0.45),
    ]),
    drawGroup(
      { x: 560, y: 430, scale: 1.15 },
      drawPlate(context, 210, drawSalad(context)),
    ),
    drawGroup(
      { x: 980, y: 660, rotation: -30 },
      drawPlate(context, 180, skewers),
    ),
    drawGroup({ x: 190, y: 690, rotation: 24 }, drawPlate(context, 145, pitta)),
    drawGroup({ x: 930, y: 220 }, drawPlate(context, 100, olives)),
    [
      [200, 230],
      [270, 150],
    ].map(([x, y]) => [
      drawEllipse([x, y, 52], FOOD_COLORS.lemon),
      drawRing([x, y, 42], WHITE, 5),
    ]),
  ];
}
