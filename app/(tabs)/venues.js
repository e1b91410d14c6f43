import { router } from "expo-router";
import { useDeferredValue, useState } from "react";
import { StyleSheet } from "react-native";
import EmptyListNotice from "../../components/EmptyListNotice";
import GuideList from "../../components/guide/GuideList";
import PillButton from "../../components/PillButton";
import ScreenContainer from "../../components/ScreenContainer";
import SearchField from "../../components/SearchField";
import TabHeader from "../../components/TabHeader";
import FeaturedVenueCard from "../../components/venues/FeaturedVenueCard";
import VenueCategoryChips from "../../components/venues/VenueCategoryChips";
import VenueRow from "../../components/venues/VenueRow";
import { RESORT } from "../../functions/domain/resort";
import { SPACING } from "../../lib/designTokens";
import { searchVenues } from "../../lib/guide/guideSearch";
import { formatVenueDistance } from "../../lib/guide/venueLabels";
import { selectVenues } from "../../lib/guide/venueSelection";
import { useGuideCollection } from "../../lib/hooks/useGuideCollection";
import { useUserLocation } from "../../lib/hooks/useUserLocation";

function useCategoryVenues(category) {
  return selectVenues(useGuideCollection("venues").documents, category);
}

export default function VenuesTabScreen() {
  const venueCollection = useGuideCollection("venues");
  const { coordinates } = useUserLocation({ shouldRequestPermission: false });
  const [category, setCategory] = useState(null);
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);
  const categoryVenues = useCategoryVenues(category);
  const clearCategoryActions = category
    ? [{ label: "Look in all places", onPress: () => setCategory(null) }]
    : [];

  function renderVenue({ item: venue }) {
    const VenueItem = venue.featured ? FeaturedVenueCard : VenueRow;
    return (
      <VenueItem
        venue={venue}
        distanceText={formatVenueDistance(venue, coordinates)}
        style={styles.item}
      />
    );
  }

  const header = (
    <TabHeader
      title="Places"
      subtitle={`${RESORT.name}, ${RESORT.island}`}
      actions={
        <PillButton
          label="Map"
          icon="map-outline"
          variant="control"
          size="small"
          onPress={() => router.navigate("/map")}
        />
      }
    >
      <SearchField
        label="Search places"
        value={query}
        onValueChange={setQuery}
      />
      <VenueCategoryChips value={category} onValueChange={setCategory} />
    </TabHeader>
  );

  return (
    <ScreenContainer isTabScreen header={header}>
      <GuideList
        testID="venue-list"
        data={searchVenues(categoryVenues, deferredQuery)}
        keyExtractor={(venue) => venue.id}
        getItemType={(venue) => (venue.featured ? "card" : "row")}
        renderItem={renderVenue}
        syncState={venueCollection}
        filterValue={category}
        query={deferredQuery}
        searchActions={clearCategoryActions}
        emptyNotice={
          <EmptyListNotice
            icon="location-outline"
            title="No places here yet."
            message="New places are added all season."
            actions={clearCategoryActions}
          />
        }
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  item: { marginTop: SPACING.sm, marginBottom: SPACING.xs },
});
