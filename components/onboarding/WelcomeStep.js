import { StyleSheet, useWindowDimensions, View } from "react-native";
import { APP_NAME } from "../../functions/domain/deployment";
import { RESORT } from "../../functions/domain/resort";
import {
  CATEGORY_HUES,
  getTintColor,
  RADII,
  SPACING,
} from "../../lib/designTokens";
import { useThemedStyles } from "../../lib/hooks/useThemedStyles";
import BrandMark from "../BrandMark";
import IconTile from "../IconTile";
import TitleBlock from "../TitleBlock";
import OnboardingStepFrame from "./OnboardingStepFrame";

const PANEL_HEIGHT_RATIO = 0.33;
const FEATURES = [
  {
    icon: "sparkles",
    color: CATEGORY_HUES.club,
    title: "See what's on",
    subtitle: "Every party and boat trip in your dates",
  },
  {
    icon: "people",
    color: CATEGORY_HUES.bar,
    title: "Find your crowd",
    subtitle: "Meet people going to the same events",
  },
  {
    icon: "map",
    color: CATEGORY_HUES.beach,
    title: "Know your way around",
    subtitle: "Bars, beaches and help, even with no signal",
  },
];

export default function WelcomeStep({ onContinue, onSkip }) {
  const styles = useThemedStyles(createStyles);
  const panelHeight = useWindowDimensions().height * PANEL_HEIGHT_RATIO;

  const illustration = (
    <View style={[styles.panel, { height: panelHeight }]}>
      <View style={[styles.circle, styles.upperCircle]} />
      <View style={[styles.circle, styles.lowerCircle]} />
      <BrandMark isRound size={Math.round(panelHeight * 0.56)} />
    </View>
  );

  return (
    <OnboardingStepFrame
      stepNumber={1}
      illustration={illustration}
      title={`Welcome to ${APP_NAME}`}
      message={`Your guide to ${RESORT.name}, day and night.`}
      submitLabel="Get started"
      onSubmit={onContinue}
      onSkip={onSkip}
    >
      {FEATURES.map(({ icon, color, title, subtitle }) => (
        <View key={title} style={styles.feature}>
          <IconTile icon={icon} color={color} />
          <TitleBlock title={title} subtitle={subtitle} />
        </View>
      ))}
    </OnboardingStepFrame>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    panel: {
      alignItems: "center",
      justifyContent: "center",
      borderRadius: RADII.panel,
      overflow: "hidden",
      backgroundColor: palette.accentTint,
    },
    circle: {
      position: "absolute",
      aspectRatio: 1,
      borderRadius: RADII.pill,
      backgroundColor: getTintColor(palette.accent),
    },
    upperCircle: { top: 20, right: 20, width: 72 },
    lowerCircle: { bottom: -32, left: -24, width: 128 },
    feature: {
      flexDirection: "row",
      alignItems: "center",
      gap: 14,
      paddingHorizontal: SPACING.sm,
    },
  });
}
