import { act, cleanup, render } from "@testing-library/react-native";
import { router } from "expo-router";
import { deleteApp, getApp } from "firebase/app";
import AppRoot from "../../components/AppRoot";
import { readAccountState } from "../../dev/backend/accountState";
import {
  connectToEmulators,
  EMULATOR_FIREBASE_OPTIONS,
} from "../../dev/backend/emulatorClient";
import { storeLaunchState } from "../../dev/launchState";
import { createFirebaseClient } from "../../lib/adapters/firebaseClient";
import { createPhoneServices } from "../../lib/adapters/phoneServices";
import { setAppState } from "./appState";
import { setNetworkConnected } from "./mocks/@react-native-community/netinfo";
import { createRouteContext } from "./routeContext";
import { addTestCleanup } from "./testCleanup";
import { startTestConnection } from "./testClient";
import { waitUntil } from "./waitUntil";

function createServices(connection, overrides) {
  const firebase = connectToEmulators(
    createFirebaseClient(EMULATOR_FIREBASE_OPTIONS),
    connection,
  );
  return {
    ...createPhoneServices({
      firebase,
      mediaBaseUrl: process.env.MEDIA_BASE_URL,
    }),
    ...overrides,
  };
}

async function launchApp(services, location) {
  let pathname = null;
  const context = createRouteContext((nextPathname) => {
    pathname = nextPathname;
  });
  await render(
    <AppRoot services={services} context={context} location={location} />,
  );
  await waitUntil(() => pathname);
  return { services, getPathname: () => pathname };
}

async function closeApp() {
  await cleanup();
  await deleteApp(getApp());
}

/**
 * Renders the real routes at `location` against this worker's backend, and returns the phone's controls.
 * By default the user is a guest who has completed onboarding. `services` replaces individual services.
 */
export async function renderApp({
  user,
  location = "/",
  localSettings,
  needsOnboarding = false,
  isOffline = false,
  services: serviceOverrides,
} = {}) {
  const connection = await startTestConnection();
  const services = createServices(connection, serviceOverrides);
  addTestCleanup(closeApp);

  function setConnected(isConnected) {
    if (isConnected) connection.reconnect();
    else connection.disconnect();
    return act(() => setNetworkConnected(isConnected));
  }

  await storeLaunchState(services.firebase, {
    localSettings: {
      hasCompletedOnboarding: !needsOnboarding,
      ...localSettings,
    },
    account:
      user && (await readAccountState({ userId: user.id, email: user.email })),
  });
  if (isOffline) await setConnected(false);
  let instance = await launchApp(services, location);

  return {
    connection,
    get services() {
      return instance.services;
    },
    getPathname: () => instance.getPathname(),
    navigate: (href) => act(() => router.navigate(href)),
    goBack: () => act(() => router.back()),
    disconnect: () => setConnected(false),
    reconnect: () => setConnected(true),
    dropNextResponse: connection.dropNextResponse,
    moveToBackground: () => act(() => setAppState("background")),
    moveToForeground: () => act(() => setAppState("active")),
    /** Replaces the React tree and the Firebase client. AsyncStorage and the connection's state are kept. */
    async restart({ location: nextLocation = "/", onClosed } = {}) {
      await closeApp();
      await onClosed?.();
      instance = await launchApp(
        createServices(connection, serviceOverrides),
        nextLocation,
      );
    },
  };
}

export function waitForPathname(app, expectedPathname) {
  return waitUntil(() => expect(app.getPathname()).toBe(expectedPathname));
}
