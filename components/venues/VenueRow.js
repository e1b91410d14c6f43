import { router } from "expo-router";
import { memo } from "react";
import { formatVenueSummary } from "../../lib/guide/venueLabels";
import { getVenueCategory } from "../../lib/venueCategories";
import CompactRow from "../CompactRow";
import MetadataLine from "../MetadataLine";

function VenueRow({ venue, distanceText, numberOfLines = 2, ...rowProps }) {
  const category = getVenueCategory(venue.category);
  const summaryText = formatVenueSummary(venue, distanceText);

  return (
    <CompactRow
      title={venue.name}
      valueText={summaryText}
      imageUrl={venue.imageUrls[0]}
      hasChevron={false}
      numberOfLines={numberOfLines}
      fallbackIcon={category.icon}
      onPress={() => router.navigate(`/venues/${venue.id}`)}
      {...rowProps}
    >
      <MetadataLine
        icon={category.icon}
        iconColor={category.color}
        text={summaryText}
      />
      {venue.hours && (
        <MetadataLine
          icon="time-outline"
          text={venue.hours}
          numberOfLines={numberOfLines}
        />
      )}
    </CompactRow>
  );
}

export default memo(VenueRow);
