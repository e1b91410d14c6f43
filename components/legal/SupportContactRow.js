import { getAppSetting } from "../../lib/appSettings";
import { useExternalLink } from "../../lib/hooks/useExternalLink";
import MenuRow from "../MenuRow";

export default function SupportContactRow() {
  const openExternalLink = useExternalLink();
  const supportEmail = getAppSetting("supportEmail");

  return (
    <MenuRow
      icon="mail"
      role="link"
      title="Contact support"
      subtitle={supportEmail}
      onPress={() =>
        openExternalLink(
          `mailto:${supportEmail}`,
          `Write to us at ${supportEmail}.`,
        )
      }
    />
  );
}
