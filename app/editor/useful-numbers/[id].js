import ChoiceField from "../../../components/ChoiceField";
import ControlledField from "../../../components/ControlledField";
import ContentFormLoader from "../../../components/editor/ContentFormLoader";
import EditorFormScreen from "../../../components/editor/EditorFormScreen";
import PhoneField from "../../../components/editor/PhoneField";
import TitleField from "../../../components/editor/TitleField";
import TextField from "../../../components/TextField";
import { MAX_LENGTH } from "../../../functions/domain/contentSchemas";
import { createUsefulNumberFormSchema } from "../../../lib/editor/formSchemas";
import { useContentActions } from "../../../lib/hooks/useContentActions";
import { useEditorForm } from "../../../lib/hooks/useEditorForm";
import { NUMBER_GROUP_OPTIONS } from "../../../lib/usefulNumbers";

function UsefulNumberForm({ id, document: usefulNumber, isNew }) {
  const { saveDocument, confirmAndDelete } = useContentActions("usefulNumbers");
  const form = useEditorForm(createUsefulNumberFormSchema, {
    label: usefulNumber?.label ?? "",
    group: usefulNumber?.group ?? null,
    phone: usefulNumber?.phone ?? "",
    note: usefulNumber?.note ?? "",
  });
  const { control } = form;

  return (
    <EditorFormScreen
      noun="number"
      isNew={isNew}
      form={form}
      onSave={(fields) => saveDocument(id, fields)}
      onDelete={() => confirmAndDelete(id, { name: usefulNumber?.label })}
    >
      <TitleField control={control} name="label" label="Name" />
      <ControlledField
        control={control}
        name="group"
        component={ChoiceField}
        label="Group"
        options={NUMBER_GROUP_OPTIONS}
      />
      <ControlledField
        control={control}
        name="phone"
        component={PhoneField}
        label="Phone"
      />
      <ControlledField
        control={control}
        name="note"
        component={TextField}
        label="Note (optional)"
        placeholder="Open 24 hours"
        characterLimit={MAX_LENGTH.note}
      />
    </EditorFormScreen>
  );
}

export default function UsefulNumberFormScreen() {
  return (
    <ContentFormLoader
      collectionName="usefulNumbers"
      component={UsefulNumberForm}
    />
  );
}
