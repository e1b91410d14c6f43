import { ScrollView } from "react-native";
import { getReasonMessage } from "../../lib/errorMessages";
import { useBlockFlow } from "../../lib/hooks/useBlockFlow";
import EmptyListNotice from "../EmptyListNotice";
import ScreenContainer from "../ScreenContainer";
import ComposerNotice from "./ComposerNotice";

/** Replaces the conversation with a user whom the signed-in user has blocked. */
export default function BlockedConversation({ header, block }) {
  const { confirmUnblock } = useBlockFlow();
  const blockedUser = {
    userId: block.blockedId,
    displayName: block.blockedName,
  };

  return (
    <ScreenContainer
      header={header}
      footer={
        <ComposerNotice message={getReasonMessage("contact-not-allowed")} />
      }
    >
      <ScrollView>
        <EmptyListNotice
          icon="ban-outline"
          title={`You blocked ${block.blockedName}`}
          message="This conversation is hidden until you unblock them."
          actions={[
            {
              label: "Unblock",
              variant: "outline",
              onPress: () => confirmUnblock(blockedUser),
            },
          ]}
        />
      </ScrollView>
    </ScreenContainer>
  );
}
