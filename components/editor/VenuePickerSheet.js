import { useState } from "react";
import { View } from "react-native";
import { searchVenues } from "../../lib/guide/guideSearch";
import { selectVenues } from "../../lib/guide/venueSelection";
import { getVenueCategory } from "../../lib/venueCategories";
import AppText from "../AppText";
import BottomSheet from "../BottomSheet";
import MenuRow from "../MenuRow";
import SearchField from "../SearchField";

// The sheet's rows are not virtualized.
const MAX_ROW_COUNT = 30;

function VenueOption({ venue, onSelect }) {
  const { label, icon, color } = getVenueCategory(venue.category);

  return (
    <MenuRow
      icon={icon}
      iconColor={color}
      title={venue.name}
      subtitle={label}
      onPress={() => onSelect(venue.id)}
    />
  );
}

export default function VenuePickerSheet({ venues, onSelect, onDismiss }) {
  const [query, setQuery] = useState("");
  const matchingVenues = selectVenues(searchVenues(venues, query), null);

  return (
    <BottomSheet title="Where is it?" onDismiss={onDismiss}>
      <SearchField
        label="Search places"
        placeholder="Search places"
        value={query}
        onValueChange={setQuery}
      />
      <View>
        {query === "" && (
          <MenuRow
            icon="close"
            iconColor="secondaryText"
            title="No place"
            onPress={() => onSelect(null)}
          />
        )}
        {matchingVenues.slice(0, MAX_ROW_COUNT).map((venue) => (
          <VenueOption key={venue.id} venue={venue} onSelect={onSelect} />
        ))}
      </View>
      <AppText variant="detail" color="secondaryText" align="center">
        {matchingVenues.length > MAX_ROW_COUNT
          ? `Search to find the other ${matchingVenues.length - MAX_ROW_COUNT}.`
          : "Not listed? Add it under Places in Editor."}
      </AppText>
    </BottomSheet>
  );
}
