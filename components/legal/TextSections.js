import { StyleSheet, View } from "react-native";
import { SPACING } from "../../lib/designTokens";
import AppText from "../AppText";

/** Renders `sections`, which is `[{ heading, paragraphs }]`. */
export default function TextSections({ sections }) {
  return (
    <View style={styles.sections}>
      {sections.map(({ heading, paragraphs }) => (
        <View key={heading} style={styles.section}>
          <AppText role="heading" variant="rowTitle">
            {heading}
          </AppText>
          {paragraphs.map((paragraph) => (
            <AppText key={paragraph} color="secondaryText">
              {paragraph}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: SPACING.gutter },
  section: { gap: 6 },
});
