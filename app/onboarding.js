import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useState } from "react";
import * as v from "valibot";
import GuestDetailsStep from "../components/onboarding/GuestDetailsStep";
import WelcomeStep from "../components/onboarding/WelcomeStep";
import { displayNameSchema } from "../functions/domain/profile";
import { hasBothDates, staySchema } from "../functions/domain/stay";
import { useLocalSetting } from "../lib/contexts/LocalSettingsContext";
import { useForm } from "../lib/formHooks";
import { useStay } from "../lib/hooks/useStay";

const blankTextSchema = v.pipe(v.string(), v.trim());
const optionalNameSchema = v.lazy((text) =>
  text.trim() ? displayNameSchema : blankTextSchema,
);
const resolver = standardSchemaResolver(
  v.intersect([v.object({ displayName: optionalNameSchema }), staySchema]),
);

/** The root layout replaces this screen with Home once `hasCompletedOnboarding` is saved. */
export default function OnboardingScreen() {
  const { saveStay } = useStay();
  const [, saveGuestDisplayName] = useLocalSetting("guestDisplayName");
  const [, saveHasCompletedOnboarding] = useLocalSetting(
    "hasCompletedOnboarding",
  );
  const [isWelcomeStep, setIsWelcomeStep] = useState(true);
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { displayName: "", stayStart: null, stayEnd: null },
  });

  function completeOnboarding() {
    saveHasCompletedOnboarding(true);
  }

  function saveGuestDetails({ displayName, ...stay }) {
    saveGuestDisplayName(displayName);
    saveStay(hasBothDates(stay) ? stay : null);
    completeOnboarding();
  }

  if (isWelcomeStep) {
    return (
      <WelcomeStep
        onContinue={() => setIsWelcomeStep(false)}
        onSkip={completeOnboarding}
      />
    );
  }
  return (
    <GuestDetailsStep
      control={control}
      onSubmit={handleSubmit(saveGuestDetails)}
      onBack={() => setIsWelcomeStep(true)}
      onSkip={completeOnboarding}
    />
  );
}
