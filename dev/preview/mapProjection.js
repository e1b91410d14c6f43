import { RESORT } from "../../functions/domain/resort";

const PIXELS_PER_LATITUDE_DEGREE = 32_000;
const PIXELS_PER_LONGITUDE_DEGREE =
  PIXELS_PER_LATITUDE_DEGREE * Math.cos((RESORT.center.lat * Math.PI) / 180);

/** Returns the offset of the coordinates from the resort's centre, in pixels at zoom 1. */
export function projectCoordinates({ lat, lon }) {
  return {
    x: (lon - RESORT.center.lon) * PIXELS_PER_LONGITUDE_DEGREE,
    y: (RESORT.center.lat - lat) * PIXELS_PER_LATITUDE_DEGREE,
  };
}

export function unprojectPoint({ x, y }) {
  return {
    lat: RESORT.center.lat - y / PIXELS_PER_LATITUDE_DEGREE,
    lon: RESORT.center.lon + x / PIXELS_PER_LONGITUDE_DEGREE,
  };
}
