import NoticeBanner from "../NoticeBanner";
import PillButton from "../PillButton";

/** Submits `form`, the result of useSignInForm, and shows a notice if the last attempt met a fault. */
export default function SignInSubmitButton({ label, form }) {
  return (
    <>
      {form.isUnavailable && (
        <NoticeBanner
          tone="error"
          icon="cloud-offline"
          title="Can't sign in right now"
          message="Check your signal and try again."
        />
      )}
      <PillButton
        label={label}
        size="large"
        isBusy={form.isSubmitting}
        onPress={form.submitForm}
      />
    </>
  );
}
