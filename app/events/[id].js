import { useLocalSearchParams } from "expo-router";
import AppText from "../../components/AppText";
import AttendeeSection from "../../components/attendees/AttendeeSection";
import AttendanceBar from "../../components/events/AttendanceBar";
import CancellationBanner from "../../components/events/CancellationBanner";
import EventBookingCard from "../../components/events/EventBookingCard";
import EventPhasePill from "../../components/events/EventPhasePill";
import EventTimesCard from "../../components/events/EventTimesCard";
import EventVenueSection from "../../components/events/EventVenueSection";
import DescriptionSection from "../../components/guide/DescriptionSection";
import DetailLayout from "../../components/guide/DetailLayout";
import MissingDocumentScreen from "../../components/guide/MissingDocumentScreen";
import MetadataLine from "../../components/MetadataLine";
import OfflineNotice from "../../components/OfflineNotice";
import { getEventImageUrl } from "../../lib/guide/eventImage";
import { formatEventDay } from "../../lib/guide/eventLabels";
import {
  getEventPhase,
  isEventAttendable,
  isEventCancelled,
} from "../../lib/guide/eventStatus";
import { useCurrentTime } from "../../lib/hooks/useCurrentTime";
import {
  useGuideCollection,
  useGuideDocument,
} from "../../lib/hooks/useGuideCollection";

export default function EventDetailScreen() {
  const { id } = useLocalSearchParams();
  const nowMs = useCurrentTime();
  const eventCollection = useGuideCollection("events");
  const event = eventCollection.documentsById.get(id);
  const venue = useGuideDocument("venues", event?.venueId);

  if (!event) {
    return (
      <MissingDocumentScreen
        title="Event"
        noun="event"
        listLabel="See what's on"
        listPath="/events"
        syncState={eventCollection}
      />
    );
  }

  const isAttendable = isEventAttendable(event, nowMs);
  return (
    <DetailLayout
      title={event.title}
      imageUrl={getEventImageUrl(event, venue)}
      pills={
        <>
          <EventPhasePill phase={getEventPhase(event, nowMs)} />
          <AppText variant="overline" color="onPhotoDetail">
            {formatEventDay(event, nowMs)}
          </AppText>
        </>
      }
      caption={
        venue && (
          <MetadataLine
            icon="location"
            text={venue.name}
            color="onPhotoDetail"
            variant="detailMedium"
          />
        )
      }
      footer={<AttendanceBar event={event} isAttendable={isAttendable} />}
    >
      <EventTimesCard event={event} />
      {isEventCancelled(event) && <CancellationBanner event={event} />}
      <OfflineNotice
        isOffline={eventCollection.isOffline}
        syncedAt={eventCollection.syncedAt}
      />
      <DescriptionSection description={event.description} />
      <EventBookingCard event={event} isAttendable={isAttendable} />
      {venue && <EventVenueSection venue={venue} />}
      <AttendeeSection event={event} />
    </DetailLayout>
  );
}
