import { useRouter } from "expo-router";
import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "../../lib/designTokens";
import { useThemedStyles } from "../../lib/hooks/useThemedStyles";
import AppText from "../AppText";
import GroupLabel from "../GroupLabel";
import PressableControl from "../PressableControl";
import SurfaceCard from "../SurfaceCard";

const UNKNOWN_COUNT_TEXT = "–";

/** Each of `queues` is `{ label, count, color, path }`. A count is undefined until it has loaded. */
export default function QueueSummaryCard({ pendingCount, queues }) {
  const styles = useThemedStyles(createStyles);
  const router = useRouter();

  return (
    <SurfaceCard style={styles.card}>
      <View accessible>
        <GroupLabel>Waiting for you</GroupLabel>
        <AppText variant="hero" style={styles.total}>
          {pendingCount ?? UNKNOWN_COUNT_TEXT}
        </AppText>
        <AppText variant="detail" color="secondaryText">
          {pendingCount === 0
            ? "Nothing to review right now"
            : "Photos and reports to review"}
        </AppText>
      </View>
      <View style={styles.strip}>
        {queues.map(({ label, count, color, path }, index) => (
          <PressableControl
            key={label}
            label={`${label}: ${count ?? "loading"}`}
            onPress={() => router.navigate(path)}
            style={[styles.cell, index > 0 && styles.dividedCell]}
          >
            <AppText variant="figure" color={count ? color : "secondaryText"}>
              {count ?? UNKNOWN_COUNT_TEXT}
            </AppText>
            <AppText variant="caption" color="secondaryText" align="center">
              {label}
            </AppText>
          </PressableControl>
        ))}
      </View>
    </SurfaceCard>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    card: { gap: 14, padding: SPACING.gutter, paddingBottom: 14 },
    total: { fontSize: 48, lineHeight: 60, letterSpacing: -1 },
    strip: {
      flexDirection: "row",
      paddingTop: 14,
      borderTopWidth: 1,
      borderTopColor: palette.border,
    },
    cell: {
      flex: 1,
      alignItems: "center",
      justifyContent: "center",
      minHeight: MIN_TOUCH_SIZE,
    },
    dividedCell: { borderLeftWidth: 1, borderLeftColor: palette.border },
  });
}
