import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "../../lib/designTokens";

/** A row of cards, each `cardWidth` wide, that runs to the screen's edge and snaps to a card. */
export default function CardCarousel({ cardWidth, children }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      decelerationRate="fast"
      snapToInterval={cardWidth + SPACING.md}
      contentContainerStyle={styles.content}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg },
});
