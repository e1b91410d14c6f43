import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "../lib/designTokens";
import FilterChip from "./FilterChip";

/** One chip per `{ value, label, color }` of `options`. It scrolls through the 16 dp padding of its parent. */
export default function FilterChipRow({ options, value, onValueChange }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.content}
    >
      {options.map((option) => (
        <FilterChip
          key={String(option.value)}
          label={option.label}
          color={option.color}
          isSelected={option.value === value}
          onPress={() => onValueChange(option.value)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -SPACING.lg },
  content: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
});
