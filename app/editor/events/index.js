import { useRouter } from "expo-router";
import { useState } from "react";
import CancellationSheet from "../../../components/editor/CancellationSheet";
import EditorEventRow from "../../../components/editor/EditorEventRow";
import EditorListScreen from "../../../components/editor/EditorListScreen";
import FilterChipRow from "../../../components/FilterChipRow";
import SearchField from "../../../components/SearchField";
import { useOptionSheet } from "../../../lib/contexts/OverlayContext";
import { selectEditorEvents } from "../../../lib/editor/eventLists";
import { searchEvents } from "../../../lib/guide/guideSearch";
import { useCurrentTime } from "../../../lib/hooks/useCurrentTime";
import { useEventActionSheet } from "../../../lib/hooks/useEventActionSheet";
import { useGuideCollection } from "../../../lib/hooks/useGuideCollection";

const FILTER_OPTIONS = [
  { value: "upcoming", label: "Upcoming" },
  { value: "series", label: "Weekly" },
  { value: "past", label: "Past" },
];

const EMPTY_MESSAGES_BY_FILTER = {
  upcoming: "Tap + to add an event, or a weekly series for the whole season.",
  series:
    "The next date of each weekly series is listed here. Tap + to add one.",
  past: "Events that ended in the last 60 days are listed here.",
};

const CREATION_OPTIONS = [
  {
    value: "/editor/events/new",
    label: "One event",
    detail: "On a single date",
    icon: "calendar",
  },
  {
    value: "/editor/events/series",
    label: "Weekly series",
    detail: "The same days every week",
    icon: "repeat",
  },
];

export default function EditorEventListScreen() {
  const router = useRouter();
  const selectOption = useOptionSheet();
  const nowMs = useCurrentTime();
  const { documents: events } = useGuideCollection("events");
  const { documentsById: venuesById } = useGuideCollection("venues");
  const [filter, setFilter] = useState("upcoming");
  const [query, setQuery] = useState("");
  const [cancellation, setCancellation] = useState(null);
  const openEventActions = useEventActionSheet({ onCancel: setCancellation });
  const filteredEvents = selectEditorEvents(events, filter, nowMs);

  async function openCreationForm() {
    const path = await selectOption({
      title: "What are you adding?",
      options: CREATION_OPTIONS,
    });
    if (path) {
      router.navigate(path);
    }
  }

  return (
    <>
      <EditorListScreen
        collectionName="events"
        title="Events"
        noun="event"
        documents={searchEvents(filteredEvents, venuesById, query)}
        filterKey={`${filter}:${query}`}
        renderItem={({ item }) => (
          <EditorEventRow event={item} onActionsPress={openEventActions} />
        )}
        emptyNotice={{
          icon: "calendar",
          title: "No events",
          message: query
            ? "Try a different search."
            : EMPTY_MESSAGES_BY_FILTER[filter],
        }}
        onCreate={openCreationForm}
      >
        <SearchField
          label="Search events"
          placeholder="Search events"
          value={query}
          onValueChange={setQuery}
        />
        <FilterChipRow
          options={FILTER_OPTIONS}
          value={filter}
          onValueChange={setFilter}
        />
      </EditorListScreen>
      {cancellation && (
        <CancellationSheet
          {...cancellation}
          onDismiss={() => setCancellation(null)}
        />
      )}
    </>
  );
}
