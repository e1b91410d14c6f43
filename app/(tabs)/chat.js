import ChatSignInPrompt from "../../components/chat/ChatSignInPrompt";
import InboxList from "../../components/chat/InboxList";
import ScreenContainer from "../../components/ScreenContainer";
import TabHeader from "../../components/TabHeader";
import { useSession } from "../../lib/contexts/SessionContext";

export default function ChatTabScreen() {
  const { isSignedIn, userId } = useSession();

  return (
    <ScreenContainer
      isTabScreen
      header={
        <TabHeader title="Chat" subtitle="Meet people on the same holiday" />
      }
    >
      {isSignedIn ? (
        <InboxList key={userId} userId={userId} />
      ) : (
        <ChatSignInPrompt />
      )}
    </ScreenContainer>
  );
}
