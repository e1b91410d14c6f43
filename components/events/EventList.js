import { useState } from "react";
import { StyleSheet } from "react-native";
import { SPACING } from "../../lib/designTokens";
import { buildEventListItems } from "../../lib/guide/eventGrouping";
import { formatEventTimeRange } from "../../lib/guide/eventLabels";
import { getEventPhase, hasEventEnded } from "../../lib/guide/eventStatus";
import { useCurrentTime } from "../../lib/hooks/useCurrentTime";
import GuideList from "../guide/GuideList";
import EndedEventsToggle from "./EndedEventsToggle";
import EventRow from "./EventRow";
import NightHeading from "./NightHeading";
import ResortTimeNote from "./ResortTimeNote";

/** Lists `events`, which are in start order, by night, then `allEndedNotice` if every one has ended. Other props go to GuideList. */
export default function EventList({
  events,
  overlappingEventsById,
  header,
  allEndedNotice,
  ...listProps
}) {
  const nowMs = useCurrentTime();
  const [showsEndedEvents, setShowsEndedEvents] = useState(false);
  const haveAllEnded =
    events.length > 0 && events.every((event) => hasEventEnded(event, nowMs));

  function renderItem({ item }) {
    if (item.type === "night") {
      return <NightHeading nightDate={item.nightDate} />;
    }
    if (item.type === "endedToggle") {
      return (
        <EndedEventsToggle
          eventCount={item.eventCount}
          isExpanded={showsEndedEvents}
          onPress={() => setShowsEndedEvents(!showsEndedEvents)}
        />
      );
    }
    return (
      <EventRow
        event={item.event}
        phase={getEventPhase(item.event, nowMs)}
        timeText={formatEventTimeRange(item.event)}
        overlappingTitle={overlappingEventsById.get(item.event.id)?.title}
        style={styles.row}
      />
    );
  }

  return (
    <GuideList
      testID="event-list"
      data={buildEventListItems(events, { nowMs, showsEndedEvents })}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      header={
        <>
          {header}
          {events.length > 0 && <ResortTimeNote epochMs={nowMs} />}
        </>
      }
      ListFooterComponent={haveAllEnded ? allEndedNotice : null}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  row: { marginBottom: SPACING.sm },
});
