import { StyleSheet } from "react-native";
import { SPACING } from "../../lib/designTokens";
import AppText from "../AppText";
import PillButton from "../PillButton";

/** Only the newest page is stored on the phone, so offline a note replaces the button. */
export default function EarlierMessagesButton({
  isOffline,
  isLoading,
  onPress,
}) {
  if (isOffline) {
    return (
      <AppText
        variant="caption"
        color="secondaryText"
        align="center"
        style={styles.note}
      >
        Earlier messages need a connection.
      </AppText>
    );
  }
  return (
    <PillButton
      label="Earlier messages"
      variant="text"
      size="small"
      isBusy={isLoading}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  note: { margin: SPACING.md },
  button: { alignSelf: "center", marginVertical: SPACING.sm },
});
