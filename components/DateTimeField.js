import { useState } from "react";
import { useServices } from "../lib/contexts/ServicesContext";
import PickerSheet from "./overlays/PickerSheet";
import PickerField from "./PickerField";

/** A PickerField that opens the injected DateTimeControl at `pickerValue`. */
export default function DateTimeField({
  mode,
  label,
  pickerValue,
  minimumDate,
  onValueChange,
  ...fieldProps
}) {
  const { DateTimeControl } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function handleConfirm(selectedValue) {
    setIsPickerOpen(false);
    onValueChange(selectedValue);
  }

  return (
    <>
      <PickerField
        label={label}
        onPress={() => setIsPickerOpen(true)}
        {...fieldProps}
      />
      {isPickerOpen && (
        <DateTimeControl
          mode={mode}
          label={label}
          value={pickerValue}
          minimumDate={minimumDate}
          onConfirm={handleConfirm}
          onDismiss={() => setIsPickerOpen(false)}
          SheetComponent={PickerSheet}
        />
      )}
    </>
  );
}
