import { StyleSheet } from "react-native";
import { RADII, SHADOWS, SPACING } from "../../lib/designTokens";
import FactLine from "../guide/FactLine";
import PressableControl from "../PressableControl";
import SurfaceCard from "../SurfaceCard";

export default function VenueFactsCard({ venue, onDial }) {
  return (
    <SurfaceCard style={styles.card}>
      <FactLine
        icon="time"
        label="Opening hours"
        value={venue.hours ?? "Not listed"}
      />
      {venue.phone && (
        <PressableControl label={`Call ${venue.phone}`} onPress={onDial}>
          <FactLine
            icon="call"
            label="Phone"
            value={venue.phone}
            valueColor="accent"
          />
        </PressableControl>
      )}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: SPACING.md,
    borderRadius: RADII.panel,
    boxShadow: SHADOWS.large,
  },
});
