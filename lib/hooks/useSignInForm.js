import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useForm, useFormState } from "../formHooks";
import { getSignInRefusalMessage } from "../signInErrors";

/** The form of one sign-in step. A refusal of `onSubmit` is shown under `errorFieldName`; a fault sets `isUnavailable`. */
export function useSignInForm({
  schema,
  defaultValues,
  errorFieldName,
  onSubmit,
}) {
  const { control, handleSubmit, setError } = useForm({
    resolver: standardSchemaResolver(schema),
    defaultValues,
  });
  const { errors, isSubmitting } = useFormState({ control });

  async function submitValues(values) {
    try {
      await onSubmit(values);
    } catch (error) {
      const message = getSignInRefusalMessage(error);
      setError(message ? errorFieldName : "root", { type: "server", message });
    }
  }

  function submitForm() {
    if (!isSubmitting) {
      handleSubmit(submitValues)();
    }
  }

  return {
    control,
    submitForm,
    isSubmitting,
    isUnavailable: Boolean(errors.root),
  };
}
