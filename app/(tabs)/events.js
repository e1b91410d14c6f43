import { router, useLocalSearchParams } from "expo-router";
import { useDeferredValue, useState } from "react";
import EmptyListNotice from "../../components/EmptyListNotice";
import EventList from "../../components/events/EventList";
import NoAttendedEventsNotice from "../../components/events/NoAttendedEventsNotice";
import NoStayEventsNotice from "../../components/events/NoStayEventsNotice";
import ShareAttendedEventsButton from "../../components/events/ShareAttendedEventsButton";
import FilterChipRow from "../../components/FilterChipRow";
import StayDatesButton from "../../components/guide/StayDatesButton";
import StayOverNotice from "../../components/guide/StayOverNotice";
import ScreenContainer from "../../components/ScreenContainer";
import SearchField from "../../components/SearchField";
import TabHeader from "../../components/TabHeader";
import {
  DEFAULT_PERIOD_DAY_COUNT,
  isStayOver,
} from "../../functions/domain/stay";
import {
  findOverlappingEvents,
  selectStayEvents,
  selectUpcomingEvents,
} from "../../lib/guide/eventSelection";
import { searchEvents } from "../../lib/guide/guideSearch";
import { useAttendedEvents } from "../../lib/hooks/useAttendedEvents";
import { useCurrentTime } from "../../lib/hooks/useCurrentTime";
import { useGuideCollection } from "../../lib/hooks/useGuideCollection";
import { useStay } from "../../lib/hooks/useStay";

const SCOPES = ["stay", "upcoming", "attended"];
const WIDEN_SEARCH_ACTION = {
  label: "Search all upcoming events",
  onPress: () => selectScope("upcoming"),
};
const ALL_ENDED_NOTICE = (
  <EmptyListNotice
    icon="calendar-outline"
    title="Nothing more coming up"
    actions={[
      {
        label: "See all upcoming events",
        onPress: () => selectScope("upcoming"),
      },
    ]}
  />
);

// The scope is a route parameter, so that Home can link to each one.
function selectScope(scope) {
  router.setParams({ scope });
}

function buildScopeOptions(stay) {
  return [
    {
      value: "stay",
      label: stay ? "My stay" : `Next ${DEFAULT_PERIOD_DAY_COUNT} days`,
    },
    { value: "upcoming", label: "All upcoming" },
    { value: "attended", label: "My plan" },
  ];
}

// As a hook, the selection is memoized apart from the search, so a keystroke does not sort again.
function useScopeEvents(scope, { events, attendedEvents, stay }) {
  const nowMs = useCurrentTime();

  if (scope === "attended") {
    return attendedEvents;
  }
  return scope === "upcoming"
    ? selectUpcomingEvents(events, nowMs)
    : selectStayEvents(events, stay, nowMs);
}

function EmptyScopeNotice({ scope }) {
  if (scope === "attended") {
    return <NoAttendedEventsNotice onBrowse={() => selectScope("stay")} />;
  }
  if (scope === "upcoming") {
    return (
      <EmptyListNotice
        icon="calendar-outline"
        title="No upcoming events yet."
        message="Check back soon: new nights are added all season."
      />
    );
  }
  return <NoStayEventsNotice onShowUpcoming={() => selectScope("upcoming")} />;
}

export default function EventsTabScreen() {
  const { scope: scopeParameter } = useLocalSearchParams();
  const nowMs = useCurrentTime();
  const { stay } = useStay();
  const eventCollection = useGuideCollection("events");
  const { documentsById: venuesById } = useGuideCollection("venues");
  const attendedEvents = useAttendedEvents();
  const [query, setQuery] = useState("");
  const deferredQuery = useDeferredValue(query);

  const scope = SCOPES.includes(scopeParameter) ? scopeParameter : "stay";
  const scopeEvents = useScopeEvents(scope, {
    events: eventCollection.documents,
    attendedEvents,
    stay,
  });
  const hasStayEnded =
    scope === "stay" && stay !== null && isStayOver(stay, nowMs);

  const header = (
    <TabHeader
      title="Events"
      subtitleControl={<StayDatesButton />}
      actions={
        scope === "attended" && (
          <ShareAttendedEventsButton
            attendedEvents={attendedEvents}
            venuesById={venuesById}
          />
        )
      }
    >
      <SearchField
        label="Search events"
        value={query}
        onValueChange={setQuery}
      />
      <FilterChipRow
        options={buildScopeOptions(stay)}
        value={scope}
        onValueChange={selectScope}
      />
    </TabHeader>
  );

  return (
    <ScreenContainer isTabScreen header={header}>
      <EventList
        events={searchEvents(scopeEvents, venuesById, deferredQuery)}
        overlappingEventsById={findOverlappingEvents(attendedEvents, nowMs)}
        syncState={eventCollection}
        filterValue={scope}
        query={deferredQuery}
        searchActions={scope === "upcoming" ? [] : [WIDEN_SEARCH_ACTION]}
        header={hasStayEnded && <StayOverNotice />}
        allEndedNotice={hasStayEnded ? null : ALL_ENDED_NOTICE}
        emptyNotice={!hasStayEnded && <EmptyScopeNotice scope={scope} />}
      />
    </ScreenContainer>
  );
}
