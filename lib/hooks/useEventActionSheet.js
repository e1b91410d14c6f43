import { useRouter } from "expo-router";
import { useOptionSheet } from "../contexts/OverlayContext";
import { isEventCancelled } from "../guide/eventStatus";
import { formatResortDateTime } from "../timeLabels";
import { useEventEditing } from "./useEventEditing";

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

/** Returns `openEventActions(event)`. A cancellation needs a reason form, so it is passed to `onCancel(event)`. */
export function useEventActionSheet({ onCancel }) {
  const router = useRouter();
  const selectOption = useOptionSheet();
  const { changeEventStatus, deleteEvent } = useEventEditing();

  return async function openEventActions(event) {
    const action = await selectOption({
      title: event.title,
      message: formatResortDateTime(event.startsAt),
      options: listEventActions(event),
    });
    if (action === "view") {
      router.push(`/events/${event.id}`);
    } else if (action === "duplicate") {
      router.push(`/editor/events/new?copiedId=${event.id}`);
    } else if (action === "cancel") {
      onCancel(event);
    } else if (action === "reinstate") {
      await changeEventStatus(event, { status: "scheduled" });
    } else if (action === "delete") {
      await deleteEvent(event);
    }
  };
}
