import { BLOCK_ACTION } from "../../lib/chat/messageActions";
import { useOptionSheet } from "../../lib/contexts/OverlayContext";
import { useBlockFlow } from "../../lib/hooks/useBlockFlow";
import { useReportFlow } from "../../lib/hooks/useReportFlow";
import RoundIconButton from "../RoundIconButton";
import ScreenHeader from "../ScreenHeader";
import UserAvatar from "../UserAvatar";
import StaffBadge from "./StaffBadge";

const REPORT_USER_ACTION = {
  value: "report",
  label: "Report this person",
  detail: "Their name, photo or behaviour",
  icon: "flag-outline",
};

/** Without `memberProfile`, it shows `fallbackTitle` and offers no actions. */
export default function DirectConversationHeader({
  memberId,
  memberProfile,
  fallbackTitle,
  isBlocked,
}) {
  const selectOption = useOptionSheet();
  const { reportUser } = useReportFlow();
  const { confirmBlock } = useBlockFlow();

  if (!memberProfile) {
    return (
      <ScreenHeader title={fallbackTitle} leading={<UserAvatar size={40} />} />
    );
  }
  const { displayName, avatarUrl, role } = memberProfile;

  async function offerActions() {
    const member = { userId: memberId, displayName };
    const actionName = await selectOption({
      title: displayName,
      options: isBlocked
        ? [REPORT_USER_ACTION]
        : [REPORT_USER_ACTION, BLOCK_ACTION],
    });
    if (actionName === "report") {
      await reportUser(member);
    } else if (actionName === "block") {
      await confirmBlock(member, { onReport: () => reportUser(member) });
    }
  }

  return (
    <ScreenHeader
      title={displayName}
      leading={
        <UserAvatar displayName={displayName} avatarUrl={avatarUrl} size={40} />
      }
      actions={
        <>
          <StaffBadge userRole={role} />
          <RoundIconButton
            icon="ellipsis-horizontal"
            label="Report or block"
            onPress={offerActions}
          />
        </>
      }
    />
  );
}
