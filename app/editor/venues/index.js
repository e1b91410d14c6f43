import { useRouter } from "expo-router";
import { useState } from "react";
import CompactRow from "../../../components/CompactRow";
import EditorListScreen from "../../../components/editor/EditorListScreen";
import SearchField from "../../../components/SearchField";
import StatusPill from "../../../components/StatusPill";
import { searchVenues } from "../../../lib/guide/guideSearch";
import { selectVenues } from "../../../lib/guide/venueSelection";
import { useGuideCollection } from "../../../lib/hooks/useGuideCollection";
import { getVenueCategory } from "../../../lib/venueCategories";

function EditorVenueRow({ venue }) {
  const router = useRouter();
  const { label, icon } = getVenueCategory(venue.category);

  return (
    <CompactRow
      title={venue.name}
      subtitle={label}
      imageUrl={venue.imageUrls[0]}
      fallbackIcon={icon}
      onPress={() => router.navigate(`/editor/venues/${venue.id}`)}
    >
      {venue.featured && (
        <StatusPill label="Featured" icon="star" tone="accent" />
      )}
    </CompactRow>
  );
}

export default function EditorVenueListScreen() {
  const router = useRouter();
  const { documents: venues } = useGuideCollection("venues");
  const [query, setQuery] = useState("");

  return (
    <EditorListScreen
      collectionName="venues"
      title="Places"
      noun="place"
      documents={searchVenues(selectVenues(venues, null), query)}
      filterKey={query}
      renderItem={({ item }) => <EditorVenueRow venue={item} />}
      emptyNotice={{
        icon: "location",
        title: "No places",
        message: query
          ? "Try a different search."
          : "Tap + to add a bar, a club or a beach.",
      }}
      onCreate={() => router.navigate("/editor/venues/new")}
    >
      <SearchField
        label="Search places"
        placeholder="Search places"
        value={query}
        onValueChange={setQuery}
      />
    </EditorListScreen>
  );
}
