import { StyleSheet, View } from "react-native";
import { SPACING } from "../lib/designTokens";
import EmergencyAssistanceButton from "./emergency/EmergencyAssistanceButton";
import HeaderSurface from "./HeaderSurface";
import TitleBlock from "./TitleBlock";

/** The header of a tab. `subtitleControl` replaces a plain `subtitle`, and `children` go beneath the title. */
export default function TabHeader({
  title,
  subtitle,
  subtitleControl,
  actions,
  children,
}) {
  return (
    <HeaderSurface>
      <View style={styles.header}>
        <View style={styles.titleRow}>
          <TitleBlock
            role="heading"
            variant="tabTitle"
            maxFontSizeMultiplier={1.3}
            title={title}
            subtitle={subtitle}
          >
            {subtitleControl}
          </TitleBlock>
          {actions}
          <EmergencyAssistanceButton />
        </View>
        {children}
      </View>
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 6,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
  titleRow: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.sm,
    paddingBottom: 6,
  },
});
