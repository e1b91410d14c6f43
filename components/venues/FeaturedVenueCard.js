import { router } from "expo-router";
import { memo } from "react";
import { formatVenueSummary } from "../../lib/guide/venueLabels";
import { getVenueCategory } from "../../lib/venueCategories";
import AppText from "../AppText";
import PhotoCard from "../guide/PhotoCard";
import MetadataLine from "../MetadataLine";
import FeaturedPill from "./FeaturedPill";

function FeaturedVenueCard({ venue, distanceText, isCompact = false, style }) {
  const { icon } = getVenueCategory(venue.category);
  const summaryText = formatVenueSummary(venue, distanceText);

  return (
    <PhotoCard
      label={venue.name}
      aria-valuetext={`Featured, ${summaryText}`}
      imageUrl={venue.imageUrls[0]}
      minHeight={isCompact ? 175 : 216}
      pills={!isCompact && <FeaturedPill />}
      onPress={() => router.navigate(`/venues/${venue.id}`)}
      style={style}
    >
      <AppText
        variant={isCompact ? "rowTitle" : "heading"}
        color="onPhoto"
        numberOfLines={2}
      >
        {venue.name}
      </AppText>
      <MetadataLine
        icon={icon}
        text={summaryText}
        color="onPhotoDetail"
        variant="detailMedium"
      />
    </PhotoCard>
  );
}

export default memo(FeaturedVenueCard);
