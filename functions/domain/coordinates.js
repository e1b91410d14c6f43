const DECIMAL_DIGIT_COUNT = 6;

const LINK_NUMBER = String.raw`(-?\d+(?:\.\d+)?)`;
// A link can hold both a pin and the centre of the viewport, so the patterns for pins come first.
const LINK_PATTERNS = [
  `!3d${LINK_NUMBER}!4d${LINK_NUMBER}(?!.*!3d)`,
  `[?&]mlat=${LINK_NUMBER}&mlon=${LINK_NUMBER}`,
  `[?&](?:q|query|ll|coordinate|destination)=${LINK_NUMBER},${LINK_NUMBER}`,
  `/(?:place|search)/${LINK_NUMBER},${LINK_NUMBER}`,
  `(?:/@|geo:)${LINK_NUMBER},${LINK_NUMBER}`,
  `#map=[\\d.]+/${LINK_NUMBER}/${LINK_NUMBER}`,
].map((source) => new RegExp(source));

const TEXT_NUMBER = String.raw`(\d+(?:\.\d+)?)(?![\d.])`;
// Capture groups: sign, degrees, minutes, seconds, hemisphere.
const ANGLE = `([+-])?${TEXT_NUMBER}(?: ?°(?: ?${TEXT_NUMBER} ?'(?: ?${TEXT_NUMBER} ?")?)?)?(?: ?([NSEW]))?`;
const ANGLE_PAIR_PATTERN = new RegExp(`^${ANGLE}[ ,;/]*${ANGLE}$`);

// A phone that is set to Greek copies Β, Ν, Α and Δ for north, south, east and west.
const HEMISPHERE_BY_GREEK_LETTER = { Β: "N", Ν: "S", Α: "E", Δ: "W" };

function normalizeCoordinateText(text) {
  return text
    .toUpperCase()
    .replace(/[ΒΝΑΔ]/g, (letter) => HEMISPHERE_BY_GREEK_LETTER[letter])
    .replace(/\d+[.,]\d+/g, (number) => number.replace(",", "."))
    .replace(/[−–]/g, "-")
    .replace(/[º˚]/g, "°")
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[\s()[\]\u200e\u200f\u202a-\u202e]+/g, " ")
    .trim();
}

/** Rewrites "N 39.386 E 20.113" as "39.386N 20.113E". */
function moveHemispheresToSuffix(text) {
  return text.replace(/^([NSEW]) ?(.+?)[ ,;]+([NSEW]) ?(.+)$/, "$2$1 $4$3");
}

function convertAngleToDegrees([
  sign,
  degrees,
  minutes = 0,
  seconds = 0,
  hemisphere,
]) {
  if (Number(minutes) >= 60 || Number(seconds) >= 60) {
    return NaN;
  }
  const magnitude =
    Number(degrees) + Number(minutes) / 60 + Number(seconds) / 3600;
  const isNegative = sign === "-" || hemisphere === "S" || hemisphere === "W";
  return isNegative ? -magnitude : magnitude;
}

function parseAnglePair(text) {
  const match = ANGLE_PAIR_PATTERN.exec(
    moveHemispheresToSuffix(normalizeCoordinateText(text)),
  );
  if (!match) {
    return null;
  }
  const firstDegrees = convertAngleToDegrees(match.slice(1, 6));
  const secondDegrees = convertAngleToDegrees(match.slice(6, 11));
  const hemispheres = `${match[5] ?? "N"}${match[10] ?? "E"}`;
  if (/^[NS][EW]$/.test(hemispheres)) {
    return { lat: firstDegrees, lon: secondDegrees };
  }
  if (/^[EW][NS]$/.test(hemispheres)) {
    return { lat: secondDegrees, lon: firstDegrees };
  }
  return null;
}

function parseMapLink(link) {
  const decodedLink = link.replace(/%2C/gi, ",").replace(/,(?:\+|%20)+/g, ",");
  for (const pattern of LINK_PATTERNS) {
    const match = pattern.exec(decodedLink);
    if (match) {
      return { lat: Number(match[1]), lon: Number(match[2]) };
    }
  }
  return null;
}

function roundDegrees(degrees) {
  // Adding 0 converts -0 to 0.
  return Number(degrees.toFixed(DECIMAL_DIGIT_COUNT)) + 0;
}

export function isMapLink(text) {
  return /https?:\/\/|geo:/i.test(text);
}

/**
 * Parses decimal degrees (with a point or a comma), degrees with minutes and seconds, or a map link.
 * Returns `{ lat, lon }` rounded to about 10 cm, or null if `text` holds no valid point.
 */
export function parseCoordinates(text) {
  const point = isMapLink(text) ? parseMapLink(text) : parseAnglePair(text);
  const isInRange =
    point && Math.abs(point.lat) <= 90 && Math.abs(point.lon) <= 180;
  return isInRange
    ? { lat: roundDegrees(point.lat), lon: roundDegrees(point.lon) }
    : null;
}

export function formatCoordinates({ lat, lon }) {
  return `${roundDegrees(lat)}, ${roundDegrees(lon)}`;
}
