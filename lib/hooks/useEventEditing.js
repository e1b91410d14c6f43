import { setEventStatus, updateEventSeries } from "../api/content";
import { useServices } from "../contexts/ServicesContext";
import { formatCount } from "../countLabels";
import { useContentActions } from "./useContentActions";
import { useSeriesScope } from "./useSeriesScope";
import { useServerAction } from "./useServerAction";

/** The editor's actions on a stored event. Each can include the later events of a series, and resolves with its success. */
export function useEventEditing() {
  const { firebase } = useServices();
  const { runAction } = useServerAction();
  const { saveDocument, confirmAndDelete } = useContentActions("events");
  const selectSeriesScope = useSeriesScope();

  async function updateEvent(event, fields) {
    const scope = await selectSeriesScope(event, "Save your changes to");
    if (!scope) {
      return false;
    }
    if (!scope.includesFollowing) {
      return saveDocument(event.id, fields);
    }
    return runAction(
      () => updateEventSeries(firebase, { eventId: event.id, fields }),
      {
        successTitle: `${formatCount(scope.eventCount, "event")} saved`,
        failureTitle: "Not saved",
      },
    );
  }

  function cancelEvent(
    event,
    { includesFollowing, eventCount },
    cancellationReason,
  ) {
    return runAction(
      () =>
        setEventStatus(firebase, {
          eventId: event.id,
          status: "cancelled",
          cancellationReason,
          includesFollowing,
        }),
      {
        successTitle: `${formatCount(eventCount, "event")} cancelled`,
        failureTitle: "Not cancelled",
      },
    );
  }

  async function reinstateEvent(event) {
    const scope = await selectSeriesScope(event, "Which events are back on?", {
      status: "cancelled",
    });
    if (!scope) {
      return false;
    }
    const { includesFollowing, eventCount } = scope;
    return runAction(
      () =>
        setEventStatus(firebase, {
          eventId: event.id,
          status: "scheduled",
          includesFollowing,
        }),
      {
        successTitle: `${formatCount(eventCount, "event")} back on`,
        failureTitle: "Still cancelled",
      },
    );
  }

  async function deleteEvent(event) {
    const scope = await selectSeriesScope(
      event,
      "Which events do you want to delete?",
    );
    if (!scope) {
      return false;
    }
    return confirmAndDelete(event.id, {
      name: scope.includesFollowing
        ? formatCount(scope.eventCount, "event")
        : event.title,
      message:
        "Anyone who is going is told that it's cancelled. This can't be undone.",
      includesFollowing: scope.includesFollowing,
    });
  }

  return { updateEvent, cancelEvent, reinstateEvent, deleteEvent };
}
