import { formatCoordinates } from "../functions/domain/coordinates";
import { getDistanceMeters } from "../functions/domain/geography";
import { formatDistance, formatRelativePosition } from "./locationLabels";

/** A venue that is farther away would mislead whoever is looking for the user. */
const MAX_LANDMARK_DISTANCE_METERS = 3000;

/** Returns the venue nearest to `coordinates`, or null if none is within 3 km. */
export function findNearestVenue(venues, coordinates) {
  let nearestVenue = null;
  let shortestDistanceMeters = MAX_LANDMARK_DISTANCE_METERS;
  for (const venue of venues) {
    const distanceMeters = getDistanceMeters(coordinates, venue);
    if (distanceMeters < shortestDistanceMeters) {
      nearestVenue = venue;
      shortestDistanceMeters = distanceMeters;
    }
  }
  return nearestVenue;
}

/** Returns the text for the share sheet. Any map app accepts the coordinates in it. */
export function buildPositionMessage(coordinates, nearestVenue) {
  const positionText = `My position is ${formatCoordinates(coordinates)}`;
  if (!nearestVenue) {
    return positionText;
  }
  return `I'm about ${formatRelativePosition(nearestVenue, coordinates)} of ${nearestVenue.name}. ${positionText}`;
}

export function buildApproximatePositionMessage(approximateFix) {
  return `I'm within about ${formatDistance(approximateFix.accuracyMeters)} of ${formatCoordinates(approximateFix)}`;
}
