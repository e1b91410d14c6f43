import { StyleSheet, View } from "react-native";
import { ROOM_CONVERSATION_ID } from "../../functions/domain/conversationId";
import { RADII, SPACING } from "../../lib/designTokens";
import { useThemedStyles } from "../../lib/hooks/useThemedStyles";
import AppText from "../AppText";
import MetadataLine from "../MetadataLine";

export default function ReportedMessage({ group }) {
  const styles = useThemedStyles(createStyles);
  const isRoomMessage = group.conversationId === ROOM_CONVERSATION_ID;

  return (
    <View style={styles.quotation}>
      <MetadataLine
        icon="chatbubble-outline"
        text={isRoomMessage ? "Room message" : "Direct message"}
      />
      <AppText>{group.messageBody}</AppText>
      {group.hasHiddenMessage && (
        <MetadataLine
          icon="eye-off"
          color="warning"
          text="Hidden until you decide"
        />
      )}
    </View>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    quotation: {
      gap: 6,
      padding: SPACING.md,
      borderRadius: RADII.control,
      backgroundColor: palette.control,
    },
  });
}
