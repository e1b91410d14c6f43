import {
  SIGN_IN_VALIDITY_MINUTES,
  codeCredentialsSchema,
} from "../../functions/domain/signIn";
import { useSignInForm } from "../../lib/hooks/useSignInForm";
import ControlledField from "../ControlledField";
import PillButton from "../PillButton";
import CodeField from "./CodeField";
import SignInUnavailableNotice from "./SignInUnavailableNotice";

export default function CodeForm({ email, onSubmit }) {
  const { control, submitForm, isSubmitting, isUnavailable } = useSignInForm({
    schema: codeCredentialsSchema,
    defaultValues: { email, code: "" },
    errorFieldName: "code",
    onSubmit,
  });

  return (
    <>
      <ControlledField
        control={control}
        name="code"
        component={CodeField}
        label="Sign-in code"
        hint={`It works for ${SIGN_IN_VALIDITY_MINUTES} minutes. Can't see it? Check your spam.`}
        onComplete={submitForm}
      />
      {isUnavailable && <SignInUnavailableNotice />}
      <PillButton
        label="Sign in"
        size="large"
        isBusy={isSubmitting}
        onPress={submitForm}
      />
    </>
  );
}
