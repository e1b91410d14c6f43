import { useState } from "react";
import { RADII, SPACING, TEXT_VARIANTS } from "../../lib/designTokens";
import { usePalette } from "../../lib/hooks/usePalette";

/** The `DateTimeControl` service in a browser: an HTML date or time input inside the app's picker sheet. */
export default function FakeDateTimeControl({
  mode,
  label,
  value,
  minimumDate,
  onConfirm,
  onDismiss,
  SheetComponent,
}) {
  const palette = usePalette();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <SheetComponent
      title={label}
      onConfirm={() => onConfirm(selectedValue || value)}
      onDismiss={onDismiss}
    >
      <input
        aria-label={`Selected ${mode}`}
        type={mode}
        min={minimumDate}
        value={selectedValue}
        onChange={(event) => setSelectedValue(event.target.value)}
        style={createInputStyle(palette)}
      />
    </SheetComponent>
  );
}

function createInputStyle(palette) {
  return {
    ...TEXT_VARIANTS.input,
    padding: SPACING.lg,
    border: `1px solid ${palette.inputBorder}`,
    borderRadius: RADII.control,
    backgroundColor: palette.control,
    color: palette.text,
    colorScheme: palette.colorScheme,
  };
}
