import { getVenueCategory } from "../venueCategories";

/** Returns "Club", or "Club · 350 m away" if there is a `distanceText`. */
export function formatVenueSummary(venue, distanceText) {
  const { label } = getVenueCategory(venue.category);
  return distanceText ? `${label} · ${distanceText} away` : label;
}
