import { StyleSheet } from "react-native";
import IconTile from "../IconTile";
import DisplayNameField from "../profile/DisplayNameField";
import StayDateFields from "../stay/StayDateFields";
import OnboardingStepFrame from "./OnboardingStepFrame";

export default function GuestDetailsStep({
  control,
  onSubmit,
  onBack,
  onSkip,
}) {
  return (
    <OnboardingStepFrame
      stepNumber={2}
      illustration={
        <IconTile
          isRound
          icon="airplane"
          size={88}
          style={styles.illustration}
        />
      }
      title="When are you here?"
      message="We'll show you what's on during your stay. It's all optional, and you can change it later."
      submitLabel="Show me what's on"
      onSubmit={onSubmit}
      onBack={onBack}
      onSkip={onSkip}
    >
      <StayDateFields control={control} />
      <DisplayNameField
        control={control}
        hint="Nobody sees it until you sign in."
      />
    </OnboardingStepFrame>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: "center" },
});
