import {
  drawCypress,
  drawPalm,
  drawSeascape,
  drawShore,
} from "../elements/landscape.js";
import {
  drawCrowd,
  drawDancer,
  drawGarland,
  drawStringLights,
} from "../elements/party.js";
import { drawParasol, drawSailboat } from "../elements/seaside.js";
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

export function drawBeachScene(context) {
  const { palette, random } = context;
  return [
    drawSeascape(context, { horizonY: 450, sunX: random.getNumber(680, 820) }),
    drawGroup(
      { x: 930, y: 500, scale: 0.42 },
      drawSailboat(context, palette.accents[1]),
    ),
    drawShore(context, 640),
    drawGroup(
      { x: 290, y: 720, scale: 0.6 },
      drawParasol(context, palette.accents[1]),
    ),
    drawGroup(
      { x: 940, y: 740, scale: 0.68 },
      drawParasol(context, palette.accents[2]),
    ),
    drawGroup(
      { x: 570, y: 800, scale: 1.2 },
      drawParasol(context, palette.accents[0]),
    ),
    drawGroup({ x: 80, y: 910, scale: 1.3 }, drawPalm(palette.foliage)),
  ];
}

export function drawBeachPartyScene(context) {
  const { palette } = context;
  return [
    drawSeascape(context, { horizonY: 540, sunX: 600 }),
    drawShore(context, 760),
    drawGroup({ x: 70, y: 900, scale: 1.12 }, drawPalm(palette.foliage)),
    drawGroup({ x: 1130, y: 900, isMirrored: true }, drawPalm(palette.foliage)),
    drawStringLights(context),
    drawCrowd(context),
  ];
}

export function drawBoatScene(context) {
  const { palette } = context;
  const drawFlag = (index) =>
    fillPath("M-13 0H13L0 32Z", palette.accents[index % 4]);
  return [
    drawSeascape(context, { horizonY: 520, sunX: 790 }),
    drawGroup({ x: 580, y: 680 }, [
      drawEllipse([0, 34, 380, 26], palette.ink, 0.25),
      strokePath("M-20-70V-470", palette.ink, 9),
      drawGarland(
        {
          from: [-340, -100],
          to: [-20, -460],
          sag: 34,
          count: 10,
          color: palette.ink,
        },
        drawFlag,
      ),
      drawGarland(
        {
          from: [-20, -460],
          to: [370, -140],
          sag: 34,
          count: 11,
          color: palette.ink,
        },
        drawFlag,
      ),
      repeatMarkup(7, (index) =>
        drawGroup(
          { x: 14 + index * 44, y: -76 - index * 3, scale: 0.42 },
          drawDancer(context, palette.ink),
        ),
      ),
      drawRectangle([-250, -170, 200, 110, 10], palette.wall),
      drawRectangle([-268, -184, 236, 18, 9], palette.accents[0]),
      repeatMarkup(3, (index) =>
        drawRectangle(
          [-230 + index * 58, -148, 44, 42, 8],
          palette.hasStars ? LAMP_LIGHT : palette.accents[2],
        ),
      ),
      fillPath(
        "M-350-100Q0-44 380-140Q350-20 270 26H-280Q-336-20-350-100Z",
        palette.wall,
      ),
      strokePath("M-348-98Q0-44 378-138", palette.accents[0], 16),
      fillPath("M-312-8Q0 8 322-18Q300 8 270 26H-280Z", palette.accents[2]),
      repeatMarkup(7, (index) =>
        drawEllipse([-210 + index * 72, -36 - index, 10], palette.ink, 0.8),
      ),
      strokePath(
        "M-400 30q40-18 80 0t80 0t80 0t80 0t80 0t80 0t80 0t80 0t80 0",
        WHITE,
        8,
        0.8,
      ),
    ]),
  ];
}

export function drawCaveScene(context) {
  const { palette } = context;
  const archPath =
    "M-900-1200H900V40L420 60L350-10L372-130L318-250L290-380L190-470L90-548L-40-560L-170-500L-250-400L-330-300L-338-150L-384-40L-440 50L-900 40Z";
  return [
    drawSeascape(context, { horizonY: 540, sunX: 680 }),
    drawGlow([600, 800, 620, 200], "#4DF5E6", 0.85),
    [palette.sand, palette.sea[0], palette.ink].map((color, index) =>
      drawGroup(
        {
          x: 600 + index * 8,
          y: 640 + index * 70,
          scale: 0.86 + index * 0.21,
          isMirrored: index === 1,
        },
        [
          fillPath(archPath, color),
          fillPath(archPath, palette.ink, 0.12 + index * 0.25),
        ],
      ),
    ),
    drawGroup(
      { x: 560, y: 670, scale: 1.05 },
      drawSailboat(context, palette.accents[0]),
    ),
  ];
}

export function drawCliffScene(context) {
  const { palette } = context;
  return [
    drawSeascape(context, { horizonY: 520, sunX: 860 }),
    fillPath("M0 640H700Q800 690 620 750T380 900H0Z", WHITE, 0.55),
    fillPath("M0 640H680Q750 686 590 736T330 900H0Z", palette.sand),
    fillPath(
      "M0 300L540 350L590 430L600 510L670 590L690 660L380 700L0 790Z",
      palette.wall,
    ),
    fillPath(
      "M540 350L590 430L600 510L670 590L690 660L560 677L520 520ZM330 340L400 520L380 700L290 722L320 540ZM110 320L170 560L130 759L60 776Z",
      palette.ink,
      0.14,
    ),
    strokePath(
      "M0 470L580 450M0 570L620 545M0 680L660 615",
      palette.ink,
      4,
      0.08,
    ),
    fillPath(
      "M0 230Q200 220 360 290T556 362Q420 392 300 366T0 380Z",
      palette.land[2],
    ),
    [
      [70, 290, 1],
      [130, 300, 0.8],
      [230, 320, 0.95],
      [280, 330, 0.6],
    ].map(([x, y, scale]) =>
      drawGroup({ x, y, scale }, drawCypress(palette.foliage)),
    ),
    drawGroup({ x: 430, y: 345 }, [
      drawGlow([0, -160, 110], LAMP_LIGHT, 0.9),
      fillPath("M-32 0L-21-140H21L32 0Z", palette.wall),
      fillPath(
        "M-28-44L-25-84H25L28-44ZM-26-176L0-204L26-176Z",
        palette.accents[0],
      ),
      drawRectangle([-16, -176, 32, 32], LAMP_LIGHT),
      drawRectangle([-30, -146, 60, 9, 3], palette.ink),
    ]),
    drawGroup(
      { x: 860, y: 730, scale: 0.75 },
      drawSailboat(context, palette.accents[0]),
    ),
  ];
}

export function drawParasailScene(context) {
  const { palette } = context;
  return [
    drawSeascape(context, { horizonY: 600, sunX: 900 }),
    strokePath("M560 490Q660 660 790 720", palette.ink, 2.5),
    drawGroup({ x: 560, y: 480, rotation: -18 }, [
      repeatMarkup(7, (index) =>
        drawGroup({ rotation: -42 + index * 14 }, [
          strokePath("M-27-220L0 0L27-220", palette.ink, 1.5, 0.6),
          fillPath(
            "M-28-220L-42-330Q0-352 42-330L28-220Q0-240-28-220Z",
            palette.accents[index % 4],
          ),
        ]),
      ),
      drawEllipse([0, -18, 12], palette.ink),
      strokePath("M0 0V30L26 34L32 62", palette.ink, 14),
    ]),
    drawGroup({ x: 870, y: 750 }, [
      fillPath("M-80-6Q-260-26-520 22Q-240 34 70 20Z", WHITE, 0.7),
      fillPath("M-10-34L14-66H40L74-42Z", palette.ink),
      fillPath("M-96-28L140-48Q104 12 50 16H-90Z", palette.wall),
      strokePath("M-88-10L112-26", palette.accents[0], 10),
    ]),
  ];
}
