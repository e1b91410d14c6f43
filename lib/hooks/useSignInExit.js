import { useIsFocused, useRouter } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { isStayOver } from "../../functions/domain/stay";
import { useLocalSetting } from "../contexts/LocalSettingsContext";
import { useSession } from "../contexts/SessionContext";
import { useStay } from "./useStay";

function isCurrentStay(stay) {
  return stay !== null && !isStayOver(stay, Date.now());
}

/**
 * Returns to the screen that prompted sign-in once a session starts; useSignInGate then completes the action.
 * The result, `cancelSignIn()`, returns there without the action.
 */
export function useSignInExit() {
  const router = useRouter();
  const isFocused = useIsFocused();
  const { isSignedIn } = useSession();
  const { stay, saveStay } = useStay();
  const [guestStay] = useLocalSetting("guestStay");
  const [signInIntent, saveSignInIntent] = useLocalSetting("signInIntent");
  const [, saveRequest] = useLocalSetting("requestedSignIn");
  const [hasCompletedOnboarding, saveHasCompletedOnboarding] = useLocalSetting(
    "hasCompletedOnboarding",
  );
  const returnPath = signInIntent?.returnPath ?? "/";

  const completeSignIn = useEffectEvent(() => {
    // A returning user's profile can still hold last season's stay.
    if (isCurrentStay(guestStay) && !isCurrentStay(stay)) {
      saveStay(guestStay);
    }
    saveHasCompletedOnboarding(true);
    saveRequest(null);
    router.dismissTo(returnPath);
  });

  useEffect(() => {
    if (isSignedIn && isFocused) {
      completeSignIn();
    }
  }, [isSignedIn, isFocused]);

  return function cancelSignIn() {
    saveSignInIntent(null);
    router.dismissTo(hasCompletedOnboarding ? returnPath : "/onboarding");
  };
}
