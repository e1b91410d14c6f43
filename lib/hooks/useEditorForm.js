import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useForm } from "react-hook-form";
import { useServices } from "../contexts/ServicesContext";

/** Returns a react-hook-form form. `createSchema` is one of the functions in lib/editor/formSchemas.js. */
export function useEditorForm(createSchema, defaultValues) {
  const { mediaBaseUrl } = useServices();
  const resolver = standardSchemaResolver(createSchema(mediaBaseUrl));
  return useForm({ resolver, defaultValues, mode: "onTouched" });
}
