import {
  getBearingDegrees,
  getDistanceMeters,
} from "../functions/domain/geography";

const COMPASS_DIRECTIONS = [
  "north",
  "north-east",
  "east",
  "south-east",
  "south",
  "south-west",
  "west",
  "north-west",
];

/** Returns "40 m", "1.2 km" or "35 km". A phone's position is not accurate enough for single metres. */
export function formatDistance(distanceMeters) {
  const roundedMeters = Math.max(Math.round(distanceMeters / 10) * 10, 10);
  if (roundedMeters < 1000) {
    return `${roundedMeters} m`;
  }
  return `${(roundedMeters / 1000).toFixed(roundedMeters < 9950 ? 1 : 0)} km`;
}

function getCompassDirection(origin, destination) {
  const sectorIndex = Math.round(getBearingDegrees(origin, destination) / 45);
  return COMPASS_DIRECTIONS[sectorIndex % COMPASS_DIRECTIONS.length];
}

/** Returns where `destination` lies as seen from `origin`: "350 m north-east". */
export function formatRelativePosition(origin, destination) {
  return `${formatDistance(getDistanceMeters(origin, destination))} ${getCompassDirection(origin, destination)}`;
}
