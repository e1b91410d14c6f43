import { useEffect, useEffectEvent } from "react";
import { linkCredentialsSchema } from "../../functions/domain/signIn";
import { useFormState } from "../../lib/formHooks";
import { useSignInForm } from "../../lib/hooks/useSignInForm";
import AppText from "../AppText";
import NoticeBanner from "../NoticeBanner";
import SurfaceCard from "../SurfaceCard";
import CancelSignInButton from "./CancelSignInButton";
import InvalidLinkStep from "./InvalidLinkStep";
import SignInLayout from "./SignInLayout";
import SignInSubmitButton from "./SignInSubmitButton";

/**
 * Submits a link's `credentials` at once if `isRequestedByDevice`. Otherwise it asks first, because a stranger's
 * link would sign this phone in to the stranger's account.
 */
export default function LinkStep({
  credentials,
  isRequestedByDevice,
  onSubmit,
  onClose,
}) {
  const form = useSignInForm({
    schema: linkCredentialsSchema,
    defaultValues: credentials,
    errorFieldName: "linkToken",
    onSubmit,
  });
  const { errors } = useFormState({ control: form.control });
  const submitLink = useEffectEvent(form.submitForm);

  useEffect(() => {
    if (isRequestedByDevice) {
      submitLink();
    }
  }, [isRequestedByDevice]);

  if (errors.linkToken) {
    return (
      <InvalidLinkStep message={errors.linkToken.message} onClose={onClose} />
    );
  }
  return (
    <SignInLayout
      title={isRequestedByDevice ? "Signing you in" : "Is this you?"}
      message="This link signs you in with the address below."
      onClose={onClose}
    >
      <SurfaceCard>
        <AppText variant="rowTitle" align="center">
          {credentials.email}
        </AppText>
      </SurfaceCard>
      {!isRequestedByDevice && (
        <NoticeBanner message="The link wasn't asked for on this phone. Only carry on if this is your email address." />
      )}
      <SignInSubmitButton label="Sign in" form={form} />
      <CancelSignInButton onPress={onClose} />
    </SignInLayout>
  );
}
