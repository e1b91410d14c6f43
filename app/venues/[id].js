import { useLocalSearchParams } from "expo-router";
import { StyleSheet } from "react-native";
import DescriptionSection from "../../components/guide/DescriptionSection";
import DetailLayout from "../../components/guide/DetailLayout";
import MissingDocumentScreen from "../../components/guide/MissingDocumentScreen";
import MetadataLine from "../../components/MetadataLine";
import OfflineNotice from "../../components/OfflineNotice";
import RoundIconButton from "../../components/RoundIconButton";
import StickyBar from "../../components/StickyBar";
import FeaturedPill from "../../components/venues/FeaturedPill";
import ShowOnMapButton from "../../components/venues/ShowOnMapButton";
import VenueEventsSection from "../../components/venues/VenueEventsSection";
import VenueFactsCard from "../../components/venues/VenueFactsCard";
import VenuePhotosSection from "../../components/venues/VenuePhotosSection";
import { useDialConfirmation } from "../../lib/hooks/useDialConfirmation";
import { useGuideCollection } from "../../lib/hooks/useGuideCollection";
import { getVenueCategory } from "../../lib/venueCategories";

export default function VenueDetailScreen() {
  const { id } = useLocalSearchParams();
  const confirmAndDial = useDialConfirmation();
  const venueCollection = useGuideCollection("venues");
  const venue = venueCollection.documentsById.get(id);

  if (!venue) {
    return (
      <MissingDocumentScreen
        title="Place"
        noun="place"
        listLabel="See all places"
        listPath="/venues"
        syncState={venueCollection}
      />
    );
  }

  function dialVenue() {
    return confirmAndDial({ label: venue.name, phone: venue.phone });
  }

  const category = getVenueCategory(venue.category);
  return (
    <DetailLayout
      title={venue.name}
      imageUrl={venue.imageUrls[0]}
      pills={venue.featured && <FeaturedPill />}
      caption={
        <MetadataLine
          icon={category.icon}
          text={category.label}
          color="onPhotoDetail"
          variant="detailMedium"
        />
      }
      footer={
        <StickyBar>
          {venue.phone && (
            <RoundIconButton
              icon="call"
              label={`Call ${venue.name}`}
              variant="outline"
              size={48}
              onPress={dialVenue}
            />
          )}
          <ShowOnMapButton venueId={venue.id} style={styles.mapButton} />
        </StickyBar>
      }
    >
      <VenueFactsCard venue={venue} onDial={dialVenue} />
      <OfflineNotice
        isOffline={venueCollection.isOffline}
        syncedAt={venueCollection.syncedAt}
      />
      <DescriptionSection description={venue.description} />
      <VenuePhotosSection venue={venue} />
      <VenueEventsSection venueId={venue.id} />
    </DetailLayout>
  );
}

const styles = StyleSheet.create({
  mapButton: { flex: 1 },
});
