import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import { useForm } from "react-hook-form";
import { getAppSetting } from "../appSettings";

/** Returns a react-hook-form form. `createSchema` is one of the functions in lib/editor/formSchemas.js. */
export function useEditorForm(createSchema, defaultValues) {
  const resolver = standardSchemaResolver(
    createSchema(getAppSetting("mediaBaseUrl")),
  );
  return useForm({ resolver, defaultValues, mode: "onTouched" });
}
