import { useRouter } from "expo-router";
import PillButton from "../PillButton";
import CancelSignInButton from "./CancelSignInButton";
import SignInLayout from "./SignInLayout";

export default function InvalidLinkStep({ message, onClose }) {
  const router = useRouter();

  return (
    <SignInLayout
      title="That link didn't work"
      message={message}
      onClose={onClose}
    >
      <PillButton
        label="Get a new email"
        size="large"
        onPress={() => router.dismissTo("/sign-in")}
      />
      <CancelSignInButton onPress={onClose} />
    </SignInLayout>
  );
}
