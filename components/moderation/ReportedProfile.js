import { StyleSheet, View } from "react-native";
import { RESET_DISPLAY_NAME } from "../../functions/domain/reports";
import { resetUserProfile } from "../../lib/api/moderation";
import { useServices } from "../../lib/contexts/ServicesContext";
import { SPACING } from "../../lib/designTokens";
import ExpandableImage from "./ExpandableImage";
import ServerActionButton from "./ServerActionButton";

const NAME_RESET_BUTTON = {
  label: "Reset name",
  confirmation: {
    title: "Reset this name?",
    message: `It becomes "${RESET_DISPLAY_NAME}" until they choose another.`,
    icon: "refresh",
    confirmLabel: "Reset",
    isDestructive: true,
  },
  successTitle: "Name reset",
  failureTitle: "Couldn't reset the name",
};

const AVATAR_RESET_BUTTON = {
  label: "Remove photo",
  confirmation: {
    title: "Remove this profile photo?",
    message: "This can't be undone.",
    icon: "trash-outline",
    confirmLabel: "Remove",
    isDestructive: true,
  },
  successTitle: "Profile photo removed",
  failureTitle: "Couldn't remove the photo",
};

export default function ReportedProfile({ profile, onProfileChange }) {
  const { firebase } = useServices();

  async function resetField(fieldName) {
    await resetUserProfile(firebase, { userId: profile.userId, fieldName });
    onProfileChange();
  }

  return (
    <>
      {profile.avatarUrl && (
        <ExpandableImage imageUrl={profile.avatarUrl} label="Profile photo" />
      )}
      <View style={styles.buttons}>
        <ServerActionButton
          {...NAME_RESET_BUTTON}
          variant="outline"
          size="small"
          sendRequest={() => resetField("displayName")}
        />
        {profile.avatarUrl && (
          <ServerActionButton
            {...AVATAR_RESET_BUTTON}
            variant="outline"
            size="small"
            sendRequest={() => resetField("avatar")}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACING.sm },
});
