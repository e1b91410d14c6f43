import AppText from "../AppText";
import NoticeBanner from "../NoticeBanner";
import PillButton from "../PillButton";
import CodeForm from "./CodeForm";
import ResendButton from "./ResendButton";
import SignInLayout from "./SignInLayout";

/** `request` is the `pendingRequest` of useSignInRequest. */
export default function CodeStep({
  request,
  onSubmit,
  onResend,
  onEditEmail,
  onClose,
}) {
  const { email, isMailSent, isCodeIncluded, resendAt } = request;

  return (
    <SignInLayout
      title="Check your email"
      message={
        isCodeIncluded
          ? "Type the code, or tap the link in the email."
          : "Tap the link in the email on this phone."
      }
      onClose={onClose}
    >
      <AppText color="secondaryText">
        {isMailSent ? "We sent it to " : "Use the latest one we sent to "}
        <AppText variant="bodyBold" color="accent">
          {email}
        </AppText>
      </AppText>
      {isCodeIncluded ? (
        <CodeForm email={email} onSubmit={onSubmit} />
      ) : (
        <NoticeBanner
          icon="shield-checkmark"
          message="A lot of codes were sent to this address today, so this email has only a link."
        />
      )}
      <ResendButton resendAt={resendAt} onResend={() => onResend(email)} />
      <PillButton
        label="Use a different email"
        variant="text"
        onPress={() => onEditEmail(email)}
      />
    </SignInLayout>
  );
}
