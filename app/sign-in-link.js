import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import * as v from "valibot";
import AppText from "../components/AppText";
import PillButton from "../components/PillButton";
import InvalidLinkStep from "../components/signIn/InvalidLinkStep";
import LinkStep from "../components/signIn/LinkStep";
import NewProfileStep from "../components/signIn/NewProfileStep";
import SignedInStep from "../components/signIn/SignedInStep";
import { linkCredentialsSchema } from "../functions/domain/signIn";
import { useSession } from "../lib/contexts/SessionContext";
import { useAuthentication } from "../lib/hooks/useAuthentication";
import { useBackNavigation } from "../lib/hooks/useBackNavigation";
import { useSignInExit } from "../lib/hooks/useSignInExit";
import { useSignInRequest } from "../lib/hooks/useSignInRequest";

/** Returns `{ email, linkToken }`, or null if the link is incomplete. */
function parseLinkCredentials({ email, linkToken }) {
  // expo-router decodes a deep link's query twice, which turns the "+" of an address into a space.
  const result = v.safeParse(linkCredentialsSchema, {
    email: String(email).replaceAll(" ", "+"),
    linkToken,
  });
  return result.success ? result.output : null;
}

function GuestLinkFlow() {
  const credentials = parseLinkCredentials(useLocalSearchParams());
  const { isSignedIn } = useSession();
  const { pendingRequest } = useSignInRequest();
  const { needsProfile, submitCredentials, createProfile } =
    useAuthentication();
  const cancelSignIn = useSignInExit();

  if (isSignedIn) {
    return <SignedInStep onClose={cancelSignIn} />;
  }
  if (needsProfile) {
    return <NewProfileStep onSubmit={createProfile} onClose={cancelSignIn} />;
  }
  if (!credentials) {
    return (
      <InvalidLinkStep
        message="Part of it is missing. Ask for a new one."
        onClose={cancelSignIn}
      />
    );
  }
  return (
    <LinkStep
      key={credentials.linkToken}
      credentials={credentials}
      isRequestedByDevice={pendingRequest?.email === credentials.email}
      onSubmit={submitCredentials}
      onClose={cancelSignIn}
    />
  );
}

/** A link never replaces an open session, which would discard that account's unsent items. */
export default function SignInLinkScreen() {
  const navigateBack = useBackNavigation();
  const [wasSignedIn] = useState(useSession().isSignedIn);

  if (!wasSignedIn) {
    return <GuestLinkFlow />;
  }
  return (
    <SignedInStep onClose={navigateBack}>
      <AppText color="secondaryText">
        To use another account, sign out in Profile, then tap the link again.
      </AppText>
      <PillButton label="Carry on" size="large" onPress={navigateBack} />
    </SignedInStep>
  );
}
