import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useServices } from "../contexts/ServicesContext";
import { useForm } from "../formHooks";

const RESET_OPTIONS = { keepDirtyValues: true };

/**
 * Returns a react-hook-form form. `createSchema` is one of the functions in lib/editor/formSchemas.js.
 * Unedited fields follow `values`, so that a form opened from a stale cache reverts no newer change.
 */
export function useEditorForm(createSchema, values) {
  const { mediaBaseUrl } = useServices();
  const resolver = standardSchemaResolver(createSchema(mediaBaseUrl));
  return useForm({
    resolver,
    values,
    resetOptions: RESET_OPTIONS,
    mode: "onTouched",
  });
}
