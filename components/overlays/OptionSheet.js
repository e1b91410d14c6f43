import { StyleSheet, View } from "react-native";
import { SPACING } from "../../lib/designTokens";
import MenuRow from "../MenuRow";
import SheetPanel from "./SheetPanel";

export default function OptionSheet({ options, onResolve, ...panelProps }) {
  return (
    <SheetPanel {...panelProps} onDismiss={() => onResolve(null)}>
      <View>
        {options.map((option, index) => (
          <MenuRow
            key={index}
            icon={option.icon}
            title={option.label}
            subtitle={option.detail}
            isDestructive={option.isDestructive}
            onPress={() => onResolve(option.value)}
            style={styles.option}
          />
        ))}
      </View>
    </SheetPanel>
  );
}

const styles = StyleSheet.create({
  option: { paddingVertical: SPACING.sm, borderBottomWidth: 0 },
});
