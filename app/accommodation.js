import { useState } from "react";
import { Keyboard, StyleSheet } from "react-native";
import * as v from "valibot";
import CurrentPositionControl from "../components/map/CurrentPositionControl";
import MapSurface from "../components/map/MapSurface";
import PillButton from "../components/PillButton";
import RoundIconButton from "../components/RoundIconButton";
import ScreenContainer from "../components/ScreenContainer";
import ScreenHeader from "../components/ScreenHeader";
import StickyBar from "../components/StickyBar";
import TextField from "../components/TextField";
import { createTextSchema } from "../functions/domain/fieldSchemas";
import { useLocalSetting } from "../lib/contexts/LocalSettingsContext";
import { useConfirmDialog } from "../lib/contexts/OverlayContext";
import { useFormExit } from "../lib/hooks/useFormExit";
import { usePalette } from "../lib/hooks/usePalette";
import { useUserLocation } from "../lib/hooks/useUserLocation";
import { ACCOMMODATION_PIN_ID, createAccommodationPin } from "../lib/mapPins";

const DEFAULT_NAME = "My hotel";

const nameSchema = createTextSchema({ minLength: 0, maxLength: 40 });

export default function AccommodationScreen() {
  const palette = usePalette();
  const requestConfirmation = useConfirmDialog();
  const [accommodationLocation, saveAccommodationLocation] = useLocalSetting(
    "accommodationLocation",
  );
  const savedName = accommodationLocation?.name ?? "";
  const [nameText, setNameText] = useState(savedName);
  const [tappedCoordinates, setTappedCoordinates] = useState(
    accommodationLocation,
  );
  const [usesCurrentPosition, setUsesCurrentPosition] = useState(false);
  const userLocation = useUserLocation({
    shouldRequestPermission: usesCurrentPosition,
  });

  const coordinates =
    (usesCurrentPosition && userLocation.coordinates) || tappedCoordinates;
  const nameResult = v.safeParse(nameSchema, nameText);
  const name = (nameResult.success && nameResult.output) || DEFAULT_NAME;
  const closeForm = useFormExit(
    nameText !== savedName || coordinates !== accommodationLocation,
  );

  function handleMapPress(nextCoordinates) {
    Keyboard.dismiss();
    setUsesCurrentPosition(false);
    setTappedCoordinates(nextCoordinates);
  }

  function saveAndClose(nextLocation) {
    saveAccommodationLocation(nextLocation);
    closeForm();
  }

  async function confirmRemoval() {
    const isConfirmed = await requestConfirmation({
      icon: "trash",
      title: "Remove this pin?",
      confirmLabel: "Remove",
      isDestructive: true,
    });
    if (isConfirmed) {
      saveAndClose(null);
    }
  }

  const header = (
    <ScreenHeader
      title="Where I'm staying"
      subtitle="Kept on this phone only"
      actions={
        accommodationLocation && (
          <RoundIconButton
            icon="trash-outline"
            label="Remove pin"
            onPress={confirmRemoval}
          />
        )
      }
    >
      <TextField
        label="Name"
        placeholder={DEFAULT_NAME}
        hint={`Tap the map to ${coordinates ? "move" : "place"} the pin.`}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
        value={nameText}
        onValueChange={setNameText}
        errorMessage={nameResult.issues?.[0].message}
      />
    </ScreenHeader>
  );
  const footer = (
    <StickyBar>
      <PillButton
        label="Save"
        isDisabled={!coordinates || !nameResult.success}
        onPress={() => saveAndClose({ ...coordinates, name })}
        style={styles.saveButton}
      />
    </StickyBar>
  );

  return (
    <ScreenContainer header={header} footer={footer} avoidsKeyboard>
      <MapSurface
        pins={
          coordinates
            ? [createAccommodationPin({ ...coordinates, name }, palette)]
            : []
        }
        selectedPinId={ACCOMMODATION_PIN_ID}
        focusCoordinates={coordinates}
        onMapPress={handleMapPress}
      >
        <CurrentPositionControl
          userLocation={userLocation}
          isRequested={usesCurrentPosition}
          onPress={() => setUsesCurrentPosition(true)}
        />
      </MapSurface>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  saveButton: { flex: 1 },
});
