import { useState } from "react";
import { useGuideCollection } from "../../lib/hooks/useGuideCollection";
import PickerField from "../PickerField";
import VenuePickerSheet from "./VenuePickerSheet";

/** `value` is a venue's id, or null for an event with no venue. */
export default function VenueField({ value, onValueChange, errorMessage }) {
  const { documents, documentsById } = useGuideCollection("venues");
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectVenue(venueId) {
    setIsSheetOpen(false);
    onValueChange(venueId);
  }

  return (
    <>
      <PickerField
        label="Place"
        icon="location-outline"
        placeholder="No place"
        valueText={value && (documentsById.get(value)?.name ?? "Deleted place")}
        errorMessage={errorMessage}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <VenuePickerSheet
          venues={documents}
          onSelect={selectVenue}
          onDismiss={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
