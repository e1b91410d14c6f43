import { Image } from "expo-image";
import { useRouter } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { deleteUserAccount } from "../api/account";
import { useLocalSetting } from "../contexts/LocalSettingsContext";
import { useToastMessage } from "../contexts/OverlayContext";
import { useServices } from "../contexts/ServicesContext";
import { useSession, useSessionActions } from "../contexts/SessionContext";
import { getErrorMessage } from "../errorMessages";
import { reportError } from "../reportError";

/** Returns the function that removes the personal data that a sign-out leaves on the phone. */
function usePersonalDataRemoval() {
  const [, saveGuestDisplayName] = useLocalSetting("guestDisplayName");
  const [, saveGuestStay] = useLocalSetting("guestStay");
  const [, saveAccommodationLocation] = useLocalSetting(
    "accommodationLocation",
  );

  return function removePersonalData() {
    saveGuestDisplayName("");
    saveGuestStay(null);
    saveAccommodationLocation(null);
    Image.clearDiskCache().catch(reportError);
  };
}

/** `requestDeletion({ shouldDeleteMessages })` deletes the account, clears the phone and returns to Home. */
export function useAccountDeletion() {
  const router = useRouter();
  const { firebase } = useServices();
  const { isSignedIn } = useSession();
  const { endSession } = useSessionActions();
  const showToast = useToastMessage();
  const removePersonalData = usePersonalDataRemoval();
  const [isRequested, setIsRequested] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);

  const handleSessionEnd = useEffectEvent(() => {
    if (isRequested) {
      removePersonalData();
      showToast({ kind: "success", title: "Your account has been deleted" });
    }
    router.dismissTo("/");
  });

  // The profile listener ends the session too, so this also runs if the callable's response is lost.
  useEffect(() => {
    if (!isSignedIn) {
      handleSessionEnd();
    }
  }, [isSignedIn]);

  async function requestDeletion(options) {
    setIsRequested(true);
    setErrorMessage(null);
    try {
      await deleteUserAccount(firebase, options);
      await endSession().catch(reportError);
    } catch (error) {
      setErrorMessage(getErrorMessage(error));
    }
  }

  return {
    requestDeletion,
    isDeleting: isRequested && errorMessage === null,
    errorMessage,
  };
}
