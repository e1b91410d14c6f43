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
  const [guestStay, saveGuestStay] = useLocalSetting("guestStay");
  const [, saveGuestDisplayName] = useLocalSetting("guestDisplayName");
  const [signInIntent, saveSignInIntent] = useLocalSetting("signInIntent");
  const [, saveRequest] = useLocalSetting("requestedSignIn");
  const [, saveClientId] = useLocalSetting("signInClientId");
  const [, saveHasCompletedOnboarding] = useLocalSetting(
    "hasCompletedOnboarding",
  );
  const returnPath = signInIntent?.returnPath ?? "/";

  const completeSignIn = useEffectEvent(() => {
    // A returning user's profile can still hold last season's stay.
    if (isCurrentStay(guestStay) && !isCurrentStay(stay)) {
      saveStay(guestStay);
    }
    // They belong to this account now, and must not carry over to the next one on this phone.
    saveGuestStay(null);
    saveGuestDisplayName("");
    saveHasCompletedOnboarding(true);
    saveRequest(null);
    saveClientId(null);
    router.dismissTo(returnPath);
  });

  useEffect(() => {
    if (isSignedIn && isFocused) {
      completeSignIn();
    }
  }, [isSignedIn, isFocused]);

  return function cancelSignIn() {
    saveSignInIntent(null);
    router.dismissTo(returnPath);
  };
}
