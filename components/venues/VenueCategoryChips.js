import { VENUE_CATEGORY_OPTIONS } from "../../lib/venueCategories";
import FilterChipRow from "../FilterChipRow";

const CATEGORY_FILTER_OPTIONS = [
  { value: null, label: "All" },
  ...VENUE_CATEGORY_OPTIONS.filter((option) => option.value !== "other"),
];

/** `value` is a venue category, or null for every category. */
export default function VenueCategoryChips(chipRowProps) {
  return <FilterChipRow options={CATEGORY_FILTER_OPTIONS} {...chipRowProps} />;
}
