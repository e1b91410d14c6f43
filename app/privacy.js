import LegalDocument from "../components/legal/LegalDocument";
import { PRIVACY_NOTICE_SECTIONS } from "../functions/domain/privacyNotice";

export default function PrivacyNoticeScreen() {
  return (
    <LegalDocument
      title="Privacy notice"
      subtitle="What we store and who sees it"
      sections={PRIVACY_NOTICE_SECTIONS}
    />
  );
}
