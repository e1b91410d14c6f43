import { StyleSheet } from "react-native";
import { useSession } from "../../lib/contexts/SessionContext";
import { useIsAttendanceLoaded } from "../../lib/hooks/useAttendance";
import { useIsOffline } from "../../lib/hooks/useIsOffline";
import { useSignInGate } from "../../lib/hooks/useSignInGate";
import EmptyListNotice from "../EmptyListNotice";
import SkeletonList from "../SkeletonList";

export default function NoAttendedEventsNotice({ onBrowse }) {
  const { isSignedIn } = useSession();
  const openSignIn = useSignInGate("viewAttendedEvents");
  const isAttendanceLoaded = useIsAttendanceLoaded();
  const isOffline = useIsOffline();

  if (!isAttendanceLoaded && isOffline) {
    return (
      <EmptyListNotice
        icon="cloud-offline-outline"
        title="Connect to load your plan"
      />
    );
  }
  if (!isAttendanceLoaded) {
    return <SkeletonList rowCount={2} style={styles.skeleton} />;
  }
  return (
    <EmptyListNotice
      icon="checkmark-circle-outline"
      title={isSignedIn ? "Nothing in your plan yet" : "Sign in to make a plan"}
      message="Tap “I'm going” on an event and it's kept here, even with no signal."
      actions={[
        isSignedIn
          ? { label: "Browse events", onPress: onBrowse }
          : { label: "Sign in", onPress: openSignIn },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { paddingHorizontal: 0 },
});
