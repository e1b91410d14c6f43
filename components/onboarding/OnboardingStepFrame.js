import { StyleSheet, View } from "react-native";
import { RADII, SPACING } from "../../lib/designTokens";
import { useThemedStyles } from "../../lib/hooks/useThemedStyles";
import AppText from "../AppText";
import BackButton from "../BackButton";
import FormScrollView from "../FormScrollView";
import PillButton from "../PillButton";
import ScreenContainer from "../ScreenContainer";

const STEP_NUMBERS = [1, 2];

/** The frame of each onboarding step. `children` follow `illustration`, `title` and `message`. */
export default function OnboardingStepFrame({
  stepNumber,
  illustration,
  title,
  message,
  submitLabel,
  onSubmit,
  onBack,
  onSkip,
  children,
}) {
  const styles = useThemedStyles(createStyles);

  return (
    <ScreenContainer hasMiniPlayer={false}>
      <View
        accessible
        aria-label={`Step ${stepNumber} of ${STEP_NUMBERS.length}`}
        style={styles.segments}
      >
        {STEP_NUMBERS.map((number) => (
          <View
            key={number}
            style={[
              styles.segment,
              number <= stepNumber && styles.reachedSegment,
            ]}
          />
        ))}
      </View>
      <View style={styles.navigation}>
        {onBack && <BackButton onPress={onBack} />}
        <PillButton
          label="Skip"
          variant="text"
          onPress={onSkip}
          style={styles.skipButton}
        />
      </View>
      <FormScrollView contentContainerStyle={styles.content}>
        {illustration}
        <View style={styles.introduction}>
          <AppText role="heading" variant="tabTitle" align="center">
            {title}
          </AppText>
          <AppText color="secondaryText" align="center">
            {message}
          </AppText>
        </View>
        {children}
      </FormScrollView>
      <PillButton
        label={submitLabel}
        size="large"
        onPress={onSubmit}
        style={styles.submitButton}
      />
    </ScreenContainer>
  );
}

function createStyles(palette) {
  return StyleSheet.create({
    segments: {
      flexDirection: "row",
      gap: SPACING.xs,
      paddingHorizontal: SPACING.gutter,
      paddingTop: SPACING.md,
      paddingBottom: SPACING.sm,
    },
    segment: {
      flex: 1,
      height: 3,
      borderRadius: RADII.pill,
      backgroundColor: palette.border,
    },
    reachedSegment: { backgroundColor: palette.accent },
    navigation: {
      flexDirection: "row",
      alignItems: "center",
      paddingLeft: SPACING.gutter,
      paddingRight: SPACING.xs,
    },
    skipButton: { marginLeft: "auto" },
    content: { gap: SPACING.gutter, paddingTop: SPACING.xs },
    introduction: { gap: SPACING.sm },
    submitButton: {
      marginHorizontal: SPACING.gutter,
      marginVertical: SPACING.md,
    },
  });
}
