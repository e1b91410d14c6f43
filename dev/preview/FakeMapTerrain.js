import { usePalette } from "../../lib/hooks/usePalette";

const TERRAIN_COLORS = {
  light: {
    sea: "#A9DCF0",
    sand: "#F6E7BE",
    land: "#F1EFE6",
    grove: "#D7E8C6",
    road: "#FFFFFF",
    label: "#3F7F9B",
  },
  dark: {
    sea: "#142C44",
    sand: "#4A4330",
    land: "#25282C",
    grove: "#24382B",
    road: "#484D55",
    label: "#6F9CBD",
  },
};

// A schematic of the resort, in the pixels of mapProjection.js. It is not survey data.
const LAND_PATH =
  "M -900 -3000 C -500 -1400 -120 -700 -20 -380 C 30 -230 60 -120 75 0 S 130 200 170 330 S 260 700 120 860 S -500 760 -1100 420 L -4000 -900 V -3000 Z";
const GROVE_PATH =
  "M -130 -210 q -90 -70 -190 0 t 20 150 t 170 -150 Z M -90 110 q -110 -50 -180 50 t 90 150 t 90 -200 Z M 40 430 q -160 -30 -200 120 t 160 170 t 40 -290 Z";
const MAIN_ROAD_PATH =
  "M -700 -1500 C -300 -800 -130 -480 -80 -330 S -15 -100 0 0 S 50 200 95 340 S 140 560 110 700";
const SIDE_ROAD_PATH =
  "M -80 -330 l 62 -22 M -52 -236 l 70 -18 M -52 -236 l -250 -50 M -24 -122 l 70 -14 M -24 -122 l -110 30 M 0 0 l 66 -10 M 0 0 l -120 24 l -260 -10 M 24 104 l 68 -18 M 24 104 l -100 30 M 56 218 l 66 -20 M 56 218 l -84 36 M -190 -560 C -170 -300 -140 -100 -120 24 S -30 280 95 340";

export default function FakeMapTerrain() {
  const colors = TERRAIN_COLORS[usePalette().colorScheme];

  return (
    <g
      transform="translate(-15) rotate(-9)"
      aria-hidden
      fill="none"
      strokeLinecap="round"
      strokeLinejoin="round"
    >
      <rect
        x={-50_000}
        y={-50_000}
        width={100_000}
        height={100_000}
        fill={colors.sea}
      />
      <path
        d={LAND_PATH}
        fill={colors.land}
        stroke={colors.sand}
        strokeWidth={18}
      />
      <path d={GROVE_PATH} fill={colors.grove} />
      <path d={SIDE_ROAD_PATH} stroke={colors.road} strokeWidth={3} />
      <path d={MAIN_ROAD_PATH} stroke={colors.road} strokeWidth={7} />
      <text
        x={75}
        y={-170}
        fill={colors.label}
        fontFamily="sans-serif"
        fontSize={12}
        fontStyle="italic"
      >
        Ionian Sea
      </text>
    </g>
  );
}
