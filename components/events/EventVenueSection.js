import DetailSection from "../guide/DetailSection";
import ShowOnMapButton from "../venues/ShowOnMapButton";
import VenueRow from "../venues/VenueRow";

export default function EventVenueSection({ venue }) {
  return (
    <DetailSection title="Where">
      <VenueRow venue={venue} />
      <ShowOnMapButton venueId={venue.id} variant="outline" />
    </DetailSection>
  );
}
