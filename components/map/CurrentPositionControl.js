import { StyleSheet } from "react-native";
import { SHADOWS } from "../../lib/designTokens";
import PillButton from "../PillButton";
import ApproximateFixNotice from "./ApproximateFixNotice";
import LocationAccessNotice from "./LocationAccessNotice";

/** The button that puts a pin at `userLocation`. Once `isRequested`, the reason that it cannot do so replaces it. */
export default function CurrentPositionControl({
  userLocation,
  isRequested,
  onPress,
}) {
  const { coordinates, approximateFix, isWatching } = userLocation;

  if (isRequested && !isWatching) {
    return (
      <LocationAccessNotice
        access={userLocation}
        purpose="to place the pin where you are"
      />
    );
  }
  if (isRequested && approximateFix) {
    return (
      <ApproximateFixNotice accuracyMeters={approximateFix.accuracyMeters} />
    );
  }
  return (
    <PillButton
      variant="control"
      icon="locate"
      label="Use my position"
      isBusy={isRequested && !coordinates}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "center", boxShadow: SHADOWS.large },
});
