import { router, useIsFocused, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { StyleSheet } from "react-native";
import AccommodationPinCard from "../components/map/AccommodationPinCard";
import LocationAccessNotice from "../components/map/LocationAccessNotice";
import MapSurface from "../components/map/MapSurface";
import VenuePinCard from "../components/map/VenuePinCard";
import OfflineNotice from "../components/OfflineNotice";
import RoundIconButton from "../components/RoundIconButton";
import ScreenContainer from "../components/ScreenContainer";
import ScreenHeader from "../components/ScreenHeader";
import VenueCategoryChips from "../components/venues/VenueCategoryChips";
import { useLocalSetting } from "../lib/contexts/LocalSettingsContext";
import { SHADOWS } from "../lib/designTokens";
import { useGuideCollection } from "../lib/hooks/useGuideCollection";
import { usePalette } from "../lib/hooks/usePalette";
import { useUserLocation } from "../lib/hooks/useUserLocation";
import {
  ACCOMMODATION_PIN_ID,
  createAccommodationPin,
  createVenuePin,
} from "../lib/mapPins";

export default function MapScreen() {
  const { venueId, showsAccommodation } = useLocalSearchParams();
  const palette = usePalette();
  const isFocused = useIsFocused();
  const venues = useGuideCollection("venues");
  const [accommodationLocation] = useLocalSetting("accommodationLocation");
  const userLocation = useUserLocation({ shouldRequestPermission: true });
  const [category, setCategory] = useState(null);
  const [selectedPinId, setSelectedPinId] = useState(
    showsAccommodation ? ACCOMMODATION_PIN_ID : venueId,
  );
  const [centeredCoordinates, setCenteredCoordinates] = useState(null);

  const visibleVenues = venues.documents.filter(
    (venue) => category === null || venue.category === category,
  );
  const accommodationPins = accommodationLocation
    ? [createAccommodationPin(accommodationLocation, palette)]
    : [];
  const selectedVenue = visibleVenues.find(
    (venue) => venue.id === selectedPinId,
  );
  const selectedAccommodation =
    selectedPinId === ACCOMMODATION_PIN_ID ? accommodationLocation : null;
  const selectedLocation = selectedVenue ?? selectedAccommodation;
  const userFix = userLocation.coordinates ?? userLocation.approximateFix;

  function selectPin(pinId) {
    setSelectedPinId(pinId);
    setCenteredCoordinates(null);
  }

  function showAccommodation() {
    selectPin(ACCOMMODATION_PIN_ID);
    if (!accommodationLocation) {
      router.navigate("/accommodation");
    }
  }

  function centerOnUser() {
    setSelectedPinId(null);
    // A new object moves the camera again, even if the user has not moved.
    setCenteredCoordinates({ ...userFix });
  }

  const header = (
    <ScreenHeader
      title="Map"
      actions={
        <RoundIconButton
          icon="bed"
          label="Where I'm staying"
          onPress={showAccommodation}
        />
      }
    >
      <VenueCategoryChips value={category} onValueChange={setCategory} />
    </ScreenHeader>
  );

  return (
    <ScreenContainer header={header}>
      <MapSurface
        pins={[...visibleVenues.map(createVenuePin), ...accommodationPins]}
        selectedPinId={selectedPinId}
        focusCoordinates={selectedLocation ?? centeredCoordinates}
        showsUserLocation={
          isFocused && userLocation.permissionStatus === "granted"
        }
        onPinPress={selectPin}
        onMapPress={() => selectPin(null)}
      >
        {userFix && (
          <RoundIconButton
            icon="locate"
            label="Show my position"
            onPress={centerOnUser}
            style={styles.locateButton}
          />
        )}
        {/* A card replaces the notices, because on a small phone both together would cover the selected pin. */}
        {!selectedLocation && (
          <>
            <LocationAccessNotice
              access={userLocation}
              purpose="to see yourself on the map"
            />
            <OfflineNotice
              isOffline={venues.isOffline}
              syncedAt={venues.syncedAt}
            />
          </>
        )}
        {selectedVenue && (
          <VenuePinCard
            venue={selectedVenue}
            coordinates={userLocation.coordinates}
          />
        )}
        {selectedAccommodation && (
          <AccommodationPinCard
            accommodationLocation={selectedAccommodation}
            coordinates={userLocation.coordinates}
          />
        )}
      </MapSurface>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  locateButton: { alignSelf: "flex-end", boxShadow: SHADOWS.large },
});
