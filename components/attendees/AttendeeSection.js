import { StyleSheet, View } from "react-native";
import { useSession } from "../../lib/contexts/SessionContext";
import { SPACING } from "../../lib/designTokens";
import { useEventAttendance } from "../../lib/hooks/useAttendance";
import { useSignInGate } from "../../lib/hooks/useSignInGate";
import AppText from "../AppText";
import NoticeBanner from "../NoticeBanner";
import AttendeeList from "./AttendeeList";
import AttendeeVisibilityControl from "./AttendeeVisibilityControl";

export default function AttendeeSection({ event }) {
  const { isSignedIn, userId } = useSession();
  const { isAttending, isListed, attendeeCount, setAttendance } =
    useEventAttendance(event);
  const openSignIn = useSignInGate("viewAttendees");

  return (
    <View style={styles.section}>
      <AppText role="heading" variant="heading">
        Who&apos;s going ({attendeeCount})
      </AppText>
      {isAttending && (
        <AttendeeVisibilityControl
          isListed={isListed}
          onListedChange={(shouldList) =>
            setAttendance({ isAttending: true, isListed: shouldList })
          }
        />
      )}
      {isSignedIn ? (
        <AttendeeList
          key={`${event.id}_${userId}`}
          eventId={event.id}
          viewerId={userId}
        />
      ) : (
        <NoticeBanner
          tone="accent"
          icon="people"
          message="Sign in to see who's going and say hello."
          actionLabel="Sign in to meet them"
          onActionPress={openSignIn}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
