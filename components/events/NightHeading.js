import { StyleSheet, View } from "react-native";
import { SPACING } from "../../lib/designTokens";
import {
  formatNightDate,
  formatRelativeNight,
} from "../../lib/guide/eventLabels";
import { useCurrentTime } from "../../lib/hooks/useCurrentTime";
import AppText from "../AppText";

export default function NightHeading({ nightDate }) {
  const relativeText = formatRelativeNight(nightDate, useCurrentTime());
  const dateText = formatNightDate(nightDate);

  return (
    <View accessible role="heading" style={styles.heading}>
      <AppText variant="figure">{relativeText ?? dateText}</AppText>
      {relativeText && (
        <AppText variant="detail" color="secondaryText">
          {dateText}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    columnGap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingBottom: 10,
  },
});
