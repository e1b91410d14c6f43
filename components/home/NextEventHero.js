import { router } from "expo-router";
import { StyleSheet, View } from "react-native";
import { RADII } from "../../lib/designTokens";
import EventPhotoCard from "../events/EventPhotoCard";
import NoStayEventsNotice from "../events/NoStayEventsNotice";
import GuideUnavailableNotice from "../guide/GuideUnavailableNotice";
import SkeletonBlock from "../SkeletonBlock";

/** Shows `event`, or the reason that there is none according to `syncState` (from useGuideCollection). */
export default function NextEventHero({ event, syncState }) {
  if (event) {
    return <EventPhotoCard isHero event={event} />;
  }
  if (syncState.isLoading) {
    return (
      <View accessible role="progressbar" aria-label="Loading events">
        <SkeletonBlock style={styles.skeleton} />
      </View>
    );
  }
  if (!syncState.syncedAt) {
    return <GuideUnavailableNotice />;
  }
  return (
    <NoStayEventsNotice
      onShowUpcoming={() => router.navigate("/events?scope=upcoming")}
    />
  );
}

const styles = StyleSheet.create({
  skeleton: { height: 320, borderRadius: RADII.panel },
});
