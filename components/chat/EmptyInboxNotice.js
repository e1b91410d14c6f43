import { router } from "expo-router";
import { StyleSheet } from "react-native";
import EmptyListNotice from "../EmptyListNotice";
import SkeletonList from "../SkeletonList";

export default function EmptyInboxNotice({ isLoading, hasSynced }) {
  if (isLoading) {
    return (
      <SkeletonList
        label="Loading messages"
        rowCount={3}
        style={styles.skeleton}
      />
    );
  }
  if (!hasSynced) {
    return (
      <EmptyListNotice
        icon="cloud-offline-outline"
        message="Your messages will appear when you're back online."
      />
    );
  }
  return (
    <EmptyListNotice
      icon="chatbubble-ellipses-outline"
      title="No direct messages yet"
      message="Open an event and tap someone who's going to say hello."
      actions={[
        { label: "Browse events", onPress: () => router.navigate("/events") },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { padding: 0 },
});
