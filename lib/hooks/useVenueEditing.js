import { isFarFromResort } from "../../functions/domain/geography";
import { RESORT } from "../../functions/domain/resort";
import { useConfirmDialog } from "../contexts/OverlayContext";
import { formatCount } from "../countLabels";
import { selectUpcomingVenueEvents } from "../guide/eventSelection";
import { useContentActions } from "./useContentActions";
import { useGuideCollection } from "./useGuideCollection";

const MAX_TITLE_COUNT = 5;

function formatEventTitles(events) {
  const titles = [...new Set(events.map(({ title }) => title))];
  const listedTitles = titles.slice(0, MAX_TITLE_COUNT).join(", ");
  return titles.length > MAX_TITLE_COUNT
    ? `${listedTitles} and ${titles.length - MAX_TITLE_COUNT} more`
    : listedTitles;
}

/** The editor's actions on a venue. Each resolves with its success. */
export function useVenueEditing() {
  const requestConfirmation = useConfirmDialog();
  const { saveDocument, confirmAndDelete } = useContentActions("venues");
  const { documents: events } = useGuideCollection("events");

  function confirmDistantPoint() {
    return requestConfirmation({
      icon: "warning",
      title: `Save a place far from ${RESORT.name}?`,
      message: "Its pin won't be anywhere near the resort on the map.",
      confirmLabel: "Save anyway",
      cancelLabel: "Check it",
    });
  }

  async function saveVenue(id, fields) {
    if (isFarFromResort(fields) && !(await confirmDistantPoint())) {
      return false;
    }
    return saveDocument(id, fields);
  }

  // deleteContent refuses such a venue too. Checking here spares a confirmation that could only fail.
  async function deleteVenue({ id, name }) {
    const upcomingEvents = selectUpcomingVenueEvents(events, id, Date.now());
    if (upcomingEvents.length === 0) {
      return confirmAndDelete(id, { name });
    }
    await requestConfirmation({
      icon: "calendar",
      title: `${name} has ${formatCount(upcomingEvents.length, "event")} coming up`,
      message: `Move or delete these first: ${formatEventTitles(upcomingEvents)}.`,
      confirmLabel: "OK",
      cancelLabel: null,
    });
    return false;
  }

  return { saveVenue, deleteVenue };
}
