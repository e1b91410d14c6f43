import DateTimePicker, {
  DateTimePickerAndroid,
} from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { useEffect, useEffectEvent, useState } from "react";
import { Platform, StyleSheet } from "react-native";
import { usePalette } from "../hooks/usePalette";
import { reportError } from "../reportError";

const VALUE_FORMATS = { date: "yyyy-MM-dd", time: "HH:mm" };

// The picker displays a Date in the phone's zone, so both conversions use local fields and never UTC.
// Noon and a mid-January date avoid the hours that a daylight saving change skips.
function parsePickerValue(mode, value) {
  return new Date(
    mode === "date" ? `${value}T12:00:00` : `2027-01-15T${value}:00`,
  );
}

function formatPickerValue(mode, date) {
  return lightFormat(date, VALUE_FORMATS[mode]);
}

function parseMinimumDate(minimumDate) {
  return minimumDate ? new Date(`${minimumDate}T00:00:00`) : undefined;
}

function AndroidDateTimeControl({
  mode,
  value,
  minimumDate,
  onConfirm,
  onDismiss,
}) {
  const openDialog = useEffectEvent(() => {
    DateTimePickerAndroid.open({
      mode,
      is24Hour: true,
      value: parsePickerValue(mode, value),
      minimumDate: parseMinimumDate(minimumDate),
      onValueChange: (_event, date) => onConfirm(formatPickerValue(mode, date)),
      onDismiss,
      onError: (error) => {
        reportError(error);
        onDismiss();
      },
    });
  });

  useEffect(() => {
    openDialog();
    return () => {
      DateTimePickerAndroid.dismiss(mode).catch(reportError);
    };
  }, [mode]);

  return null;
}

function IosDateTimeControl({
  mode,
  label,
  value,
  minimumDate,
  onConfirm,
  onDismiss,
  SheetComponent,
}) {
  const palette = usePalette();
  const [selectedDate, setSelectedDate] = useState(() =>
    parsePickerValue(mode, value),
  );

  return (
    <SheetComponent
      title={label}
      onConfirm={() => onConfirm(formatPickerValue(mode, selectedDate))}
      onDismiss={onDismiss}
    >
      <DateTimePicker
        mode={mode}
        display={mode === "date" ? "inline" : "spinner"}
        value={selectedDate}
        minimumDate={parseMinimumDate(minimumDate)}
        locale="en-GB"
        accentColor={palette.accent}
        themeVariant={palette.colorScheme}
        onValueChange={(_event, date) => setSelectedDate(date)}
        style={styles.picker}
      />
    </SheetComponent>
  );
}

/**
 * The platform's picker, open while mounted. `value` is "YYYY-MM-DD" for `mode` "date" and "HH:mm" for "time".
 * The iOS picker has no dialog of its own, so it is drawn inside `SheetComponent`.
 */
export function NativeDateTimeControl(props) {
  return Platform.OS === "android" ? (
    <AndroidDateTimeControl {...props} />
  ) : (
    <IosDateTimeControl {...props} />
  );
}

const styles = StyleSheet.create({
  picker: { alignSelf: "center" },
});
