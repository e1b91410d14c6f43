import { router, useLocalSearchParams } from "expo-router";
import * as v from "valibot";
import ChatSignInPrompt from "../../components/chat/ChatSignInPrompt";
import DirectConversation from "../../components/chat/DirectConversation";
import RoomConversation from "../../components/chat/RoomConversation";
import EmptyListNotice from "../../components/EmptyListNotice";
import ScreenContainer from "../../components/ScreenContainer";
import ScreenHeader from "../../components/ScreenHeader";
import { isDirectConversationMember } from "../../functions/domain/chat";
import { ROOM_CONVERSATION_ID } from "../../functions/domain/conversationId";
import { displayNameSchema } from "../../functions/domain/profile";
import { useServices } from "../../lib/contexts/ServicesContext";
import { useSession } from "../../lib/contexts/SessionContext";

/** An attendee row passes these `params`, but so can any link, so `avatarUrl` must be on the media host. */
function parseInitialProfile(params, mediaBaseUrl) {
  const avatarUrlSchema = v.pipe(v.string(), v.startsWith(`${mediaBaseUrl}/`));
  const result = v.safeParse(
    v.object({
      displayName: displayNameSchema,
      avatarUrl: v.fallback(avatarUrlSchema, null),
    }),
    params,
  );
  return result.success ? result.output : undefined;
}

export default function ConversationScreen() {
  const { id: conversationId, ...profileParams } = useLocalSearchParams();
  const { isSignedIn, userId } = useSession();
  const { mediaBaseUrl } = useServices();

  if (isSignedIn && conversationId === ROOM_CONVERSATION_ID) {
    return <RoomConversation key={userId} />;
  }
  if (isDirectConversationMember(conversationId, userId)) {
    return (
      <DirectConversation
        key={`${conversationId}_${userId}`}
        conversationId={conversationId}
        initialProfile={parseInitialProfile(profileParams, mediaBaseUrl)}
      />
    );
  }
  return (
    <ScreenContainer header={<ScreenHeader title="Chat" />}>
      {isSignedIn ? (
        <EmptyListNotice
          icon="lock-closed-outline"
          title="Conversation not available"
          message="It may belong to another account."
          actions={[
            { label: "Go to Chat", onPress: () => router.dismissTo("/chat") },
          ]}
        />
      ) : (
        <ChatSignInPrompt />
      )}
    </ScreenContainer>
  );
}
