import ModerationList from "../../components/moderation/ModerationList";
import SuspensionRow from "../../components/moderation/SuspensionRow";
import ScreenContainer from "../../components/ScreenContainer";
import ScreenHeader from "../../components/ScreenHeader";
import { useSuspensions } from "../../lib/hooks/useModerationData";

const EMPTY_NOTICE = {
  icon: "happy-outline",
  title: "Nobody is suspended",
  message:
    "You can suspend someone from a report, a room message or the photo queue.",
};

export default function SuspensionListScreen() {
  const suspensions = useSuspensions();
  const subtitle =
    suspensions.data?.length > 0
      ? `${suspensions.data.length} active`
      : undefined;

  return (
    <ScreenContainer
      header={<ScreenHeader title="Suspensions" subtitle={subtitle} />}
    >
      <ModerationList
        source={suspensions}
        emptyNotice={EMPTY_NOTICE}
        keyExtractor={(suspension) => suspension.id}
        renderItem={({ item }) => <SuspensionRow suspension={item} />}
      />
    </ScreenContainer>
  );
}
