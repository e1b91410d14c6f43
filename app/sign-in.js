import { useNavigation } from "expo-router";
import { useEffect, useEffectEvent, useState } from "react";
import CodeStep from "../components/signIn/CodeStep";
import EmailStep from "../components/signIn/EmailStep";
import NewProfileStep from "../components/signIn/NewProfileStep";
import SignedInStep from "../components/signIn/SignedInStep";
import { useLocalSetting } from "../lib/contexts/LocalSettingsContext";
import { useSession } from "../lib/contexts/SessionContext";
import { useAuthentication } from "../lib/hooks/useAuthentication";
import { useSignInExit } from "../lib/hooks/useSignInExit";
import { useSignInRequest } from "../lib/hooks/useSignInRequest";

export default function SignInScreen() {
  const navigation = useNavigation();
  const { isSignedIn } = useSession();
  const [, saveSignInIntent] = useLocalSetting("signInIntent");
  const { pendingRequest, requestMail, clearRequest } = useSignInRequest();
  const { needsProfile, submitCredentials, createProfile } =
    useAuthentication();
  const cancelSignIn = useSignInExit();
  const [initialEmail, setInitialEmail] = useState("");

  // Android's back button removes the screen without calling cancelSignIn.
  const handleRemoval = useEffectEvent(() => {
    if (!isSignedIn) {
      saveSignInIntent(null);
    }
  });

  useEffect(() => {
    const unsubscribe = navigation.addListener("removed", () =>
      handleRemoval(),
    );
    // The router emits "removed" after this cleanup has run.
    return () => queueMicrotask(unsubscribe);
  }, [navigation]);

  function editEmail(email) {
    setInitialEmail(email);
    clearRequest();
  }

  if (isSignedIn) {
    return <SignedInStep onClose={cancelSignIn} />;
  }
  if (needsProfile) {
    return <NewProfileStep onSubmit={createProfile} onClose={cancelSignIn} />;
  }
  if (!pendingRequest) {
    return (
      <EmailStep
        initialEmail={initialEmail}
        onSubmit={requestMail}
        onClose={cancelSignIn}
      />
    );
  }
  // The key resets the code and the countdown after each new mail.
  return (
    <CodeStep
      key={pendingRequest.resendAt}
      request={pendingRequest}
      onSubmit={submitCredentials}
      onResend={requestMail}
      onEditEmail={editEmail}
      onClose={cancelSignIn}
    />
  );
}
