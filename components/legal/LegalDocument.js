import { ScrollView, StyleSheet } from "react-native";
import { SPACING } from "../../lib/designTokens";
import ScreenContainer from "../ScreenContainer";
import ScreenHeader from "../ScreenHeader";
import SurfaceCard from "../SurfaceCard";
import SupportContactRow from "./SupportContactRow";
import TextSections from "./TextSections";

export default function LegalDocument({ title, subtitle, sections }) {
  return (
    <ScreenContainer
      header={<ScreenHeader title={title} subtitle={subtitle} />}
    >
      <ScrollView contentContainerStyle={styles.content}>
        <SurfaceCard>
          <TextSections sections={sections} />
        </SurfaceCard>
        <SupportContactRow />
      </ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { gap: SPACING.sm, padding: SPACING.gutter },
});
