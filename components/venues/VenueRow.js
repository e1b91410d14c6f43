import { router } from "expo-router";
import { memo } from "react";
import { formatVenueSummary } from "../../lib/guide/venueLabels";
import { getVenueCategory } from "../../lib/venueCategories";
import CompactRow from "../CompactRow";
import MetadataLine from "../MetadataLine";

function VenueRow({ venue, distanceText, style }) {
  const category = getVenueCategory(venue.category);
  const summaryText = formatVenueSummary(venue, distanceText);

  return (
    <CompactRow
      title={venue.name}
      valueText={summaryText}
      imageUrl={venue.imageUrls[0]}
      hasChevron={false}
      fallbackIcon={category.icon}
      onPress={() => router.push(`/venues/${venue.id}`)}
      style={style}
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
          numberOfLines={2}
        />
      )}
    </CompactRow>
  );
}

export default memo(VenueRow);
