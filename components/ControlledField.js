import { useController } from "../lib/formHooks";

/** Binds a field `component` (TextField, ChoiceField, DateField, …) to the react-hook-form field `name`. */
export default function ControlledField({
  component: FieldComponent,
  control,
  name,
  rules,
  ...fieldProps
}) {
  const { field, fieldState } = useController({ control, name, rules });
  const { ref: registerInput, value, onChange, onBlur } = field;

  return (
    <FieldComponent
      ref={registerInput}
      value={value}
      onValueChange={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...fieldProps}
    />
  );
}
