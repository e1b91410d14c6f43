import { isAwaitingReply } from "../../functions/domain/chat";
import { getOtherMemberId } from "../../functions/domain/conversationId";
import { DELETED_USER_NAME } from "../../lib/chat/displayNames";
import { useSession } from "../../lib/contexts/SessionContext";
import { useBlocks } from "../../lib/hooks/useBlocks";
import { useDirectConversation } from "../../lib/hooks/useDirectConversation";
import BlockedConversation from "./BlockedConversation";
import ConversationView from "./ConversationView";
import DirectConversationHeader from "./DirectConversationHeader";
import ReplyDisabledNotice from "./ReplyDisabledNotice";

/** Returns the reason for which the server would refuse a message, if `conversation` shows one. */
function predictRefusalReason(conversation, { senderId, recipientId }) {
  if (conversation && !conversation.memberProfiles[recipientId]) {
    return "contact-not-allowed";
  }
  return isAwaitingReply(conversation, { senderId, recipientId })
    ? "awaiting-reply"
    : null;
}

/** `initialProfile` describes the other member until the first message creates the conversation. */
export default function DirectConversation({ conversationId, initialProfile }) {
  const { userId, profile, isSuspended } = useSession();
  const { blocks } = useBlocks();
  const conversation = useDirectConversation(conversationId);
  const recipientId = getOtherMemberId(conversationId, userId);
  const recipientProfile = conversation
    ? conversation.memberProfiles[recipientId]
    : initialProfile;
  const fallbackTitle = conversation ? DELETED_USER_NAME : "Conversation";
  const block = blocks.find(({ blockedId }) => blockedId === recipientId);

  const header = (
    <DirectConversationHeader
      memberId={recipientId}
      memberProfile={recipientProfile}
      fallbackTitle={block?.blockedName ?? fallbackTitle}
      isBlocked={block !== undefined}
    />
  );

  if (block) {
    return <BlockedConversation header={header} block={block} />;
  }
  return (
    <ConversationView
      conversationId={conversationId}
      recipientProfile={recipientProfile ?? { displayName: fallbackTitle }}
      header={header}
      banner={
        recipientProfile &&
        !profile.allowContact &&
        !isSuspended && (
          <ReplyDisabledNotice recipientName={recipientProfile.displayName} />
        )
      }
      emptyNotice={{
        title: "Say hello",
        message: "Keep it friendly, and meet somewhere public.",
      }}
      refusalReason={predictRefusalReason(conversation, {
        senderId: userId,
        recipientId,
      })}
      unreadCount={conversation?.unreadCountByUserId[userId]}
    />
  );
}
