import { ScrollView, StyleSheet } from "react-native";
import { RESORT } from "../../functions/domain/resort";
import { useSignInGate } from "../../lib/hooks/useSignInGate";
import EmptyListNotice from "../EmptyListNotice";

export default function ChatSignInPrompt() {
  const openSignIn = useSignInGate("openChat");

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <EmptyListNotice
        size="large"
        icon="chatbubbles"
        title="Sign in to chat"
        message={`Talk to everyone in ${RESORT.name}, and message people who are going to the same events.`}
        actions={[{ label: "Sign in", onPress: openSignIn }]}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1 },
});
