import { router } from "expo-router";
import { memo } from "react";
import { buildDirectConversationId } from "../../functions/domain/conversationId";
import CompactRow from "../CompactRow";
import UserAvatar from "../UserAvatar";

function AttendeeRow({ attendee, viewerId }) {
  const { userId, displayName, avatarUrl } = attendee;

  function openConversation() {
    router.navigate({
      pathname: `/conversations/${buildDirectConversationId(viewerId, userId)}`,
      params: { displayName, avatarUrl: avatarUrl ?? undefined },
    });
  }

  return (
    <CompactRow
      title={displayName}
      accessibilityLabel={`Message ${displayName}`}
      leading={<UserAvatar displayName={displayName} avatarUrl={avatarUrl} />}
      onPress={openConversation}
    />
  );
}

export default memo(AttendeeRow);
