import NoticeBanner from "../NoticeBanner";

export default function SignInUnavailableNotice() {
  return (
    <NoticeBanner
      tone="error"
      icon="cloud-offline"
      title="Can't sign in right now"
      message="Check your signal and try again."
    />
  );
}
