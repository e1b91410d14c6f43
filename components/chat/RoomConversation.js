import { ROOM_CONVERSATION_ID } from "../../functions/domain/conversationId";
import { ROOM_DESCRIPTION, ROOM_NAME } from "../../lib/chat/displayNames";
import IconTile from "../IconTile";
import ScreenHeader from "../ScreenHeader";
import ConversationView from "./ConversationView";

export default function RoomConversation() {
  return (
    <ConversationView
      conversationId={ROOM_CONVERSATION_ID}
      header={
        <ScreenHeader
          title={ROOM_NAME}
          subtitle={ROOM_DESCRIPTION}
          leading={<IconTile isRound icon="people" size={40} />}
        />
      }
      emptyNotice={{
        title: "No messages yet",
        message: "Say hello. Everyone who is signed in can read this room.",
      }}
    />
  );
}
