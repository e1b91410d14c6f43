import { formatCalendarDate } from "../functions/domain/calendarDate";
import { getResortDate } from "../functions/domain/resortTime";
import { useCurrentTime } from "../lib/hooks/useCurrentTime";
import DateTimeField from "./DateTimeField";

/** `value` is "YYYY-MM-DD". While it is empty, the picker opens at `initialDate`, or at today. */
export default function DateField({
  value,
  initialDate,
  minimumDate,
  ...fieldProps
}) {
  const currentDate = getResortDate(useCurrentTime());
  const preferredDate = value || initialDate || currentDate;
  const isBeforeMinimum = Boolean(minimumDate) && preferredDate < minimumDate;

  return (
    <DateTimeField
      mode="date"
      icon="calendar-outline"
      placeholder="Add date"
      valueText={value && formatCalendarDate(value, "d MMM yyyy")}
      pickerValue={isBeforeMinimum ? minimumDate : preferredDate}
      minimumDate={minimumDate}
      {...fieldProps}
    />
  );
}
