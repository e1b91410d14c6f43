import { router } from "expo-router";
import { StyleSheet } from "react-native";
import { RESORT } from "../../functions/domain/resort";
import { selectFeaturedVenues } from "../../lib/guide/venueSelection";
import { useGuideCollection } from "../../lib/hooks/useGuideCollection";
import CardCarousel from "../guide/CardCarousel";
import SectionHeading from "../SectionHeading";
import FeaturedVenueCard from "../venues/FeaturedVenueCard";

const CARD_WIDTH = 230;

export default function FeaturedVenuesSection() {
  const venues = selectFeaturedVenues(useGuideCollection("venues").documents);

  if (venues.length === 0) {
    return null;
  }
  return (
    <>
      <SectionHeading
        title="Featured places"
        subtitle={`The best of ${RESORT.name}`}
        onLinkPress={() => router.navigate("/venues")}
      />
      <CardCarousel cardWidth={CARD_WIDTH}>
        {venues.map((venue) => (
          <FeaturedVenueCard
            key={venue.id}
            isCompact
            venue={venue}
            style={styles.card}
          />
        ))}
      </CardCarousel>
    </>
  );
}

const styles = StyleSheet.create({
  card: { width: CARD_WIDTH },
});
