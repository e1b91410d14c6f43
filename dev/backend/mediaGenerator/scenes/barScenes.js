import { drawFrond } from "../elements/landscape.js";
import {
  drawBackdrop,
  drawCrowd,
  drawGarland,
  drawSparkles,
  drawStringLights,
} from "../elements/party.js";
import { LAMP_LIGHT, WHITE } from "../palettes.js";
import {
  drawEllipse,
  drawGlow,
  drawGroup,
  drawRectangle,
  drawRing,
  drawSector,
  drawVerticalGradient,
  fillPath,
  repeatMarkup,
  strokePath,
} from "../svg.js";

function drawCounter({ palette }) {
  return [
    drawRectangle([0, 730, 1200, 170], palette.ink),
    drawRectangle([0, 724, 1200, 12], palette.accents[0]),
    drawGlow([600, 770, 460, 46], palette.accents[0], 0.4),
  ];
}

function drawCitrusSlice(x, y) {
  return drawGroup({ x, y }, [
    drawEllipse([0, 0, 52], "#FFB020"),
    drawEllipse([0, 0, 45], WHITE),
    repeatMarkup(8, (index) =>
      drawGroup({ rotation: index * 45 }, drawSector(41, 39, "#FFC93C")),
    ),
  ]);
}

function drawGlass(outline, liquidOutline, color) {
  return [
    fillPath(outline, WHITE, 0.22),
    fillPath(liquidOutline, color),
    strokePath(outline, WHITE, 6),
  ];
}

function drawMartini(color) {
  return [
    drawCitrusSlice(112, -334),
    drawGlass("M-130-330H130L0-170Z", "M-104-298H104L0-170Z", color),
    strokePath("M0-170V-6M-64-4H64M-70-380L6-236", WHITE, 7),
    drawEllipse([-12, -270, 18], "#C81E45"),
  ];
}

function drawHighball(color) {
  return [
    drawCitrusSlice(-72, -326),
    drawGlass("M-78-320H78L66-4H-66Z", "M-76-280H76L66-24H-66Z", color),
    [
      [-24, -236, 14],
      [20, -170, -18],
      [-16, -100, 30],
    ].map(([x, y, rotation]) =>
      drawGroup(
        { x, y, rotation },
        drawRectangle([-27, -27, 54, 54, 10], WHITE, 0.42),
      ),
    ),
    strokePath("M10-50L46-390L100-420", WHITE, 10),
  ];
}

function drawGoblet(color) {
  return [
    strokePath("M10-240L70-410", WHITE, 5),
    drawGroup({ x: 66, y: -396, rotation: 20 }, [
      fillPath("M-86 10L0-38L86 10Z", "#F2486B"),
      fillPath("M-30 10L0-38L30 10Z", WHITE),
    ]),
    drawGlass(
      "M-80-340H80C130-220 80-140 0-136C-80-140-130-220-80-340Z",
      "M-95-290H95C116-200 70-140 0-136C-70-140-116-200-95-290Z",
      color,
    ),
    strokePath("M0-136V-6M-60-4H60", WHITE, 7),
    strokePath("M-72-262Q-76-200-42-174", WHITE, 8, 0.55),
  ];
}

export function drawCocktailScene(context) {
  const { palette, random } = context;
  const glassDrawers = [drawMartini, drawHighball, drawGoblet];
  const firstIndex = random.pickItem([0, 1, 2]);
  return [
    drawBackdrop(context),
    fillPath("M270 730V420a330 330 0 0 1 660 0V730Z", palette.ink, 0.5),
    [
      [30, 0.2],
      [8, 1],
    ].map(([width, opacity]) =>
      strokePath(
        "M270 730V420a330 330 0 0 1 660 0V730",
        palette.accents[0],
        width,
        opacity,
      ),
    ),
    [false, true].map((isMirrored) =>
      drawGroup(
        { x: isMirrored ? 1230 : -30, y: 740, isMirrored },
        [-80, -52, -22].map((rotation) =>
          drawGroup({ rotation, scale: 1.8 }, drawFrond(palette.ink)),
        ),
      ),
    ),
    drawSparkles(context, 10),
    drawCounter(context),
    [
      [360, 0.88],
      [845, 0.88],
      [600, 1.22],
    ].map(([x, scale], index) =>
      drawGroup(
        { x, y: 726, scale },
        glassDrawers[(firstIndex + index) % 3](
          palette.accents[[1, 3, 2][index]],
        ),
      ),
    ),
  ];
}

function drawBeerMug() {
  return [
    strokePath(
      "M90-240H130Q160-240 160-200V-120Q160-80 130-80H90",
      "#FFE9C0",
      24,
    ),
    drawVerticalGradient([-100, -300, 200, 300, 22], ["#FFC933", "#E07B0C"]),
    [-62, -12, 38].map((x) =>
      drawRectangle([x, -230, 24, 190, 12], WHITE, 0.28),
    ),
    drawRectangle([-100, -24, 200, 24, 12], WHITE, 0.55),
    [
      [-76, -304, 40],
      [-24, -326, 48],
      [36, -318, 44],
      [80, -300, 34],
      [-64, -256, 18, 44],
      [10, -290, 70, 26],
    ].map((ellipse) => drawEllipse(ellipse, WHITE)),
  ];
}

export function drawPubScene(context) {
  const { palette, random } = context;
  const drawShelf = (y) => [
    repeatMarkup(17, (index) =>
      drawGroup(
        {
          x: 30 + index * 72,
          y,
          scale: random.getNumber(0.85, 1.15),
          opacity: 0.55,
        },
        [
          fillPath(
            "M-22 0V-84Q-22-100-8-108V-146H8V-108Q22-100 22-84V0Z",
            random.pickItem([...palette.accents, palette.ink]),
          ),
          drawRectangle([-22, -66, 44, 36], WHITE, 0.6),
        ],
      ),
    ),
    drawRectangle([0, y, 1200, 16], palette.ink),
  ];
  return [
    drawBackdrop(context),
    [400, 620].map(drawShelf),
    drawGlow([600, 540, 480, 380], palette.ink, 0.9),
    drawStringLights(context),
    drawCounter(context),
    drawGroup({ x: 470, y: 728, isMirrored: true, scale: 1.12 }, drawBeerMug()),
    drawGroup({ x: 725, y: 728 }, drawBeerMug()),
  ];
}

export function drawFootballScene(context) {
  const { palette, random } = context;
  return [
    drawBackdrop(context),
    drawGlow([600, 400, 600, 400], LAMP_LIGHT, 0.5),
    drawRectangle([234, 184, 732, 432, 18], palette.ink),
    repeatMarkup(10, (index) =>
      drawRectangle(
        [250 + index * 70, 200, 70, 400],
        index % 2 ? "#2FA455" : "#3DB865",
      ),
    ),
    strokePath(
      "M276 224H924V576H276ZM600 224V576M276 310H376V490H276M924 310H824V490H924",
      WHITE,
      5,
    ),
    drawRing([600, 400, 62], WHITE, 5),
    repeatMarkup(16, (index) =>
      drawEllipse(
        [random.getNumber(320, 880), random.getNumber(250, 550), 11],
        index % 2 ? "#E5313B" : "#12306B",
      ),
    ),
    drawGarland(
      { from: [0, 50], to: [1200, 50], sag: 60, count: 17, color: WHITE },
      (index) => fillPath("M-26 0H26L0 58Z", palette.accents[index % 4]),
    ),
    drawCrowd(context),
  ];
}
