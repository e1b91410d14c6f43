import {
  SIGN_IN_CODE_LENGTH,
  signInRequestSchema,
} from "../../functions/domain/signIn";
import { useSignInForm } from "../../lib/hooks/useSignInForm";
import ControlledField from "../ControlledField";
import TextField from "../TextField";
import CancelSignInButton from "./CancelSignInButton";
import LegalLinks from "./LegalLinks";
import SignInLayout from "./SignInLayout";
import SignInSubmitButton from "./SignInSubmitButton";

export default function EmailStep({ initialEmail, onSubmit, onClose }) {
  const form = useSignInForm({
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
        control={form.control}
        name="email"
        component={TextField}
        label="Email address"
        hint={`We'll send you a ${SIGN_IN_CODE_LENGTH}-digit code. No password needed.`}
        icon="mail-outline"
        placeholder="name@example.com"
        keyboardType="email-address"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={form.submitForm}
      />
      <SignInSubmitButton label="Email me a code" form={form} />
      <CancelSignInButton onPress={onClose} />
      <LegalLinks />
    </SignInLayout>
  );
}
