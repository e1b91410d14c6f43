import { useRouter } from "expo-router";
import { useOptionSheet } from "../contexts/OverlayContext";
import { isEventCancelled } from "../guide/eventStatus";
import { formatResortDateTime } from "../timeLabels";
import { useEventEditing } from "./useEventEditing";
import { useSeriesScope } from "./useSeriesScope";

function listEventActions(event) {
  return [
    { value: "view", label: "View in the guide", icon: "eye" },
    {
      value: "duplicate",
      label: "Duplicate",
      detail: "Copy it to another date",
      icon: "copy",
    },
    isEventCancelled(event)
      ? {
          value: "reinstate",
          label: "Undo cancellation",
          detail: "Tells everyone who is going that it's back on",
          icon: "arrow-undo",
        }
      : {
          value: "cancel",
          label: "Cancel event",
          detail: "It stays listed, marked as cancelled",
          icon: "close-circle",
        },
    { value: "delete", label: "Delete", icon: "trash", isDestructive: true },
  ];
}

/** Returns `openEventActions(event)`. A cancellation needs a reason form, so it is passed to `onCancel({ event, scope })`. */
export function useEventActionSheet({ onCancel }) {
  const router = useRouter();
  const selectOption = useOptionSheet();
  const selectSeriesScope = useSeriesScope();
  const { reinstateEvent, deleteEvent } = useEventEditing();

  async function startCancellation(event) {
    const scope = await selectSeriesScope(
      event,
      "Which events are cancelled?",
      { status: "scheduled" },
    );
    if (scope) {
      onCancel({ event, scope });
    }
  }

  return async function openEventActions(event) {
    const action = await selectOption({
      title: event.title,
      message: formatResortDateTime(event.startsAt),
      options: listEventActions(event),
      dismissLabel: "Close",
    });
    if (action === "view") {
      router.navigate(`/events/${event.id}`);
    } else if (action === "duplicate") {
      router.navigate(`/editor/events/new?copiedId=${event.id}`);
    } else if (action === "cancel") {
      await startCancellation(event);
    } else if (action === "reinstate") {
      await reinstateEvent(event);
    } else if (action === "delete") {
      await deleteEvent(event);
    }
  };
}
