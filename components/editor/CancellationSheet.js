import { MAX_LENGTH } from "../../functions/domain/contentSchemas";
import { createCancellationFormSchema } from "../../lib/editor/formSchemas";
import { useFormState } from "../../lib/formHooks";
import { useEditorForm } from "../../lib/hooks/useEditorForm";
import { useEventEditing } from "../../lib/hooks/useEventEditing";
import { formatResortDateTime } from "../../lib/timeLabels";
import BottomSheet from "../BottomSheet";
import ControlledField from "../ControlledField";
import PillButton from "../PillButton";
import TextField from "../TextField";

/** `scope` is the result of useSeriesScope for `event`. */
export default function CancellationSheet({ event, scope, onDismiss }) {
  const { cancelEvent } = useEventEditing();
  const { control, handleSubmit } = useEditorForm(
    createCancellationFormSchema,
    { cancellationReason: "" },
  );
  const { isSubmitting } = useFormState({ control });
  const startText = formatResortDateTime(event.startsAt);

  const submitForm = handleSubmit(async ({ cancellationReason }) => {
    if (await cancelEvent(event, scope, cancellationReason)) {
      onDismiss();
    }
  });

  return (
    <BottomSheet
      title={`Cancel ${event.title}?`}
      message={
        scope.includesFollowing ? `${startText} and all that follow` : startText
      }
      dismissLabel="Keep it"
      onDismiss={onDismiss}
      footer={
        <PillButton
          label={
            scope.includesFollowing
              ? `Cancel ${scope.eventCount} events`
              : "Cancel event"
          }
          variant="danger"
          size="large"
          isBusy={isSubmitting}
          onPress={() => submitForm()}
        />
      }
    >
      <ControlledField
        control={control}
        name="cancellationReason"
        component={TextField}
        label="Reason (optional)"
        placeholder="High winds"
        hint="Shown on the event, and sent to everyone who is going."
        characterLimit={MAX_LENGTH.cancellationReason}
      />
    </BottomSheet>
  );
}
