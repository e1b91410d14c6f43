import {
  SIGN_IN_CODE_LENGTH,
  signInRequestSchema,
} from "../../functions/domain/signIn";
import { useSignInForm } from "../../lib/hooks/useSignInForm";
import ControlledField from "../ControlledField";
import PillButton from "../PillButton";
import TextField from "../TextField";
import LegalLinks from "./LegalLinks";
import SignInLayout from "./SignInLayout";
import SignInUnavailableNotice from "./SignInUnavailableNotice";

export default function EmailStep({ initialEmail, onSubmit, onClose }) {
  const { control, submitForm, isSubmitting, isUnavailable } = useSignInForm({
    schema: signInRequestSchema,
    defaultValues: { email: initialEmail },
    errorFieldName: "email",
    onSubmit: ({ email }) => onSubmit(email),
  });

  return (
    <SignInLayout
      title="Join the party"
      message="Sign in to say you're going, chat and share your photos."
      onClose={onClose}
    >
      <ControlledField
        control={control}
        name="email"
        component={TextField}
        label="Email address"
        hint={`New or returning, we'll send you a ${SIGN_IN_CODE_LENGTH}-digit code. No password needed.`}
        icon="mail-outline"
        placeholder="name@example.com"
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={submitForm}
      />
      {isUnavailable && <SignInUnavailableNotice />}
      <PillButton
        label="Email me a code"
        size="large"
        isBusy={isSubmitting}
        onPress={submitForm}
      />
      <PillButton
        label="Continue as a guest"
        variant="outline"
        size="large"
        onPress={onClose}
      />
      <LegalLinks />
    </SignInLayout>
  );
}
