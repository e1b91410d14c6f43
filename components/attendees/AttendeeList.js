import { StyleSheet, View } from "react-native";
import { SPACING } from "../../lib/designTokens";
import { getErrorMessage } from "../../lib/errorMessages";
import { useAttendees } from "../../lib/hooks/useAttendees";
import AppText from "../AppText";
import NoticeBanner from "../NoticeBanner";
import PillButton from "../PillButton";
import SkeletonList from "../SkeletonList";
import AttendeeRow from "./AttendeeRow";

export default function AttendeeList({ eventId, viewerId }) {
  const { attendees, status, error, hasMore, loadNextPage } =
    useAttendees(eventId);

  if (status === "loading" && !hasMore) {
    return (
      <SkeletonList
        label="Loading who's going"
        rowCount={1}
        style={styles.skeleton}
      />
    );
  }
  return (
    <View style={styles.list}>
      {attendees.length > 0 && (
        <AppText color="secondaryText">
          Only people who allow contact are listed. Tap someone to send them a
          message.
        </AppText>
      )}
      {attendees.map((attendee) => (
        <AttendeeRow
          key={attendee.userId}
          attendee={attendee}
          viewerId={viewerId}
        />
      ))}
      {status === "loaded" && attendees.length === 0 && !hasMore && (
        <AppText color="secondaryText">
          Nobody to message yet. People appear here when they&apos;re going and
          allow contact.
        </AppText>
      )}
      {status === "offline" && (
        <NoticeBanner
          icon="cloud-offline"
          message="You'll see who's going when you're back online."
        />
      )}
      {status === "failed" && (
        <NoticeBanner
          tone="error"
          message={getErrorMessage(error)}
          actionLabel="Try again"
          onActionPress={loadNextPage}
        />
      )}
      {hasMore && (status === "loaded" || status === "loading") && (
        <PillButton
          label="Show more people"
          variant="outline"
          isBusy={status === "loading"}
          onPress={loadNextPage}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm },
  skeleton: { padding: 0 },
});
