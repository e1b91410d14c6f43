import { MAX_DISPLAY_NAME_LENGTH } from "../../functions/domain/profile";
import ControlledField from "../ControlledField";
import TextField from "../TextField";

/** The `displayName` field of the form that `control` belongs to. */
export default function DisplayNameField(fieldProps) {
  return (
    <ControlledField
      name="displayName"
      component={TextField}
      label="Display name"
      hint="What other holidaymakers will see."
      icon="person-outline"
      placeholder="First name or nickname"
      characterLimit={MAX_DISPLAY_NAME_LENGTH}
      autoCapitalize="words"
      autoComplete="given-name"
      autoCorrect={false}
      returnKeyType="done"
      {...fieldProps}
    />
  );
}
