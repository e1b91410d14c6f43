import { MAX_PHONE_LENGTH } from "../../functions/domain/phoneNumber";
import TextField from "../TextField";

export default function PhoneField(fieldProps) {
  return (
    <TextField
      icon="call-outline"
      inputMode="tel"
      hint="Start with +30, so that foreign phones can dial it."
      characterLimit={MAX_PHONE_LENGTH}
      {...fieldProps}
    />
  );
}
