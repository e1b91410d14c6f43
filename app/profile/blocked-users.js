import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";
import BlockedUserRow from "../../components/chat/BlockedUserRow";
import EmptyListNotice from "../../components/EmptyListNotice";
import ScreenContainer from "../../components/ScreenContainer";
import ScreenHeader from "../../components/ScreenHeader";
import { SPACING } from "../../lib/designTokens";
import { useBlocks } from "../../lib/hooks/useBlocks";

export default function BlockedUsersScreen() {
  const { blocks } = useBlocks();

  return (
    <ScreenContainer header={<ScreenHeader title="Blocked people" />}>
      <FlashList
        data={blocks}
        keyExtractor={(block) => block.blockedId}
        renderItem={({ item }) => (
          <BlockedUserRow
            userId={item.blockedId}
            displayName={item.blockedName}
          />
        )}
        contentContainerStyle={styles.content}
        ListEmptyComponent={
          <EmptyListNotice
            icon="ban-outline"
            title="You haven't blocked anyone"
            message="Press and hold a message to block the person who sent it. They aren't told."
          />
        }
      />
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { padding: SPACING.lg },
});
