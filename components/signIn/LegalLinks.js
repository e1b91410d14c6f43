import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { COMMUNITY_RULES_SECTIONS } from "../../functions/domain/communityRules";
import { PRIVACY_NOTICE_SECTIONS } from "../../functions/domain/privacyNotice";
import BottomSheet from "../BottomSheet";
import SupportContactRow from "../legal/SupportContactRow";
import TextSections from "../legal/TextSections";
import PillButton from "../PillButton";

function LegalLink({ title, sections }) {
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  return (
    <>
      <PillButton
        label={title}
        variant="text"
        size="small"
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <BottomSheet
          title={title}
          dismissLabel="Done"
          onDismiss={() => setIsSheetOpen(false)}
        >
          <TextSections sections={sections} />
          <SupportContactRow />
        </BottomSheet>
      )}
    </>
  );
}

/** The texts open in a sheet, because the native stack cannot push a screen above the sign-in modal. */
export default function LegalLinks() {
  return (
    <View style={styles.links}>
      <LegalLink title="Community rules" sections={COMMUNITY_RULES_SECTIONS} />
      <LegalLink title="Privacy notice" sections={PRIVACY_NOTICE_SECTIONS} />
    </View>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
});
