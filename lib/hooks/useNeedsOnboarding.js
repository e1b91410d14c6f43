import { useLocalSetting } from "../contexts/LocalSettingsContext";
import { useAccountState } from "../contexts/SessionContext";

/** A user whom a mailed link signs in on a first launch skips onboarding. */
export function useNeedsOnboarding() {
  const [hasCompletedOnboarding] = useLocalSetting("hasCompletedOnboarding");
  const isSignedIn = useAccountState() !== null;
  return !hasCompletedOnboarding && !isSignedIn;
}
