import { router } from "expo-router";
import { ScrollView, StyleSheet } from "react-native";
import AccountCard from "../../components/guide/AccountCard";
import SupportContactRow from "../../components/legal/SupportContactRow";
import MenuGroup from "../../components/MenuGroup";
import MenuRow from "../../components/MenuRow";
import ScreenContainer from "../../components/ScreenContainer";
import TabHeader from "../../components/TabHeader";
import { getAppSetting } from "../../lib/appSettings";
import { useSession } from "../../lib/contexts/SessionContext";
import { CATEGORY_HUES, SPACING } from "../../lib/designTokens";
import { SECTION_LINKS } from "../../lib/guide/sectionLinks";
import { useExternalLink } from "../../lib/hooks/useExternalLink";

const EDITOR_ROWS = [SECTION_LINKS.editor];
const MEDIA_ROWS = [
  SECTION_LINKS.music,
  SECTION_LINKS.videos,
  SECTION_LINKS.gallery,
];
const RESORT_ROWS = [
  SECTION_LINKS.map,
  SECTION_LINKS.weather,
  SECTION_LINKS.usefulNumbers,
  SECTION_LINKS.accommodation,
];
const LEGAL_ROWS = [SECTION_LINKS.communityRules, SECTION_LINKS.privacy];

function RouteRows({ rows }) {
  return rows.map(({ path, ...rowProps }) => (
    <MenuRow key={path} {...rowProps} onPress={() => router.navigate(path)} />
  ));
}

export default function MoreTabScreen() {
  const { isEditor } = useSession();
  const openExternalLink = useExternalLink();

  return (
    <ScreenContainer
      isTabScreen
      header={
        <TabHeader title="More" subtitle="Everything else for your stay" />
      }
    >
      <ScrollView contentContainerStyle={styles.content}>
        <AccountCard style={styles.accountCard} />
        {isEditor && (
          <MenuGroup title="Staff">
            <RouteRows rows={EDITOR_ROWS} />
          </MenuGroup>
        )}
        <MenuGroup title="Watch and listen">
          <RouteRows rows={MEDIA_ROWS} />
        </MenuGroup>
        <MenuGroup title="Around the resort">
          <RouteRows rows={RESORT_ROWS} />
        </MenuGroup>
        <MenuGroup title="Glendi">
          <MenuRow
            role="link"
            title="Facebook page"
            subtitle="Talk to us and other holidaymakers"
            icon="logo-facebook"
            iconColor={CATEGORY_HUES.beach}
            onPress={() => openExternalLink(getAppSetting("facebookPageUrl"))}
          />
          <SupportContactRow />
          <RouteRows rows={LEGAL_ROWS} />
        </MenuGroup>
      </ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xxl },
  accountCard: { marginHorizontal: SPACING.lg, marginTop: SPACING.lg },
});
