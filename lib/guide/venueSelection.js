const nameCollator = new Intl.Collator("en");

function compareVenues(first, second) {
  return (
    Number(second.featured) - Number(first.featured) ||
    nameCollator.compare(first.name, second.name)
  );
}

/** Returns the venues of `category` (all if it is null): featured ones first, then by name. */
export function selectVenues(venues, category) {
  return venues
    .filter((venue) => category === null || venue.category === category)
    .sort(compareVenues);
}

export function selectFeaturedVenues(venues) {
  return venues.filter((venue) => venue.featured).sort(compareVenues);
}
