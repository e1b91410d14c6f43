import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../../lib/designTokens";
import { useDialConfirmation } from "../../lib/hooks/useDialConfirmation";
import { useThemedStyles } from "../../lib/hooks/useThemedStyles";
import { NATIONAL_NUMBERS } from "../../lib/usefulNumbers";
import AppIcon from "../AppIcon";
import AppText from "../AppText";
import PressableControl from "../PressableControl";

export default function EmergencyCallButton() {
  const styles = useThemedStyles(createStyles);
  const confirmAndDial = useDialConfirmation();
  const { phone, note } = NATIONAL_NUMBERS.general;

  return (
    <PressableControl
      label={`Call ${phone}`}
      accessibilityHint={note}
      onPress={() => confirmAndDial(NATIONAL_NUMBERS.general)}
      style={styles.button}
    >
      <View style={styles.iconCircle}>
        <AppIcon name="call" size={28} color="errorFill" />
      </View>
      <View style={styles.text}>
        <AppText variant="hero" color="onFill">{`Call ${phone}`}</AppText>
        <AppText variant="detailMedium" color="onFill">
          {note}
        </AppText>
      </View>
    </PressableControl>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    button: {
      flexDirection: "row",
      alignItems: "center",
      gap: SPACING.lg,
      padding: SPACING.gutter,
      borderRadius: RADII.panel,
      backgroundColor: palette.errorFill,
    },
    iconCircle: {
      width: 60,
      height: 60,
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADII.pill,
      backgroundColor: palette.onFill,
    },
    text: { flex: 1 },
  });
}
