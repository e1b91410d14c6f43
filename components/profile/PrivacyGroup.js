import { useRouter } from "expo-router";
import { StyleSheet } from "react-native";
import { CATEGORY_HUES, SPACING } from "../../lib/designTokens";
import { useBlocks } from "../../lib/hooks/useBlocks";
import { useProfileUpdate } from "../../lib/hooks/useProfileUpdate";
import MenuGroup from "../MenuGroup";
import MenuRow from "../MenuRow";
import SurfaceCard from "../SurfaceCard";
import SwitchRow from "../SwitchRow";

export default function PrivacyGroup({ allowContact }) {
  const router = useRouter();
  const updateProfile = useProfileUpdate();
  const { blocks } = useBlocks();

  return (
    <MenuGroup title="Privacy">
      <SurfaceCard style={styles.contactCard}>
        <SwitchRow
          label="Allow attendees to contact me"
          hint="When this is on, anyone signed in sees your name and picture on the events you're going to, and can message you."
          value={allowContact}
          onValueChange={(value) => updateProfile({ allowContact: value })}
        />
      </SurfaceCard>
      <MenuRow
        icon="ban"
        iconColor={CATEGORY_HUES.bar}
        title="Blocked people"
        subtitle={
          blocks.length > 0 ? `${blocks.length} blocked` : "Nobody blocked"
        }
        onPress={() => router.navigate("/profile/blocked-users")}
      />
    </MenuGroup>
  );
}

const styles = StyleSheet.create({
  contactCard: { marginTop: SPACING.sm, marginBottom: SPACING.xs },
});
