import { useState } from "react";
import { useServices } from "../lib/contexts/ServicesContext";
import { useIsNarrowWindow } from "../lib/hooks/useIsNarrowWindow";
import PickerSheet from "./overlays/PickerSheet";
import PickerField from "./PickerField";

/** A PickerField that opens the injected DateTimeControl at `pickerValue`. */
export default function DateTimeField({
  mode,
  label,
  icon,
  pickerValue,
  minimumDate,
  onValueChange,
  ...fieldProps
}) {
  const { DateTimeControl } = useServices();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isNarrowWindow = useIsNarrowWindow();

  function handleConfirm(selectedValue) {
    setIsPickerOpen(false);
    onValueChange(selectedValue);
  }

  return (
    <>
      <PickerField
        label={label}
        icon={isNarrowWindow ? undefined : icon}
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
