import { StyleSheet, View } from "react-native";
import { SPACING } from "../../lib/designTokens";
import AppText from "../AppText";
import SuspensionNotice from "../moderation/SuspensionNotice";
import StatusPill from "../StatusPill";
import AvatarPicker from "./AvatarPicker";

export default function ProfileSummary({ profile, email }) {
  return (
    <View style={styles.summary}>
      <AvatarPicker />
      <View>
        <AppText variant="title" align="center">
          {profile.displayName}
        </AppText>
        <AppText variant="detail" color="secondaryText" align="center">
          {email}
        </AppText>
      </View>
      {profile.role === "editor" && (
        <StatusPill
          label="Editor"
          icon="shield-checkmark"
          tone="accent"
          style={styles.rolePill}
        />
      )}
      <SuspensionNotice />
    </View>
  );
}

const styles = StyleSheet.create({
  summary: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.xl,
  },
  rolePill: { alignSelf: "center" },
});
