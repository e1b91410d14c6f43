import { openSettings } from "expo-linking";
import NoticeBanner from "../NoticeBanner";

/**
 * Explains why `access` (from useLocationPermission) gives no position, and offers the fix. `purpose`
 * completes the sentence: "to see where you are". Renders nothing while location is available.
 */
export default function LocationAccessNotice({ access, purpose }) {
  const { permissionStatus, canAskAgain, isServiceEnabled, requestPermission } =
    access;

  if (!isServiceEnabled) {
    return (
      <NoticeBanner
        icon="location"
        message={`Location is switched off on this phone. Switch it on ${purpose}.`}
      />
    );
  }
  if (permissionStatus === null || permissionStatus === "granted") {
    return null;
  }
  return (
    <NoticeBanner
      icon="location"
      message={`Glendi doesn't have permission to use your location. Allow it ${purpose}.`}
      actionLabel={canAskAgain ? "Allow location" : "Open Settings"}
      onActionPress={() => (canAskAgain ? requestPermission() : openSettings())}
    />
  );
}
