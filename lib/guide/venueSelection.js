import { normalizeSearchText } from "../../functions/domain/textSearch";

function compareSortKeys(first, second) {
  return first.sortKey < second.sortKey ? -1 : 1;
}

/** Sorts by name, ignoring case and accents. */
function sortByName(venues) {
  return venues
    .map((venue) => ({ venue, sortKey: normalizeSearchText(venue.name) }))
    .sort(compareSortKeys)
    .map(({ venue }) => venue);
}

export function selectFeaturedVenues(venues) {
  return sortByName(venues.filter((venue) => venue.featured));
}

/** Returns the venues of `category` (all if it is null): featured ones first, then by name. */
export function selectVenues(venues, category) {
  const categoryVenues = venues.filter(
    (venue) => category === null || venue.category === category,
  );
  const unfeaturedVenues = categoryVenues.filter((venue) => !venue.featured);
  return [
    ...selectFeaturedVenues(categoryVenues),
    ...sortByName(unfeaturedVenues),
  ];
}
