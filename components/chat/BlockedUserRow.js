import { StyleSheet } from "react-native";
import { SPACING } from "../../lib/designTokens";
import { useBlockFlow } from "../../lib/hooks/useBlockFlow";
import CompactRow from "../CompactRow";
import PillButton from "../PillButton";
import UserAvatar from "../UserAvatar";

export default function BlockedUserRow({ userId, displayName }) {
  const { confirmUnblock } = useBlockFlow();

  return (
    <CompactRow
      title={displayName}
      leading={<UserAvatar displayName={displayName} />}
      trailing={
        <PillButton
          label="Unblock"
          accessibilityLabel={`Unblock ${displayName}`}
          variant="outline"
          size="small"
          onPress={() => confirmUnblock({ userId, displayName })}
        />
      }
      style={styles.row}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.sm },
});
