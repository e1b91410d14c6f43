import {
  drawBackdrop,
  drawConfetti,
  drawCrowd,
  drawDancer,
  drawSparkles,
  drawSunburst,
} from "../elements/party.js";
import { WHITE } from "../palettes.js";
import {
  clipMarkup,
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

function drawSpotlights({ palette, random }) {
  return repeatMarkup(6, (index) =>
    drawGroup(
      {
        x: 100 + index * 200,
        y: 30,
        rotation: 60 + index * 9 + random.getNumber(-12, 12),
      },
      [
        drawSector(1100, 14, palette.accents[index % 4], 0.2),
        drawGlow([0, 0, 80], palette.accents[index % 4]),
        drawEllipse([0, 0, 15], WHITE),
      ],
    ),
  );
}

export function drawDjScene(context) {
  const { palette, random } = context;
  return [
    drawBackdrop(context),
    drawSpotlights(context),
    drawGlow([600, 390, 330], palette.accents[1], 0.8),
    [170, 220, 270].map((radius, index) =>
      drawRing(
        [600, 400, radius],
        palette.accents[index + 1],
        12 - index * 3,
        0.9,
      ),
    ),
    drawGroup({ x: 600, y: 540, scale: 1.1 }, drawDancer(context, palette.ink)),
    drawRectangle([390, 500, 420, 300, 12], palette.ink),
    repeatMarkup(16, (index) => {
      const height = random.getNumber(20, 100);
      return drawRectangle(
        [412 + index * 24, 630 - height, 15, height, 4],
        palette.accents[2],
      );
    }),
    [190, 1010].map((x) => [
      drawRectangle([x - 75, 400, 150, 400, 12], palette.ink),
      [480, 600].map((y) => [
        drawRing([x, y, 44], palette.accents[0], 6),
        drawEllipse([x, y, 15], palette.accents[0]),
      ]),
    ]),
    drawGlow([600, 780, 760, 170], palette.accents[0]),
    drawCrowd(context),
  ];
}

export function drawLaserScene(context) {
  const { palette } = context;
  return [
    drawBackdrop(context),
    [
      [600, 330, 0, 24],
      [140, 130, -6, 7],
      [1060, 130, 96, 7],
    ].map(([x, y, firstAngle, beamCount], sourceIndex) => [
      repeatMarkup(beamCount, (index) =>
        drawGroup({ x, y, rotation: firstAngle + index * 15 }, [
          strokePath(
            "M0 0H1300",
            palette.accents[sourceIndex ? 2 : 0],
            14,
            0.14,
          ),
          strokePath("M0 0H1300", palette.accents[sourceIndex ? 2 : 0], 3, 0.9),
        ]),
      ),
      drawGlow([x, y, 130], WHITE),
    ]),
    [1, 1.5].map((scale) =>
      drawGroup(
        { x: 600, y: 330, scale },
        strokePath("M0-150L130 75H-130Z", palette.accents[1], 8),
      ),
    ),
    drawGlow([600, 740, 760, 200], palette.accents[3], 0.8),
    drawCrowd(context),
  ];
}

export function drawDiscoScene(context) {
  const { palette, random } = context;
  const radius = 210;
  function projectVertex(row, column) {
    const [latitude, longitude] = [
      (row * Math.PI) / 14,
      (column * Math.PI) / 14,
    ];
    return `${-radius * Math.sin(latitude) * Math.cos(longitude)} ${-radius * Math.cos(latitude)}`;
  }
  const tiles = repeatMarkup(14, (row) =>
    repeatMarkup(14, (column) => {
      const outline = `M${projectVertex(row, column)}L${projectVertex(row, column + 1)}L${projectVertex(row + 1, column + 1)}L${projectVertex(row + 1, column)}Z`;
      return [
        fillPath(
          outline,
          random.pickItem([WHITE, WHITE, ...palette.accents]),
          random.getNumber(0.75, 1) - (row + column) / 60,
        ),
        strokePath(outline, palette.ink, 2, 0.6),
      ];
    }),
  );
  return [
    drawBackdrop(context),
    drawSunburst(WHITE, 360),
    strokePath("M600 0V160", palette.accents[1], 6),
    drawGroup({ x: 600, y: 360 }, [
      drawGlow([0, 0, 400], palette.accents[1], 0.8),
      drawEllipse([0, 0, radius], palette.backdrop[1]),
      tiles,
      drawGlow([-70, -80, 130], WHITE, 0.9),
    ]),
    drawSparkles(context, 22),
    drawCrowd(context),
  ];
}

export function drawFoamScene(context) {
  const { palette, random } = context;
  const drawFoamBank = (y, opacity) =>
    drawGroup(
      { opacity },
      repeatMarkup(60, (index) =>
        drawEllipse(
          [index * 21, y + random.getNumber(0, 150), random.getNumber(34, 78)],
          WHITE,
        ),
      ),
    );
  return [
    drawBackdrop(context),
    drawSpotlights(context),
    drawFoamBank(560, 0.35),
    drawFoamBank(670, 0.8),
    drawGroup({ y: -50 }, drawCrowd(context)),
    drawFoamBank(860, 1),
    repeatMarkup(44, () =>
      drawGroup(
        {
          x: random.getNumber(0, 1200),
          y: random.getNumber(60, 600),
          scale: random.getNumber(0.45, 1.25) ** 2,
        },
        [
          drawEllipse([0, 0, 50], random.pickItem(palette.accents), 0.22),
          drawRing([0, 0, 50], WHITE, 3, 0.8),
          strokePath("M-34-12A36 36 0 0 1-10-35", WHITE, 6, 0.9),
        ],
      ),
    ),
  ];
}

export function drawPaintScene(context) {
  const { palette, random } = context;
  function drawSplash(color) {
    return [
      drawEllipse([0, 0, 62], color),
      repeatMarkup(13, (index) => {
        const length = random.getNumber(80, 170);
        return drawGroup({ rotation: index * 28 + random.getNumber(-8, 8) }, [
          fillPath(
            `M40-26Q${length * 0.6} 0 ${length}-11a11 11 0 0 1 0 22Q${length * 0.6} 0 40 26Z`,
            color,
          ),
          drawEllipse(
            [length + random.getNumber(30, 70), 0, random.getNumber(3, 9)],
            color,
          ),
        ]);
      }),
    ];
  }
  return [
    drawBackdrop(context),
    [
      [130, 560, 0.8],
      [1060, 580, 0.9],
      [900, 240, 1.1],
      [270, 220, 1],
      [590, 420, 1.6],
      [620, 70, 0.5],
    ].map(([x, y, scale], index) =>
      drawGroup({ x, y, scale }, drawSplash(palette.accents[index % 4])),
    ),
    drawConfetti(context),
    drawCrowd(context),
  ];
}

export function drawRetroScene(context) {
  const { palette } = context;
  const stripes = repeatMarkup(9, (index) =>
    drawRectangle(
      [0, 130 + index * 52, 1200, 54 - index * 4],
      index < 4 ? palette.accents[1] : palette.accents[0],
    ),
  );
  return [
    drawBackdrop(context),
    drawSparkles(context, 14),
    clipMarkup("sun", drawEllipse([600, 390, 250], WHITE), stripes),
    fillPath(
      "M0 580V430L110 350L230 480L300 440L440 580ZM760 580L900 430L980 490L1100 340L1200 440V580Z",
      palette.ink,
      0.75,
    ),
    drawRectangle([0, 580, 1200, 320], palette.ink),
    repeatMarkup(21, (index) =>
      strokePath(
        `M${index * 60} 580L${600 + (index - 10) * 220} 900`,
        palette.accents[2],
        3,
        0.8,
      ),
    ),
    repeatMarkup(8, (index) =>
      strokePath(
        `M0 ${580 + index ** 2 * 6.4}H1200`,
        palette.accents[2],
        3,
        0.8,
      ),
    ),
  ];
}
