import { router } from "expo-router";
import { ScrollView, StyleSheet } from "react-native";
import AccommodationRow from "../components/emergency/AccommodationRow";
import CurrentPositionCard from "../components/emergency/CurrentPositionCard";
import EmergencyCallButton from "../components/emergency/EmergencyCallButton";
import ServiceCallTiles from "../components/emergency/ServiceCallTiles";
import GroupLabel from "../components/GroupLabel";
import PillButton from "../components/PillButton";
import ScreenContainer from "../components/ScreenContainer";
import ScreenHeader from "../components/ScreenHeader";
import { SPACING } from "../lib/designTokens";
import { useUserLocation } from "../lib/hooks/useUserLocation";

export default function EmergencyAssistanceScreen() {
  // The permission is not requested on opening, because its dialog would cover the call buttons.
  const userLocation = useUserLocation();

  return (
    <ScreenContainer
      header={<ScreenHeader title="Help" subtitle="Works without internet" />}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <EmergencyCallButton />
        <ServiceCallTiles />
        <GroupLabel style={styles.label}>Where I am</GroupLabel>
        <CurrentPositionCard userLocation={userLocation} />
        <GroupLabel style={styles.label}>{"Where I'm staying"}</GroupLabel>
        <AccommodationRow coordinates={userLocation.coordinates} />
        <PillButton
          variant="text"
          label="All useful numbers"
          onPress={() => router.navigate("/useful-numbers")}
        />
      </ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.lg },
  label: { marginTop: SPACING.md },
});
