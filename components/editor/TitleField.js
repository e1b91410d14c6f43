import { MAX_LENGTH } from "../../functions/domain/contentSchemas";
import ControlledField from "../ControlledField";
import TextField from "../TextField";

/** A ControlledField for a title or a name. */
export default function TitleField(fieldProps) {
  return (
    <ControlledField
      component={TextField}
      characterLimit={MAX_LENGTH.title}
      {...fieldProps}
    />
  );
}
