import BlockedTermForm from "../../components/moderation/BlockedTermForm";
import BlockedTermRow from "../../components/moderation/BlockedTermRow";
import ModerationList from "../../components/moderation/ModerationList";
import ScreenContainer from "../../components/ScreenContainer";
import ScreenHeader from "../../components/ScreenHeader";
import { useBlockedTerms } from "../../lib/hooks/useModerationData";

const EMPTY_NOTICE = {
  icon: "ban-outline",
  title: "No blocked terms yet",
  message:
    "Add a word or phrase above. Messages and captions that contain it will be refused.",
};

export default function BlockedTermsScreen() {
  const blockedTerms = useBlockedTerms();

  return (
    <ScreenContainer
      header={
        <ScreenHeader
          title="Blocked terms"
          subtitle="Only editors can see this list"
        >
          <BlockedTermForm />
        </ScreenHeader>
      }
    >
      <ModerationList
        source={blockedTerms}
        emptyNotice={EMPTY_NOTICE}
        keyExtractor={(term) => term}
        renderItem={({ item }) => <BlockedTermRow term={item} />}
      />
    </ScreenContainer>
  );
}
