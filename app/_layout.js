import { Stack } from "expo-router";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useReducedMotion } from "react-native-reanimated";
import FailedMessageNotifier from "../components/chat/FailedMessageNotifier";
import FailedMutationPrompt from "../components/FailedMutationPrompt";
import FailedUploadNotifier from "../components/gallery/FailedUploadNotifier";
import NotificationCoordinator from "../components/notifications/NotificationCoordinator";
import OverlayProvider from "../components/overlays/OverlayProvider";
import DeletedAccountCleanup from "../components/profile/DeletedAccountCleanup";
import { AppearanceProvider } from "../lib/contexts/AppearanceContext";
import { PlaybackProvider } from "../lib/contexts/PlaybackContext";
import { useNeedsOnboarding } from "../lib/hooks/useNeedsOnboarding";
import { useStackScreenOptions } from "../lib/hooks/useStackScreenOptions";

// Puts the tabs under a screen that a link or a notification opens, so that Back leads to Home.
export const unstable_settings = { anchor: "(tabs)" };

function RootStack() {
  const screenOptions = useStackScreenOptions();
  const isMotionReduced = useReducedMotion();
  const needsOnboarding = useNeedsOnboarding();
  const modalOptions = {
    presentation: "fullScreenModal",
    animation: isMotionReduced ? "fade" : "slide_from_bottom",
  };

  return (
    <Stack screenOptions={screenOptions}>
      <Stack.Screen name="(tabs)" />
      <Stack.Protected guard={needsOnboarding} redirectTo="(tabs)">
        <Stack.Screen name="onboarding" />
      </Stack.Protected>
      <Stack.Screen name="sign-in" options={modalOptions} />
      <Stack.Screen name="sign-in-link" options={modalOptions} />
      <Stack.Screen name="stay" options={modalOptions} />
      <Stack.Screen name="gallery/[id]" options={{ animation: "fade" }} />
      <Stack.Screen name="videos/[id]" options={{ animation: "fade" }} />
    </Stack>
  );
}

export default function RootStackLayout() {
  useEffect(() => {
    hideSplashScreen();
  }, []);

  return (
    <GestureHandlerRootView>
      <AppearanceProvider>
        <KeyboardProvider>
          <OverlayProvider>
            <PlaybackProvider>
              <RootStack />
            </PlaybackProvider>
            <FailedMessageNotifier />
            <FailedUploadNotifier />
            <FailedMutationPrompt />
            <DeletedAccountCleanup />
            <NotificationCoordinator />
          </OverlayProvider>
        </KeyboardProvider>
      </AppearanceProvider>
    </GestureHandlerRootView>
  );
}
