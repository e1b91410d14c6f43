import { getVenueCategory } from "./venueCategories";

/** No venue can have this id, because ids exclude "_". */
export const ACCOMMODATION_PIN_ID = "_accommodation";

export function createVenuePin({ id, name, category, lat, lon }) {
  const { color, icon } = getVenueCategory(category);
  return { id, lat, lon, color, icon, label: name };
}

export function createAccommodationPin({ name, lat, lon }, palette) {
  return {
    id: ACCOMMODATION_PIN_ID,
    lat,
    lon,
    color: palette.mediaBackground,
    icon: "bed",
    label: name,
  };
}
