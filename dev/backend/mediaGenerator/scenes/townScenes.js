import {
  drawCypress,
  drawOliveTree,
  drawSeascape,
} from "../elements/landscape.js";
import { drawStringLights } from "../elements/party.js";
import { drawSailboat } from "../elements/seaside.js";
import { LAMP_LIGHT, WHITE } from "../palettes.js";
import {
  drawEllipse,
  drawGlow,
  drawGroup,
  drawRectangle,
  fillPath,
  repeatMarkup,
  strokePath,
} from "../svg.js";

const ROOF_COLOR = "#B9492F";
const BLOSSOM_COLORS = ["#E0338A", "#F25CA2", "#B81E74"];

function drawHouse({ palette, random }) {
  const height = random.getNumber(120, 170);
  const bounds = [-62, -height, 124, height];
  return [
    drawRectangle(bounds, palette.wall),
    drawRectangle(
      bounds,
      random.pickItem(palette.accents),
      random.pickItem([0, 0.3, 0.6]),
    ),
    drawRectangle([40, -height, 22, height], palette.ink, 0.14),
    fillPath(`M-72 ${-height}l30-34h84l30 34Z`, ROOF_COLOR),
    repeatMarkup(4, (index) =>
      drawRectangle(
        [
          -42 + (index % 2) * 44,
          20 - height + Math.floor(index / 2) * 50,
          20,
          30,
          4,
        ],
        palette.hasStars ? LAMP_LIGHT : palette.foliage,
      ),
    ),
  ];
}

export function drawHarbourScene(context) {
  const { palette, random } = context;
  const drawHouseRow = (count, y) =>
    repeatMarkup(count, (index) =>
      drawGroup(
        { x: 30 + index * 130 + random.getNumber(-8, 8), y },
        drawHouse(context),
      ),
    );
  return [
    drawSeascape(context, { horizonY: 560, sunX: 900 }),
    fillPath("M0 230Q260 200 480 380T900 660H0Z", palette.land[2]),
    [
      [60, 260],
      [130, 270],
      [330, 330],
      [740, 600],
    ].map(([x, y]) => drawGroup({ x, y }, drawCypress(palette.foliage))),
    drawHouseRow(4, 450),
    drawGroup({ x: 570, y: 560 }, [
      drawRectangle([-44, -320, 88, 320], palette.wall),
      drawRectangle([24, -320, 20, 320], palette.ink, 0.14),
      fillPath(
        "M-46-320Q-44-380 0-400Q44-380 46-320ZM-52-236H52V-226H-52Z",
        ROOF_COLOR,
      ),
      fillPath("M-20-246V-284a16 16 0 0 1 32 0V-246Z", palette.ink),
      drawEllipse([-4, -188, 18], palette.accents[1]),
    ]),
    drawGroup({ x: 50 }, drawHouseRow(4, 560)),
    drawHouseRow(7, 660),
    drawRectangle([0, 656, 930, 26, 6], palette.sand),
    repeatMarkup(40, () =>
      drawRectangle(
        [
          random.getNumber(0, 820),
          random.getNumber(692, 820),
          random.getNumber(40, 100),
          7,
          3,
        ],
        random.pickItem([palette.wall, palette.accents[1]]),
        0.35,
      ),
    ),
    drawGroup(
      { x: 880, y: 790, scale: 0.85 },
      drawSailboat(context, palette.accents[0]),
    ),
  ];
}

function drawTavernaTable({ palette }) {
  return [
    [false, true].map((isMirrored) =>
      drawGroup(
        { isMirrored },
        strokePath(
          "M150 0V-100H240M240 0V-100L252-230M150-44H240M244-150H226M250-200H232",
          palette.accents[2],
          13,
        ),
      ),
    ),
    strokePath("M-84 0V-150M84 0V-150", palette.ink, 12),
    fillPath("M-122-176H122L132-96H-132Z", WHITE),
    strokePath("M-126-112H126", palette.accents[0], 7),
    fillPath(
      "M-62-176V-244Q-62-260-51-268V-298H-37V-268Q-26-260-26-244V-176Z",
      palette.foliage,
    ),
    drawGlow([10, -198, 70], LAMP_LIGHT),
    drawRectangle([0, -208, 22, 32, 5], WHITE),
    [-94, 70].map((x) =>
      drawGroup({ x, y: -176 }, [
        strokePath("M-10-2H10M0-2V-28", WHITE, 3),
        fillPath("M-14-60H14Q18-28 0-26Q-18-28-14-60Z", palette.accents[0]),
      ]),
    ),
  ];
}

export function drawTerraceScene(context) {
  const { palette, random } = context;
  const blossoms = repeatMarkup(260, () => {
    const x = random.getNumber(0, 380);
    return drawEllipse(
      [
        x,
        random.getNumber(0, 400) * (1 - x / 420) ** 1.5,
        random.getNumber(8, 19),
      ],
      random.pickItem([...BLOSSOM_COLORS, palette.foliage]),
    );
  });
  return [
    drawSeascape(context, { horizonY: 450, sunX: 730 }),
    drawRectangle([0, 660, 1200, 120], palette.wall),
    drawRectangle([0, 682, 1200, 98], palette.ink, 0.1),
    drawRectangle([0, 770, 1200, 130], palette.sand),
    [50, 1090].map((x) => drawRectangle([x, 0, 60, 670], palette.wall)),
    drawStringLights(context),
    blossoms,
    drawGroup({ x: 1200, isMirrored: true, scale: 0.8 }, blossoms),
    drawEllipse([600, 834, 360, 20], palette.ink, 0.15),
    drawGroup({ x: 600, y: 830, scale: 1.2 }, drawTavernaTable(context)),
  ];
}

function drawBuggy({ palette }) {
  return [
    drawEllipse([0, 40, 190, 14], palette.ink, 0.2),
    [
      [-200, 10, 34],
      [-250, 0, 24],
      [-290, 14, 16],
    ].map((ellipse) => drawEllipse(ellipse, WHITE, 0.5)),
    [-56, 4].map((x) => [
      drawEllipse([x, -122, 18], palette.accents[1]),
      drawRectangle([x - 19, -103, 38, 50, 14], palette.ink),
    ]),
    strokePath("M-120-70L-96-162H30L78-70", palette.ink, 9),
    fillPath(
      "M-156-84H-80L-56-54H30L56-80L150-64Q172-56 168-10H-156Z",
      palette.accents[0],
    ),
    [-98, 104].map((x) => [
      drawEllipse([x, -4, 46], palette.ink),
      drawEllipse([x, -4, 20], palette.wall),
    ]),
  ];
}

export function drawHillScene(context) {
  const { palette } = context;
  return [
    drawSeascape(context, { horizonY: 420, sunX: 760 }),
    fillPath("M0 330Q220 280 480 440T1200 500V900H0Z", palette.land[1]),
    [
      [90, 350],
      [160, 360],
      [300, 390],
      [1010, 570],
      [1070, 560],
    ].map(([x, y]) =>
      drawGroup({ x, y, scale: 0.9 }, drawCypress(palette.foliage)),
    ),
    repeatMarkup(6, (index) =>
      drawGroup(
        { x: 70 + index * 150, y: 470 + index * 24, scale: 0.75 },
        drawOliveTree(context),
      ),
    ),
    fillPath("M0 560Q300 520 640 620T1200 600V900H0Z", palette.land[2]),
    fillPath("M0 730Q560 640 1200 670V750Q560 750 0 880Z", palette.sand),
    drawGroup(
      { x: 600, y: 690, rotation: -5, scale: 1.15 },
      drawBuggy(context),
    ),
    drawGroup({ x: 1060, y: 900, scale: 2.1 }, drawOliveTree(context)),
  ];
}
