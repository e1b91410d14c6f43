import {
  drawBackdrop,
  drawConfetti,
  drawSparkles,
  drawStringLights,
  drawSunburst,
} from "../elements/party.js";
import { WHITE } from "../palettes.js";
import {
  drawEllipse,
  drawGlow,
  drawGroup,
  drawRectangle,
  drawRing,
  drawSector,
  fillPath,
  repeatMarkup,
  strokePath,
} from "../svg.js";

function drawNotes({ palette, random }) {
  return [
    [260, 330],
    [930, 560],
    [330, 640],
    [980, 290],
  ].map(([x, y], index) =>
    drawGroup({ x, y, rotation: random.getNumber(-20, 20) }, [
      strokePath("M0 0V-80L60-94V-14", palette.accents[index], 10),
      drawEllipse([-16, 2, 21, 16], palette.accents[index]),
      drawEllipse([44, -12, 21, 16], palette.accents[index]),
    ]),
  );
}

export function drawVinylScene(context) {
  const { palette } = context;
  return [
    drawBackdrop(context),
    palette.accents.map((color, index) =>
      drawRing([600, 450, 370 + index * 90], color, 56, 0.75 - index * 0.14),
    ),
    drawGroup({ x: 600, y: 450 }, [
      drawEllipse([0, 0, 310], palette.ink),
      repeatMarkup(11, (index) =>
        drawRing([0, 0, 130 + index * 16], WHITE, 1.5, 0.16),
      ),
      [-140, 40].map((rotation) =>
        drawGroup({ rotation }, drawSector(302, 28, WHITE, 0.13)),
      ),
      drawEllipse([0, 0, 106], palette.accents[0]),
      drawGroup({ rotation: -20 }, drawSector(106, 180, palette.accents[1])),
      drawEllipse([0, 0, 11], palette.ink),
    ]),
    drawEllipse([930, 190, 48], palette.ink),
    strokePath("M930 190L900 470L790 570", WHITE, 14),
    strokePath("M800 561L762 596", palette.accents[2], 36),
  ];
}

export function drawHeadphoneScene(context) {
  const { palette, random } = context;
  return [
    drawBackdrop(context),
    repeatMarkup(33, (index) => {
      const height = random.getNumber(60, 300);
      return drawRectangle(
        [14 + index * 36, 540 - height / 2, 20, height, 10],
        palette.accents[index % 4],
        0.8,
      );
    }),
    strokePath("M360 520V420a240 240 0 0 1 480 0V520", palette.ink, 52),
    strokePath("M392 300a240 240 0 0 1 416 0", WHITE, 64),
    [false, true].map((isMirrored) =>
      drawGroup({ x: 600, y: 550, isMirrored }, [
        drawGlow([230, 0, 230], palette.accents[2], 0.8),
        drawRectangle([180, -110, 130, 220, 60], WHITE),
        drawRectangle([140, -140, 90, 280, 44], palette.ink),
        strokePath("M268-50V50", palette.accents[2], 16),
      ]),
    ),
    drawSparkles(context, 12),
  ];
}

export function drawMicrophoneScene(context) {
  const { palette } = context;
  return [
    drawBackdrop(context),
    drawSunburst(palette.accents[1], 400),
    drawEllipse([600, 400, 270], palette.accents[0]),
    repeatMarkup(24, (index) =>
      drawGroup({ x: 600, y: 400, rotation: index * 15 }, [
        drawGlow([270, 0, 34], palette.accents[1]),
        drawEllipse([270, 0, 10], WHITE),
      ]),
    ),
    drawGroup({ x: 600, y: 400 }, [
      strokePath(
        "M-136 20V50a136 136 0 0 0 272 0V20M0 190V520",
        palette.ink,
        24,
      ),
      drawRectangle([-104, -200, 208, 350, 104], palette.ink),
      drawRectangle([-92, -188, 184, 326, 92], WHITE),
      repeatMarkup(6, (index) =>
        strokePath(`M-92 ${-112 + index * 36}h62m60 0h62`, palette.ink, 13),
      ),
    ]),
    drawNotes(context),
    drawConfetti(context),
  ];
}

export function drawBouzoukiScene(context) {
  const { palette } = context;
  const bodyPath =
    "M0-130C60-110 170 20 170 130A170 160 0 0 1-170 130C-170 20-60-110 0-130Z";
  return [
    drawBackdrop(context),
    drawSunburst(palette.accents[1], 520),
    drawStringLights(context),
    drawGroup({ x: 600, y: 500, rotation: 32, scale: 0.92 }, [
      fillPath(bodyPath, "#F5CE8E"),
      strokePath(bodyPath, "#6B3215", 16),
      drawRectangle([-22, -420, 44, 440], "#3B1A0B"),
      drawRectangle([-34, -510, 68, 110, 16], "#6B3215"),
      repeatMarkup(4, (index) =>
        [-46, 46].map((x) => drawEllipse([x, -492 + index * 25, 9], WHITE)),
      ),
      repeatMarkup(14, (index) =>
        strokePath(`M-20 ${-390 + index * 28}h40`, "#F5CE8E", 2),
      ),
      drawEllipse([0, 60, 66, 52], palette.accents[2]),
      drawEllipse([0, 60, 50, 37], "#3B1A0B"),
      drawRectangle([-64, 180, 128, 14, 7], "#3B1A0B"),
      [-13, -4, 4, 13].map((x) => strokePath(`M${x} -420V280`, WHITE, 1.6)),
    ]),
    drawNotes(context),
    drawRectangle([0, 810, 1200, 90], palette.ink),
    repeatMarkup(17, (index) =>
      strokePath(
        `M${index * 72} 880v-50h50v32h-24v-14M${index * 72} 880h72`,
        palette.accents[1],
        6,
      ),
    ),
  ];
}
