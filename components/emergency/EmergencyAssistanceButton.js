import { router } from "expo-router";
import PillButton from "../PillButton";

export default function EmergencyAssistanceButton() {
  return (
    <PillButton
      size="small"
      variant="danger"
      icon="help-buoy"
      label="Help"
      accessibilityHint="Emergency numbers and where you are"
      onPress={() => router.navigate("/emergency-assistance")}
    />
  );
}
