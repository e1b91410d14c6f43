import { StyleSheet } from "react-native";
import PillButton from "../PillButton";
import StickyBar from "../StickyBar";

export default function SaveBar({
  saveLabel = "Save",
  isSaving,
  isDisabled,
  onSave,
  onCancel,
}) {
  return (
    <StickyBar>
      <PillButton
        label="Cancel"
        variant="outline"
        onPress={onCancel}
        style={styles.cancelButton}
      />
      <PillButton
        label={saveLabel}
        isBusy={isSaving}
        isDisabled={isDisabled}
        onPress={onSave}
        style={styles.saveButton}
      />
    </StickyBar>
  );
}

const styles = StyleSheet.create({
  cancelButton: { flexGrow: 1 },
  saveButton: { flexGrow: 4, flexShrink: 1 },
});
