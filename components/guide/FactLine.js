import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "../../lib/designTokens";
import { useIsNarrowWindow } from "../../lib/hooks/useIsNarrowWindow";
import AppText from "../AppText";
import IconTile from "../IconTile";

export default function FactLine({ icon, label, value, valueColor, trailing }) {
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <View style={styles.line}>
      {!(isNarrowWindow && trailing) && (
        <IconTile isRound icon={icon} size={36} />
      )}
      <View style={styles.text}>
        <AppText variant="caption" color="secondaryText">
          {label}
        </AppText>
        <AppText variant="rowTitle" color={valueColor}>
          {value}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    minHeight: MIN_TOUCH_SIZE,
  },
  text: { flex: 1 },
});
