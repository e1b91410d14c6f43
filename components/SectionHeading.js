import { StyleSheet, View } from "react-native";
import { MIN_TOUCH_SIZE, SPACING } from "../lib/designTokens";
import AppIcon from "./AppIcon";
import AppText from "./AppText";
import PressableControl from "./PressableControl";
import TitleBlock from "./TitleBlock";

export default function SectionHeading({ title, subtitle, onLinkPress }) {
  return (
    <View style={styles.heading}>
      <TitleBlock
        role="heading"
        variant="title"
        title={title}
        subtitle={subtitle}
      />
      {onLinkPress && (
        <PressableControl
          label={`See all: ${title}`}
          onPress={onLinkPress}
          style={styles.link}
        >
          <AppText variant="detailBold" color="accent">
            See all
          </AppText>
          <AppIcon name="arrow-forward" size={14} color="accent" />
        </PressableControl>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    marginTop: SPACING.xxl,
    marginBottom: SPACING.lg,
    paddingHorizontal: SPACING.lg,
  },
  link: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.xs,
    minHeight: MIN_TOUCH_SIZE,
  },
});
