import { StyleSheet } from "react-native";
import { useLocalSetting } from "../../lib/contexts/LocalSettingsContext";
import { SPACING } from "../../lib/designTokens";
import { useSignInGate } from "../../lib/hooks/useSignInGate";
import EmptyListNotice from "../EmptyListNotice";

export default function GuestSummary() {
  const [guestDisplayName] = useLocalSetting("guestDisplayName");
  const openSignIn = useSignInGate("openProfile");

  return (
    <EmptyListNotice
      size="large"
      icon="person"
      title={guestDisplayName ? `Hi, ${guestDisplayName}` : "You're a guest"}
      message="Sign in to say you're going, chat and share your photos."
      actions={[{ label: "Sign in", onPress: openSignIn }]}
      style={styles.summary}
    />
  );
}

const styles = StyleSheet.create({
  summary: {
    flexGrow: 0,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: SPACING.sm,
  },
});
