import DateTimeField from "./DateTimeField";

/** `value` is "HH:mm". While it is empty, the picker opens at `initialTime`. */
export default function TimeField({
  value,
  initialTime = "21:00",
  ...fieldProps
}) {
  return (
    <DateTimeField
      mode="time"
      icon="time-outline"
      placeholder="Add time"
      valueText={value}
      pickerValue={value || initialTime}
      {...fieldProps}
    />
  );
}
