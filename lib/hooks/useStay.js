import { useLocalSetting } from "../contexts/LocalSettingsContext";
import { useSession } from "../contexts/SessionContext";
import { useProfileUpdate } from "./useProfileUpdate";

const NO_STAY = { stayStart: null, stayEnd: null };

/** Returns the stay (or null) from the profile, or from the phone for a guest. `saveStay(null)` clears it. */
export function useStay() {
  const { isSignedIn, profile } = useSession();
  const [guestStay, saveGuestStay] = useLocalSetting("guestStay");
  const updateProfile = useProfileUpdate();
  const { stayStart, stayEnd } = profile ?? guestStay ?? NO_STAY;
  const stay = stayStart && stayEnd ? { stayStart, stayEnd } : null;

  function saveStay(nextStay) {
    return isSignedIn
      ? updateProfile(nextStay ?? NO_STAY)
      : saveGuestStay(nextStay);
  }

  return { stay, saveStay };
}
