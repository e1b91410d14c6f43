import { Accuracy, getCurrentPositionAsync } from "expo-location";
import { useState } from "react";
import { useToastMessage } from "../../lib/contexts/OverlayContext";
import { useLocationPermission } from "../../lib/hooks/useLocationPermission";
import LocationAccessNotice from "../map/LocationAccessNotice";
import PillButton from "../PillButton";

/** Reads the position once, so that the pin stays where it is when the editor walks on. */
export default function CurrentPositionButton({ onPositionRead }) {
  const showToast = useToastMessage();
  const access = useLocationPermission();
  const [wasPressed, setWasPressed] = useState(false);
  const [isReading, setIsReading] = useState(false);

  async function readPosition() {
    setIsReading(true);
    try {
      if ((await access.requestPermission()) === "granted") {
        const { coords } = await getCurrentPositionAsync({
          accuracy: Accuracy.High,
        });
        onPositionRead({ lat: coords.latitude, lon: coords.longitude });
      }
    } catch {
      showToast({
        kind: "error",
        title: "Can't find your position",
        message: "Try again outdoors, or tap the map.",
      });
    }
    setIsReading(false);
    setWasPressed(true);
  }

  return (
    <>
      <PillButton
        label="Use my position"
        icon="locate"
        variant="outline"
        isBusy={isReading}
        onPress={readPosition}
      />
      {wasPressed && (
        <LocationAccessNotice
          access={access}
          purpose="to put the pin where you are"
        />
      )}
    </>
  );
}
