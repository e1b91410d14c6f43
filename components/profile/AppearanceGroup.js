import { StyleSheet } from "react-native";
import { useLocalSetting } from "../../lib/contexts/LocalSettingsContext";
import { SPACING } from "../../lib/designTokens";
import ChoiceField from "../ChoiceField";
import MenuGroup from "../MenuGroup";

const APPEARANCE_OPTIONS = [
  { value: "light", label: "Light", icon: "sunny" },
  { value: "dark", label: "Dark", icon: "moon" },
  { value: "system", label: "System", icon: "phone-portrait" },
];

export default function AppearanceGroup() {
  const [appearance, saveAppearance] = useLocalSetting("appearance");

  return (
    <MenuGroup title="Appearance">
      <ChoiceField
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onValueChange={saveAppearance}
        style={styles.field}
      />
    </MenuGroup>
  );
}

const styles = StyleSheet.create({
  field: { marginTop: SPACING.sm },
});
