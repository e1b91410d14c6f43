import { router } from "expo-router";
import { useSession } from "../../lib/contexts/SessionContext";
import { useSignInGate } from "../../lib/hooks/useSignInGate";
import CompactRow from "../CompactRow";
import PillButton from "../PillButton";
import UserAvatar from "../UserAvatar";

export default function AccountCard({ style }) {
  const { isSignedIn, profile } = useSession();
  const openSignIn = useSignInGate("viewAccount");

  return (
    <CompactRow
      accessibilityLabel="Profile"
      title={isSignedIn ? profile.displayName : "Profile"}
      subtitle={isSignedIn ? "Profile and settings" : "Dates and settings"}
      leading={
        <UserAvatar
          displayName={profile?.displayName}
          avatarUrl={profile?.avatarUrl}
          size={52}
        />
      }
      trailing={
        !isSignedIn && (
          <PillButton label="Sign in" size="small" onPress={openSignIn} />
        )
      }
      onPress={() => router.navigate("/profile")}
      style={style}
    />
  );
}
