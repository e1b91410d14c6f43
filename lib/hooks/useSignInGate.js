import { router, useIsFocused, usePathname } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useLocalSetting } from "../contexts/LocalSettingsContext";
import { useSession } from "../contexts/SessionContext";

/**
 * Returns a press handler that runs `onSignedIn`, after sign-in if the user is a guest. The intent is
 * stored, because the system can end the app while the user reads their mail. `actionName` must be
 * unique on its screen.
 */
export function useSignInGate(actionName, onSignedIn) {
  const { isSignedIn } = useSession();
  const [signInIntent, saveSignInIntent] = useLocalSetting("signInIntent");
  const pathname = usePathname();
  const isFocused = useIsFocused();
  const isOwnIntent =
    signInIntent?.returnPath === pathname &&
    signInIntent.actionName === actionName;

  const completeIntent = useEffectEvent(() => {
    saveSignInIntent(null);
    onSignedIn?.();
  });

  useEffect(() => {
    if (isSignedIn && isFocused && isOwnIntent) {
      completeIntent();
    }
  }, [isSignedIn, isFocused, isOwnIntent]);

  return function handlePress() {
    if (isSignedIn) {
      onSignedIn?.();
    } else {
      saveSignInIntent({ returnPath: pathname, actionName });
      router.navigate("/sign-in");
    }
  };
}
