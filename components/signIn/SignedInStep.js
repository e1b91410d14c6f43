import { useSession } from "../../lib/contexts/SessionContext";
import SignInLayout from "./SignInLayout";

export default function SignedInStep({ onClose, children }) {
  const { email } = useSession();

  return (
    <SignInLayout title="You're signed in" message={email} onClose={onClose}>
      {children}
    </SignInLayout>
  );
}
