export const CANVAS_WIDTH = 1200;
export const CANVAS_HEIGHT = 900;

export function buildSvgDocument(
  content,
  { width = CANVAS_WIDTH, height = CANVAS_HEIGHT } = {},
) {
  return Buffer.from(
    `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${joinMarkup(content)}</svg>`,
  );
}

/** Every draw function returns markup: a string, or a nested array of strings. */
function joinMarkup(markup) {
  return [markup].flat(Infinity).join("");
}

export function repeatMarkup(count, drawItem) {
  return Array.from({ length: count }, (_, index) => drawItem(index));
}

export function drawGroup(
  { x = 0, y = 0, scale = 1, rotation = 0, opacity = 1, isMirrored = false },
  content,
) {
  const scaleX = isMirrored ? -scale : scale;
  return `<g opacity="${opacity}" transform="translate(${x} ${y}) rotate(${rotation}) scale(${scaleX} ${scale})">${joinMarkup(content)}</g>`;
}

export function drawRectangle(
  [x, y, width, height, radius = 0],
  fill,
  opacity = 1,
) {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawEllipse(
  [x, y, radiusX, radiusY = radiusX],
  fill,
  opacity = 1,
) {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}" fill-opacity="${opacity}"/>`;
}

export function drawRing([x, y, radius], color, width, opacity = 1) {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}"/>`;
}

export function fillPath(pathData, fill, opacity = 1) {
  return `<path d="${pathData}" fill="${fill}" fill-opacity="${opacity}" fill-rule="evenodd"/>`;
}

export function strokePath(pathData, color, width, opacity = 1) {
  return `<path d="${pathData}" fill="none" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}" stroke-linecap="round" stroke-linejoin="round"/>`;
}

/** Draws a circular sector around the origin, from 0 to `angleDegrees`. */
export function drawSector(radius, angleDegrees, fill, opacity = 1) {
  const angle = (angleDegrees * Math.PI) / 180;
  return fillPath(
    `M0 0H${radius}A${radius} ${radius} 0 0 1 ${radius * Math.cos(angle)} ${radius * Math.sin(angle)}Z`,
    fill,
    opacity,
  );
}

function buildGradientId(type, colors) {
  return `${type}${colors.join("").replaceAll("#", "-")}`;
}

export function drawVerticalGradient(bounds, colors) {
  const id = buildGradientId("linear", colors);
  const stops = colors.map(
    (color, index) =>
      `<stop offset="${index / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return [
    `<linearGradient id="${id}" x2="0" y2="1">`,
    stops,
    "</linearGradient>",
    drawRectangle(bounds, `url(#${id})`),
  ];
}

export function drawGlow(ellipse, color, opacity = 1) {
  const id = buildGradientId("radial", [color]);
  return [
    `<radialGradient id="${id}"><stop stop-color="${color}"/><stop offset="0.45" stop-color="${color}" stop-opacity="0.4"/><stop offset="1" stop-color="${color}" stop-opacity="0"/></radialGradient>`,
    drawEllipse(ellipse, `url(#${id})`, opacity),
  ];
}

export function clipMarkup(id, clipShape, content) {
  return [
    `<clipPath id="${id}">`,
    clipShape,
    `</clipPath><g clip-path="url(#${id})">`,
    content,
    "</g>",
  ];
}
