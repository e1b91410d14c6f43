import { View } from "react-native";
import * as v from "valibot";
import { displayNameSchema } from "../../functions/domain/profile";
import { useLocalSetting } from "../../lib/contexts/LocalSettingsContext";
import { useSignInForm } from "../../lib/hooks/useSignInForm";
import CheckboxField from "../CheckboxField";
import ControlledField from "../ControlledField";
import DisplayNameField from "../profile/DisplayNameField";
import LegalLinks from "./LegalLinks";
import SignInLayout from "./SignInLayout";
import SignInSubmitButton from "./SignInSubmitButton";

const newProfileSchema = v.object({
  displayName: displayNameSchema,
  isAdult: v.literal(true, "You need to be 18 or over to have an account."),
  hasAcceptedTerms: v.literal(true, "Accept the community rules to carry on."),
});

export default function NewProfileStep({ onSubmit, onClose }) {
  const [guestDisplayName] = useLocalSetting("guestDisplayName");
  const form = useSignInForm({
    schema: newProfileSchema,
    defaultValues: {
      displayName: guestDisplayName,
      isAdult: false,
      hasAcceptedTerms: false,
    },
    errorFieldName: "displayName",
    onSubmit,
  });

  return (
    <SignInLayout
      title="Nearly there"
      message="Pick a name and you're in."
      onClose={onClose}
    >
      <DisplayNameField control={form.control} />
      <View>
        <ControlledField
          control={form.control}
          name="isAdult"
          component={CheckboxField}
          label="I am 18 or over"
        />
        <ControlledField
          control={form.control}
          name="hasAcceptedTerms"
          component={CheckboxField}
          label="I accept the community rules"
        />
      </View>
      <SignInSubmitButton label="Create account" form={form} />
      <LegalLinks />
    </SignInLayout>
  );
}
