import { randomUUID } from "expo-crypto";
import { useState } from "react";
import EditorFormScreen from "../../../components/editor/EditorFormScreen";
import EventDetailFields from "../../../components/editor/EventDetailFields";
import SeriesScheduleFields from "../../../components/editor/SeriesScheduleFields";
import { listSeriesDates } from "../../../functions/domain/eventSeries";
import { saveEventSeries } from "../../../lib/api/content";
import { useServices } from "../../../lib/contexts/ServicesContext";
import { formatCount } from "../../../lib/countLabels";
import { getEventDetailValues } from "../../../lib/editor/eventFormValues";
import { createSeriesFormSchema } from "../../../lib/editor/formSchemas";
import { RESORT_TIME_LABEL } from "../../../lib/guide/eventLabels";
import { useEditorForm } from "../../../lib/hooks/useEditorForm";
import { useServerAction } from "../../../lib/hooks/useServerAction";

const DEFAULT_VALUES = {
  ...getEventDetailValues(),
  isoWeekdays: [],
  firstDate: null,
  lastDate: null,
  startTime: null,
  endTime: null,
};

export default function SeriesFormScreen() {
  const { firebase } = useServices();
  const { runAction } = useServerAction();
  const form = useEditorForm(createSeriesFormSchema, DEFAULT_VALUES);
  // Every retry sends the same id, so the server creates no copies.
  const [seriesId] = useState(() => randomUUID());

  function saveSeries({ fields, schedule }) {
    return runAction(
      () => saveEventSeries(firebase, { seriesId, fields, schedule }),
      {
        successTitle: `${formatCount(listSeriesDates(schedule).length, "event")} added`,
        failureTitle: "Not saved",
      },
    );
  }

  return (
    <EditorFormScreen
      noun="weekly series"
      subtitle={RESORT_TIME_LABEL}
      isNew
      form={form}
      onSave={saveSeries}
    >
      <EventDetailFields control={form.control}>
        <SeriesScheduleFields control={form.control} />
      </EventDetailFields>
    </EditorFormScreen>
  );
}
