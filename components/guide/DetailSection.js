import { StyleSheet, View } from "react-native";
import GroupLabel from "../GroupLabel";

export default function DetailSection({ title, children }) {
  return (
    <View style={styles.section}>
      <GroupLabel>{title}</GroupLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 10 },
});
