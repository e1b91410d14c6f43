import ContentFormLoader from "../../../components/editor/ContentFormLoader";
import EditorFormScreen from "../../../components/editor/EditorFormScreen";
import EventDetailFields from "../../../components/editor/EventDetailFields";
import EventScheduleFields from "../../../components/editor/EventScheduleFields";
import NoticeBanner from "../../../components/NoticeBanner";
import {
  getEventDetailValues,
  getEventScheduleValues,
} from "../../../lib/editor/eventFormValues";
import { createEventFormSchema } from "../../../lib/editor/formSchemas";
import { useFormState } from "../../../lib/formHooks";
import { RESORT_TIME_LABEL } from "../../../lib/guide/eventLabels";
import { isEventCancelled } from "../../../lib/guide/eventStatus";
import { useContentActions } from "../../../lib/hooks/useContentActions";
import { useEditorForm } from "../../../lib/hooks/useEditorForm";
import { useEventEditing } from "../../../lib/hooks/useEventEditing";

function EventForm({ id, document: event, isNew }) {
  const { saveDocument } = useContentActions("events");
  const { updateEvent, deleteEvent } = useEventEditing();
  const form = useEditorForm(createEventFormSchema, {
    ...getEventDetailValues(event),
    ...getEventScheduleValues(event),
    // A duplicate keeps the times, but needs its own date.
    ...(isNew && { date: null, endDate: null }),
  });
  const { isDirty } = useFormState({ control: form.control });

  function saveEvent(fields) {
    // A series edit copies only changed fields, so an unchanged form has no scope to ask for.
    return isNew || !isDirty
      ? saveDocument(id, fields)
      : updateEvent(event, fields);
  }

  return (
    <EditorFormScreen
      noun="event"
      subtitle={RESORT_TIME_LABEL}
      isNew={isNew}
      form={form}
      onSave={saveEvent}
      onDelete={() => deleteEvent(event)}
    >
      {!isNew && isEventCancelled(event) && (
        <NoticeBanner
          tone="error"
          icon="close-circle"
          message="This event is cancelled. You can undo that from its menu in the list."
        />
      )}
      <EventDetailFields control={form.control}>
        <EventScheduleFields form={form} />
      </EventDetailFields>
    </EditorFormScreen>
  );
}

export default function EventFormScreen() {
  return <ContentFormLoader collectionName="events" component={EventForm} />;
}
