import { useMemo } from "react";
import { StyleSheet, View } from "react-native";
import {
  formatCoordinates,
  parseCoordinates,
} from "../../functions/domain/coordinates";
import { RESORT } from "../../functions/domain/resort";
import { useServices } from "../../lib/contexts/ServicesContext";
import { RADII, SPACING } from "../../lib/designTokens";
import { usePalette } from "../../lib/hooks/usePalette";
import TextField from "../TextField";
import CurrentPositionButton from "./CurrentPositionButton";
import DistantPointNotice from "./DistantPointNotice";

const PIN_ID = "venue";

/** `value` is text. A tap on the map and the current position both write coordinates into it. */
export default function CoordinatesField({
  value,
  onValueChange,
  ...fieldProps
}) {
  const { MapCanvas } = useServices();
  const palette = usePalette();
  // MapCanvas moves its camera whenever the identity of `focusCoordinates` changes.
  const coordinates = useMemo(() => parseCoordinates(value), [value]);
  const pins = coordinates
    ? [
        {
          ...coordinates,
          id: PIN_ID,
          color: palette.accentFill,
          icon: "location",
          label: "This place",
        },
      ]
    : [];

  function setCoordinates(nextCoordinates) {
    onValueChange(formatCoordinates(nextCoordinates));
  }

  return (
    <View style={styles.field}>
      <TextField
        icon="navigate-outline"
        placeholder={formatCoordinates(RESORT.center)}
        hint="Tap the map, or type or paste from a map app."
        keyboardType="numbers-and-punctuation"
        autoCapitalize="none"
        autoCorrect={false}
        value={value}
        onValueChange={onValueChange}
        {...fieldProps}
      />
      {coordinates && (
        <DistantPointNotice coordinates={coordinates} onSwap={setCoordinates} />
      )}
      <View style={styles.mapFrame}>
        <MapCanvas
          pins={pins}
          selectedPinId={PIN_ID}
          focusCoordinates={coordinates}
          onMapPress={setCoordinates}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <CurrentPositionButton onPositionRead={setCoordinates} />
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm },
  mapFrame: { height: 220, borderRadius: RADII.card, overflow: "hidden" },
});
