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

/**
 * Returns useLocationPermission's fields, `isWatching` and `coordinates`, which is null until there is a fix.
 * The position is read only while the screen is focused.
 */
export function useUserLocation(options) {
  const permission = useLocationPermission(options);
  const [coordinates, setCoordinates] = useState(null);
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
      ({ coords }) =>
        setCoordinates({ lat: coords.latitude, lon: coords.longitude }),
    ).catch(reportError);

    return () => {
      subscriptionPromise.then((subscription) => subscription?.remove());
      // The user may be somewhere else by the time the screen is shown again.
      setCoordinates(null);
    };
  }, [isWatching]);

  return { ...permission, isWatching, coordinates };
}
