import { StyleSheet, View } from "react-native";
import { SPACING } from "../lib/designTokens";
import { useIsNarrowWindow } from "../lib/hooks/useIsNarrowWindow";
import BackButton from "./BackButton";
import HeaderSurface from "./HeaderSurface";
import TitleBlock from "./TitleBlock";

/** The header of a pushed screen. `leading` precedes the title, `actions` follow it and `children` go beneath. */
export default function ScreenHeader({
  title,
  subtitle,
  isModal,
  leading,
  actions,
  children,
}) {
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <HeaderSurface>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <BackButton isModal={isModal} />
          {leading}
          <TitleBlock
            role="heading"
            variant={isNarrowWindow ? "figure" : "heading"}
            numberOfLines={1}
            title={title}
            subtitle={subtitle}
          />
          {actions}
        </View>
        {children}
      </View>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  titleRow: { flexDirection: "row", alignItems: "center", gap: SPACING.md },
});
