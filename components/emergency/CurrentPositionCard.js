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
  buildPositionMessage,
  findNearestVenue,
} from "../../lib/positionReport";
import AppText from "../AppText";
import LocationAccessNotice from "../map/LocationAccessNotice";
import PillButton from "../PillButton";
import SurfaceCard from "../SurfaceCard";

function PositionDetails({ coordinates }) {
  const { documents: venues } = useGuideCollection("venues");
  const shareText = useTextSharing();
  const nearestVenue = findNearestVenue(venues, coordinates);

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
      <PillButton
        icon="share-outline"
        label="Send my location"
        onPress={() =>
          shareText(buildPositionMessage(coordinates, nearestVenue))
        }
      />
    </SurfaceCard>
  );
}

/** `userLocation` is the result of useUserLocation. */
export default function CurrentPositionCard({ userLocation }) {
  const palette = usePalette();
  const { coordinates, isWatching } = userLocation;

  if (!isWatching) {
    return (
      <LocationAccessNotice
        access={userLocation}
        purpose="to see your coordinates and the nearest place"
      />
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
  return <PositionDetails coordinates={coordinates} />;
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md, borderRadius: RADII.tile },
  searchingCard: { flexDirection: "row", alignItems: "center" },
  searchingText: { flex: 1 },
});
