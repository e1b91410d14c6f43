import LegalDocument from "../components/legal/LegalDocument";
import { COMMUNITY_RULES_SECTIONS } from "../functions/domain/communityRules";

export default function CommunityRulesScreen() {
  return (
    <LegalDocument
      title="Community rules"
      subtitle="For chat, photos and profiles"
      sections={COMMUNITY_RULES_SECTIONS}
    />
  );
}
