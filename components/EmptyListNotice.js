import { StyleSheet, View } from "react-native";
import { SPACING } from "../lib/designTokens";
import AppText from "./AppText";
import IconTile from "./IconTile";
import PillButton from "./PillButton";

/** `size` is "small" or "large". Each of `actions` holds PillButton props; the first is the primary one. */
export default function EmptyListNotice({
  icon,
  title,
  message,
  size = "small",
  actions = [],
  style,
}) {
  const isLarge = size === "large";

  return (
    <View style={[styles.notice, isLarge && styles.largeNotice, style]}>
      <IconTile
        isRound
        icon={icon}
        size={isLarge ? 96 : 60}
        color={isLarge ? "accent" : "secondaryText"}
        style={styles.icon}
      />
      {Boolean(title) && (
        <AppText
          role="heading"
          variant={isLarge ? "title" : "rowTitle"}
          align="center"
        >
          {title}
        </AppText>
      )}
      {Boolean(message) && (
        <AppText color="secondaryText" align="center">
          {message}
        </AppText>
      )}
      {actions.length > 0 && (
        <View style={[styles.actions, isLarge && styles.largeActions]}>
          {actions.map((action, index) => (
            <PillButton
              key={action.label}
              variant={index === 0 ? "primary" : "outline"}
              size={isLarge ? "large" : "medium"}
              {...action}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    alignItems: "center",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.xl,
    paddingVertical: SPACING.xxxl,
  },
  largeNotice: {
    flexGrow: 1,
    justifyContent: "center",
    paddingVertical: SPACING.xl,
  },
  icon: { marginBottom: SPACING.sm },
  actions: { gap: SPACING.md, minWidth: 180, marginTop: SPACING.lg },
  largeActions: { alignSelf: "stretch" },
});
