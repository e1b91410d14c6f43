import {
  addCalendarDays,
  countDaysBetween,
} from "../../functions/domain/calendarDate";
import { getEndDate } from "../../functions/domain/eventSeries";
import { useFormState, useWatch } from "../../lib/formHooks";
import ControlledField from "../ControlledField";
import DateField from "../DateField";
import TimeField from "../TimeField";
import AfterMidnightNotice from "./AfterMidnightNotice";
import FieldPair from "./FieldPair";

// The schema reports an invalid interval at `endsAt`, which all four fields determine.
const INTERVAL_RULES = { deps: ["endsAt"] };

export default function EventScheduleFields({ form: { control, setValue } }) {
  const [date, startTime, endDate, endTime] = useWatch({
    control,
    name: ["date", "startTime", "endDate", "endTime"],
  });
  const { errors } = useFormState({ control });
  const impliedEndDate =
    date && startTime && endTime
      ? getEndDate({ date, startTime, endTime })
      : date;

  function shiftEndDate({ target: { value: nextDate } }) {
    if (date && endDate) {
      const dayOffset = countDaysBetween(date, nextDate);
      setValue("endDate", addCalendarDays(endDate, dayOffset), {
        shouldDirty: true,
      });
    }
  }

  return (
    <>
      <FieldPair>
        <ControlledField
          control={control}
          name="date"
          rules={{ ...INTERVAL_RULES, onChange: shiftEndDate }}
          component={DateField}
          label="Start date"
        />
        <ControlledField
          control={control}
          name="startTime"
          rules={INTERVAL_RULES}
          component={TimeField}
          label="Start time"
        />
      </FieldPair>
      <FieldPair>
        <ControlledField
          control={control}
          name="endDate"
          rules={INTERVAL_RULES}
          component={DateField}
          label="End date"
          value={endDate ?? impliedEndDate}
          minimumDate={date}
          errorMessage={(errors.endDate ?? errors.endsAt)?.message}
        />
        <ControlledField
          control={control}
          name="endTime"
          rules={INTERVAL_RULES}
          component={TimeField}
          label="End time"
          initialTime="02:00"
        />
      </FieldPair>
      <AfterMidnightNotice date={date} startTime={startTime} />
    </>
  );
}
