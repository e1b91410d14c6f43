import ModerationList from "../../components/moderation/ModerationList";
import ReportGroupCard from "../../components/moderation/ReportGroupCard";
import ScreenContainer from "../../components/ScreenContainer";
import ScreenHeader from "../../components/ScreenHeader";
import { useReportGroups } from "../../lib/hooks/useModerationData";
import { useUserProfiles } from "../../lib/hooks/useUserProfiles";

const EMPTY_NOTICE = {
  icon: "shield-checkmark-outline",
  title: "No open reports",
  message: "Reported messages, photos and people appear here as they come in.",
};

export default function ReportQueueScreen() {
  const reportGroups = useReportGroups();
  const groups = reportGroups.data ?? [];
  const { profilesByUserId, refreshProfiles } = useUserProfiles(
    groups.map((group) => group.senderId),
  );
  const subtitle = groups.length > 0 ? `${groups.length} to review` : undefined;

  return (
    <ScreenContainer
      header={<ScreenHeader title="Reports" subtitle={subtitle} />}
    >
      <ModerationList
        source={reportGroups}
        emptyNotice={EMPTY_NOTICE}
        keyExtractor={(group) => group.targetKey}
        renderItem={({ item: group }) => (
          <ReportGroupCard
            group={group}
            profile={profilesByUserId.get(group.senderId)}
            onProfileChange={refreshProfiles}
          />
        )}
      />
    </ScreenContainer>
  );
}
