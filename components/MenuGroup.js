import { StyleSheet, View } from "react-native";
import { SPACING } from "../lib/designTokens";
import GroupLabel from "./GroupLabel";

export default function MenuGroup({ title, children }) {
  return (
    <View style={styles.group}>
      {Boolean(title) && <GroupLabel style={styles.label}>{title}</GroupLabel>}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { paddingHorizontal: SPACING.gutter, paddingTop: SPACING.xl },
  label: { marginBottom: SPACING.xs },
});
