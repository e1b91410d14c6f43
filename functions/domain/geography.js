import { RESORT } from "./resort.js";

const EARTH_RADIUS_METERS = 6_371_000;

/** Covers all of Corfu and day trips to Paxos and the mainland coast. */
const FAR_FROM_RESORT_METERS = 75_000;

function convertToRadians(degrees) {
  return (degrees * Math.PI) / 180;
}

/** Returns the great-circle distance between two `{ lat, lon }` points (haversine formula). */
export function getDistanceMeters(origin, destination) {
  const latitudeDelta = convertToRadians(destination.lat - origin.lat);
  const longitudeDelta = convertToRadians(destination.lon - origin.lon);
  const haversine =
    Math.sin(latitudeDelta / 2) ** 2 +
    Math.cos(convertToRadians(origin.lat)) *
      Math.cos(convertToRadians(destination.lat)) *
      Math.sin(longitudeDelta / 2) ** 2;
  return 2 * EARTH_RADIUS_METERS * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Returns the initial bearing from `origin` to `destination`, clockwise from north, in [0, 360). */
export function getBearingDegrees(origin, destination) {
  const originLatitude = convertToRadians(origin.lat);
  const destinationLatitude = convertToRadians(destination.lat);
  const longitudeDelta = convertToRadians(destination.lon - origin.lon);
  const eastComponent =
    Math.sin(longitudeDelta) * Math.cos(destinationLatitude);
  const northComponent =
    Math.cos(originLatitude) * Math.sin(destinationLatitude) -
    Math.sin(originLatitude) *
      Math.cos(destinationLatitude) *
      Math.cos(longitudeDelta);
  return (
    ((Math.atan2(eastComponent, northComponent) * 180) / Math.PI + 360) % 360
  );
}

export function isFarFromResort(coordinates) {
  return getDistanceMeters(RESORT.center, coordinates) > FAR_FROM_RESORT_METERS;
}
