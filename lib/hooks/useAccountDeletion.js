import { useRouter } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import { deleteUserAccount } from "../api/account";
import { useLocalSetting } from "../contexts/LocalSettingsContext";
import { useToastMessage } from "../contexts/OverlayContext";
import { useServices } from "../contexts/ServicesContext";
import { useSession, useSessionActions } from "../contexts/SessionContext";
import { getErrorMessage } from "../errorMessages";
import { reportError } from "../reportError";

/**
 * `requestDeletion({ shouldDeleteMessages })` deletes the account and returns to Home. DeletedAccountCleanup reads
 * the `deletingUserId` setting and clears the phone.
 */
export function useAccountDeletion() {
  const router = useRouter();
  const { firebase } = useServices();
  const { isSignedIn, userId } = useSession();
  const { endSession } = useSessionActions();
  const showToast = useToastMessage();
  const [, saveDeletingUserId] = useLocalSetting("deletingUserId");
  const [requestedUserId, setRequestedUserId] = useState(null);
  const [errorMessage, setErrorMessage] = useState(null);

  const handleSessionEnd = useEffectEvent(() => {
    if (requestedUserId) {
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
    setRequestedUserId(userId);
    setErrorMessage(null);
    await saveDeletingUserId(userId);
    try {
      await deleteUserAccount(firebase, options);
      await endSession().catch(reportError);
    } catch (error) {
      // `deletingUserId` stays set, because the server may have received the request. useSignOut resets it.
      setErrorMessage(getErrorMessage(error));
    }
  }

  return {
    requestDeletion,
    isDeleting: requestedUserId !== null && errorMessage === null,
    errorMessage,
  };
}
