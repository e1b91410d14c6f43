import * as v from "valibot";
import {
  listSeriesDates,
  seriesDatesSchema,
} from "../../functions/domain/eventSeries";
import { useWatch } from "../../lib/formHooks";
import { useIsNarrowWindow } from "../../lib/hooks/useIsNarrowWindow";
import ChoiceField from "../ChoiceField";
import ControlledField from "../ControlledField";
import DateField from "../DateField";
import TimeField from "../TimeField";
import AfterMidnightNotice from "./AfterMidnightNotice";
import FieldPair from "./FieldPair";
import SeriesDatePreview from "./SeriesDatePreview";

const WEEKDAY_OPTIONS = [
  "Monday",
  "Tuesday",
  "Wednesday",
  "Thursday",
  "Friday",
  "Saturday",
  "Sunday",
].map((name, index) => ({
  value: index + 1,
  label: name.slice(0, 3),
  accessibilityLabel: name,
}));

// The schema reports an invalid range at these two fields, whichever field caused it.
const RANGE_RULES = { deps: ["lastDate", "isoWeekdays"] };

export default function SeriesScheduleFields({ control }) {
  const [firstDate, lastDate, isoWeekdays, startTime] = useWatch({
    control,
    name: ["firstDate", "lastDate", "isoWeekdays", "startTime"],
  });
  const isNarrowWindow = useIsNarrowWindow();
  const range = { firstDate, lastDate, isoWeekdays };
  const dates = v.safeParse(seriesDatesSchema, range).success
    ? listSeriesDates(range)
    : [];

  return (
    <>
      <ControlledField
        control={control}
        name="isoWeekdays"
        component={ChoiceField}
        label="Every"
        isMultiple
        isCompact={!isNarrowWindow}
        options={WEEKDAY_OPTIONS}
      />
      <FieldPair>
        <ControlledField
          control={control}
          name="startTime"
          component={TimeField}
          label="Start time"
        />
        <ControlledField
          control={control}
          name="endTime"
          component={TimeField}
          label="End time"
          initialTime="02:00"
        />
      </FieldPair>
      <FieldPair>
        <ControlledField
          control={control}
          name="firstDate"
          rules={RANGE_RULES}
          component={DateField}
          label="From"
        />
        <ControlledField
          control={control}
          name="lastDate"
          rules={RANGE_RULES}
          component={DateField}
          label="Until"
          minimumDate={firstDate}
        />
      </FieldPair>
      <AfterMidnightNotice date={dates[0]} startTime={startTime} />
      {dates.length > 0 && <SeriesDatePreview dates={dates} />}
    </>
  );
}
