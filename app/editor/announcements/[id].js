import ControlledField from "../../../components/ControlledField";
import DateField from "../../../components/DateField";
import ContentFormLoader from "../../../components/editor/ContentFormLoader";
import EditorFormScreen from "../../../components/editor/EditorFormScreen";
import FieldPair from "../../../components/editor/FieldPair";
import TextField from "../../../components/TextField";
import TimeField from "../../../components/TimeField";
import { addCalendarDays } from "../../../functions/domain/calendarDate";
import { MAX_LENGTH } from "../../../functions/domain/contentSchemas";
import {
  formatResortTime,
  getResortDate,
  getResortEpochMs,
} from "../../../functions/domain/resortTime";
import { createAnnouncementFormSchema } from "../../../lib/editor/formSchemas";
import { useFormState } from "../../../lib/formHooks";
import { RESORT_TIME_LABEL } from "../../../lib/guide/eventLabels";
import { useContentActions } from "../../../lib/hooks/useContentActions";
import { useCurrentTime } from "../../../lib/hooks/useCurrentTime";
import { useEditorForm } from "../../../lib/hooks/useEditorForm";

// The schema reports an expiry in the past at `expiresAt`, which both fields determine.
const EXPIRY_RULES = { deps: ["expiresAt"] };

function AnnouncementForm({ id, document: announcement, isNew }) {
  const { saveDocument, confirmAndDelete } = useContentActions("announcements");
  const currentDate = getResortDate(useCurrentTime());
  const expiresAt =
    announcement?.expiresAt ??
    getResortEpochMs(addCalendarDays(currentDate, 1), "06:00");
  const form = useEditorForm(createAnnouncementFormSchema, {
    text: announcement?.text ?? "",
    expiryDate: getResortDate(expiresAt),
    expiryTime: formatResortTime(expiresAt),
  });
  const { control } = form;
  const { errors } = useFormState({ control });

  return (
    <EditorFormScreen
      noun="announcement"
      subtitle={RESORT_TIME_LABEL}
      isNew={isNew}
      form={form}
      onSave={(fields) => saveDocument(id, fields)}
      onDelete={() => confirmAndDelete(id, { name: "this announcement" })}
    >
      <ControlledField
        control={control}
        name="text"
        component={TextField}
        label="Message"
        placeholder="Today's boat party is off: high winds"
        hint="Shown at the top of everyone's Home screen."
        multiline
        characterLimit={MAX_LENGTH.announcementText}
      />
      <FieldPair>
        <ControlledField
          control={control}
          name="expiryDate"
          rules={EXPIRY_RULES}
          component={DateField}
          label="Show until"
          minimumDate={currentDate}
        />
        <ControlledField
          control={control}
          name="expiryTime"
          rules={EXPIRY_RULES}
          component={TimeField}
          label="Time"
          errorMessage={errors.expiresAt?.message}
        />
      </FieldPair>
    </EditorFormScreen>
  );
}

export default function AnnouncementFormScreen() {
  return (
    <ContentFormLoader
      collectionName="announcements"
      component={AnnouncementForm}
    />
  );
}
