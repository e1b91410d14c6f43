import { Accuracy, watchPositionAsync } from "expo-location";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { reportError } from "../reportError";
import { useLocationPermission } from "./useLocationPermission";

const WATCH_OPTIONS = {
  accuracy: Accuracy.High,
  distanceInterval: 5,
  // Declining Android's "improve accuracy" dialog would reject the watch, although GPS alone works.
  mayShowUserSettingsDialog: false,
};

/** GPS and Wi-Fi fixes are within this. A cell fix, or any fix without the "precise" permission, can be kilometres out. */
const MAX_PRECISE_ACCURACY_METERS = 150;
const NO_FIX = { coordinates: null, approximateFix: null };

function classifyFix({ latitude: lat, longitude: lon, accuracy }) {
  return accuracy > MAX_PRECISE_ACCURACY_METERS
    ? { ...NO_FIX, approximateFix: { lat, lon, accuracyMeters: accuracy } }
    : { ...NO_FIX, coordinates: { lat, lon } };
}

/**
 * Returns useLocationPermission's fields, `isWatching`, and the latest fix: as `coordinates` if it is precise enough
 * for distances within the resort, otherwise as `approximateFix`. The position is read only while the screen is focused.
 */
export function useUserLocation(options) {
  const permission = useLocationPermission(options);
  const [fix, setFix] = useState(NO_FIX);
  const isWatching =
    useIsFocused() &&
    permission.permissionStatus === "granted" &&
    permission.isServiceEnabled;

  useEffect(() => {
    if (!isWatching) {
      return undefined;
    }
    const subscriptionPromise = watchPositionAsync(
      WATCH_OPTIONS,
      ({ coords }) => setFix(classifyFix(coords)),
    ).catch(reportError);

    return () => {
      subscriptionPromise.then((subscription) => subscription?.remove());
      // The user may be somewhere else by the time the screen is shown again.
      setFix(NO_FIX);
    };
  }, [isWatching]);

  return { ...permission, ...fix, isWatching };
}
