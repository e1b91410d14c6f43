import { useRouter } from "expo-router";
import { useSignOut } from "../../lib/hooks/useSignOut";
import MenuGroup from "../MenuGroup";
import MenuRow from "../MenuRow";

export default function AccountGroup() {
  const router = useRouter();
  const confirmAndSignOut = useSignOut();

  return (
    <MenuGroup title="Account">
      <MenuRow
        icon="trash"
        iconColor="secondaryText"
        title="Delete account"
        onPress={() => router.navigate("/profile/delete-account")}
      />
      <MenuRow
        isDestructive
        icon="log-out"
        title="Sign out"
        trailing={false}
        onPress={confirmAndSignOut}
      />
    </MenuGroup>
  );
}
