import { useRouter } from "expo-router";
import { StyleSheet } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "../../lib/designTokens";
import { useIsNarrowWindow } from "../../lib/hooks/useIsNarrowWindow";
import { useStay } from "../../lib/hooks/useStay";
import { formatStayRange } from "../../lib/timeLabels";
import AppIcon from "../AppIcon";
import MetadataLine from "../MetadataLine";
import PressableControl from "../PressableControl";

export default function StayDatesButton() {
  const router = useRouter();
  const { stay } = useStay();
  const isNarrowWindow = useIsNarrowWindow();
  const text = stay ? formatStayRange(stay) : "Add your dates";

  return (
    <PressableControl
      label="Stay dates"
      aria-valuetext={text}
      onPress={() => router.navigate("/stay")}
      style={styles.button}
    >
      <MetadataLine
        icon="calendar-outline"
        text={text}
        color="accent"
        variant="detailBold"
      />
      {stay && !isNarrowWindow && (
        <AppIcon name="chevron-down" size={12} color="accent" />
      )}
    </PressableControl>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the touch target from adding height to the header.
  button: {
    flexDirection: "row",
    alignItems: "center",
    alignSelf: "flex-start",
    gap: SPACING.xs,
    maxWidth: "100%",
    minHeight: MIN_TOUCH_SIZE,
    marginVertical: -SPACING.md,
  },
});
