import { CATEGORY_HUES } from "./designTokens";

export const VENUE_CATEGORY_OPTIONS = [
  { value: "bar", label: "Bar", icon: "wine" },
  { value: "club", label: "Club", icon: "musical-notes" },
  { value: "pub", label: "Pub", icon: "beer" },
  { value: "excursion", label: "Excursion", icon: "boat" },
  { value: "beach", label: "Beach", icon: "sunny" },
  { value: "other", label: "Other", icon: "storefront" },
].map((option) => ({ ...option, color: CATEGORY_HUES[option.value] }));

/** Returns the `{ value, label, icon, color }` of a venue's `category`. */
export function getVenueCategory(category) {
  return VENUE_CATEGORY_OPTIONS.find((option) => option.value === category);
}
