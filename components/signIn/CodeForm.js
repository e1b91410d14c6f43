import {
  SIGN_IN_VALIDITY_MINUTES,
  codeCredentialsSchema,
} from "../../functions/domain/signIn";
import { useSignInForm } from "../../lib/hooks/useSignInForm";
import ControlledField from "../ControlledField";
import CodeField from "./CodeField";
import SignInSubmitButton from "./SignInSubmitButton";

export default function CodeForm({ email, onSubmit }) {
  const form = useSignInForm({
    schema: codeCredentialsSchema,
    defaultValues: { email, code: "" },
    errorFieldName: "code",
    onSubmit,
  });

  return (
    <>
      <ControlledField
        control={form.control}
        name="code"
        component={CodeField}
        label="Sign-in code"
        hint={`It works for ${SIGN_IN_VALIDITY_MINUTES} minutes. Can't see it? Check your spam.`}
        onComplete={form.submitForm}
      />
      <SignInSubmitButton label="Sign in" form={form} />
    </>
  );
}
