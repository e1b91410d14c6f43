import { ActivityIndicator, StyleSheet, View } from "react-native";
import { formatCoordinates } from "../../functions/domain/coordinates";
import { getDistanceMeters } from "../../functions/domain/geography";
import { RESORT } from "../../functions/domain/resort";
import { RADII, SPACING } from "../../lib/designTokens";
import { useGuideCollection } from "../../lib/hooks/useGuideCollection";
import { usePalette } from "../../lib/hooks/usePalette";
import { useTextSharing } from "../../lib/hooks/useTextSharing";
import {
  formatDistance,
  formatRelativePosition,
} from "../../lib/locationLabels";
import {
  buildApproximatePositionMessage,
  buildPositionMessage,
  findNearestVenue,
} from "../../lib/positionReport";
import AppText from "../AppText";
import ApproximateFixNotice from "../map/ApproximateFixNotice";
import LocationAccessNotice from "../map/LocationAccessNotice";
import PillButton from "../PillButton";
import SurfaceCard from "../SurfaceCard";

function PositionCard({ coordinates, shareMessage, children }) {
  const shareText = useTextSharing();

  return (
    <SurfaceCard style={styles.card}>
      <View>
        <AppText variant="detail" color="secondaryText">
          Read out these coordinates
        </AppText>
        <AppText selectable variant="tabTitle">
          {formatCoordinates(coordinates)}
        </AppText>
      </View>
      {children}
      <PillButton
        icon="share-outline"
        label="Send my location"
        onPress={() => shareText(shareMessage)}
      />
    </SurfaceCard>
  );
}

function PrecisePositionCard({ coordinates }) {
  const { documents: venues } = useGuideCollection("venues");
  const nearestVenue = findNearestVenue(venues, coordinates);

  return (
    <PositionCard
      coordinates={coordinates}
      shareMessage={buildPositionMessage(coordinates, nearestVenue)}
    >
      {nearestVenue ? (
        <View>
          <AppText variant="detail" color="secondaryText">
            {`Nearest place, ${formatDistance(getDistanceMeters(coordinates, nearestVenue))} away`}
          </AppText>
          <AppText variant="tabTitle" color="accent">
            {nearestVenue.name}
          </AppText>
        </View>
      ) : (
        <AppText variant="figure">{`You're ${formatRelativePosition(RESORT.center, coordinates)} of the centre of ${RESORT.name}.`}</AppText>
      )}
    </PositionCard>
  );
}

/** `userLocation` is the result of useUserLocation. */
export default function CurrentPositionCard({ userLocation }) {
  const palette = usePalette();
  const { coordinates, approximateFix, isWatching } = userLocation;

  if (!isWatching) {
    return (
      <LocationAccessNotice
        access={userLocation}
        purpose="to see your coordinates and the nearest place"
      />
    );
  }
  if (approximateFix) {
    return (
      <PositionCard
        coordinates={approximateFix}
        shareMessage={buildApproximatePositionMessage(approximateFix)}
      >
        <ApproximateFixNotice accuracyMeters={approximateFix.accuracyMeters} />
      </PositionCard>
    );
  }
  if (!coordinates) {
    return (
      <SurfaceCard style={[styles.card, styles.searchingCard]}>
        <ActivityIndicator aria-hidden color={palette.accent} />
        <AppText style={styles.searchingText}>
          Finding your position. This is quicker outdoors.
        </AppText>
      </SurfaceCard>
    );
  }
  return <PrecisePositionCard coordinates={coordinates} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, borderRadius: RADII.tile },
  searchingCard: { flexDirection: "row", alignItems: "center" },
  searchingText: { flex: 1 },
});
