import {
  getDistanceMeters,
  isFarFromResort,
} from "../../functions/domain/geography";
import { formatDistance } from "../locationLabels";
import { getVenueCategory } from "../venueCategories";

/** Returns "350 m", or null if the user's `coordinates` are null or far from the resort. */
export function formatVenueDistance(venue, coordinates) {
  if (coordinates === null || isFarFromResort(coordinates)) {
    return null;
  }
  return formatDistance(getDistanceMeters(coordinates, venue));
}

/** Returns "Club", or "Club · 350 m away" if there is a `distanceText`. */
export function formatVenueSummary(venue, distanceText) {
  const { label } = getVenueCategory(venue.category);
  return distanceText ? `${label} · ${distanceText} away` : label;
}
