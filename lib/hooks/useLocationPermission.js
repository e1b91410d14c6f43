import {
  getForegroundPermissionsAsync,
  hasServicesEnabledAsync,
  requestForegroundPermissionsAsync,
} from "expo-location";
import { useIsFocused } from "expo-router";
import { useEffect, useState } from "react";
import { reportError } from "../reportError";
import { useForegroundEffect } from "./useForegroundEffect";

const UNKNOWN_ACCESS = {
  permissionStatus: null,
  canAskAgain: true,
  isServiceEnabled: true,
};

async function readLocationAccess() {
  const [permission, isServiceEnabled] = await Promise.all([
    getForegroundPermissionsAsync(),
    hasServicesEnabledAsync(),
  ]);
  return {
    permissionStatus: permission.status,
    canAskAgain: permission.canAskAgain,
    isServiceEnabled,
  };
}

async function requestLocationAccess() {
  await requestForegroundPermissionsAsync();
  return readLocationAccess();
}

async function resolveLocationAccess(shouldRequestPermission) {
  const access = await readLocationAccess();
  return shouldRequestPermission && access.permissionStatus === "undetermined"
    ? requestLocationAccess()
    : access;
}

/**
 * `permissionStatus` is "granted", "denied", "undetermined", or null until it is read. With
 * `shouldRequestPermission`, the system asks a user who has never been asked.
 */
export function useLocationPermission({
  shouldRequestPermission = false,
} = {}) {
  const [access, setAccess] = useState(UNKNOWN_ACCESS);
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isFocused) {
      resolveLocationAccess(shouldRequestPermission).then(
        setAccess,
        reportError,
      );
    }
  }, [isFocused, shouldRequestPermission]);

  // The user may have changed the permission in Settings.
  useForegroundEffect(() => readLocationAccess().then(setAccess, reportError));

  /** Resolves to the resulting `permissionStatus`. */
  async function requestPermission() {
    const nextAccess = await requestLocationAccess();
    setAccess(nextAccess);
    return nextAccess.permissionStatus;
  }

  return { ...access, requestPermission };
}
