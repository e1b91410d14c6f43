import { Children } from "react";
import { StyleSheet, View } from "react-native";

/** Lays out two fields side by side, with equal widths. */
export default function FieldPair({ children }) {
  return (
    <View style={styles.pair}>
      {Children.map(children, (field) => (
        <View style={styles.column}>{field}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: "row", gap: 10 },
  column: { flex: 1 },
});
