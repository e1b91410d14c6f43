import { useRef } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import AnnouncementList from "../../components/announcements/AnnouncementList";
import ResortTimeNote from "../../components/events/ResortTimeNote";
import LatestPhotosSection from "../../components/gallery/LatestPhotosSection";
import StayDatesButton from "../../components/guide/StayDatesButton";
import StayOverNotice from "../../components/guide/StayOverNotice";
import CancelledAttendanceNotice from "../../components/home/CancelledAttendanceNotice";
import FeaturedVenuesSection from "../../components/home/FeaturedVenuesSection";
import LaterEventsSection from "../../components/home/LaterEventsSection";
import NextAttendedEventSection from "../../components/home/NextAttendedEventSection";
import NextEventHero from "../../components/home/NextEventHero";
import ShortcutGrid from "../../components/home/ShortcutGrid";
import OfflineNotice from "../../components/OfflineNotice";
import ScreenContainer from "../../components/ScreenContainer";
import TabHeader from "../../components/TabHeader";
import TemperaturePill from "../../components/weather/TemperaturePill";
import WeatherSummary from "../../components/weather/WeatherSummary";
import { isStayOver } from "../../functions/domain/stay";
import { SPACING } from "../../lib/designTokens";
import { selectStayEvents } from "../../lib/guide/eventSelection";
import { isEventAttendable } from "../../lib/guide/eventStatus";
import { useCurrentTime } from "../../lib/hooks/useCurrentTime";
import { useGuideCollection } from "../../lib/hooks/useGuideCollection";
import { useStay } from "../../lib/hooks/useStay";
import { useTabPressScroll } from "../../lib/hooks/useTabPressScroll";

const NEXT_EVENT_COUNT = 3;

export default function HomeTabScreen() {
  const nowMs = useCurrentTime();
  const { stay } = useStay();
  const eventCollection = useGuideCollection("events");
  const scrollViewRef = useRef(null);
  useTabPressScroll(({ animated }) =>
    scrollViewRef.current?.scrollTo({ y: 0, animated }),
  );

  const hasStayEnded = stay !== null && isStayOver(stay, nowMs);
  const activeStay = hasStayEnded ? null : stay;
  const [nextEvent, ...laterEvents] = selectStayEvents(
    eventCollection.documents,
    activeStay,
    nowMs,
  )
    .filter((event) => isEventAttendable(event, nowMs))
    .slice(0, NEXT_EVENT_COUNT);

  return (
    <ScreenContainer
      isTabScreen
      header={
        <TabHeader
          title="Glendi"
          subtitleControl={<StayDatesButton />}
          actions={<TemperaturePill />}
        />
      }
    >
      <ScrollView ref={scrollViewRef} contentContainerStyle={styles.content}>
        <View style={styles.topSection}>
          <OfflineNotice
            isOffline={eventCollection.isOffline}
            syncedAt={eventCollection.syncedAt}
          />
          <AnnouncementList />
          {hasStayEnded && <StayOverNotice />}
          <NextEventHero event={nextEvent} syncState={eventCollection} />
          {nextEvent && <ResortTimeNote epochMs={nextEvent.startsAt} />}
        </View>
        <WeatherSummary />
        <NextAttendedEventSection />
        <CancelledAttendanceNotice style={styles.cancellation} />
        <LaterEventsSection
          events={laterEvents}
          isWithinStay={activeStay !== null}
        />
        <FeaturedVenuesSection />
        <LatestPhotosSection />
        <ShortcutGrid />
      </ScrollView>
    </ScreenContainer>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.xxl },
  cancellation: { marginHorizontal: SPACING.lg, marginTop: SPACING.md },
  topSection: {
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
  },
});
