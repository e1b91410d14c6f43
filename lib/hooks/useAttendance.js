import { useMemo } from "react";
import { useAccountState } from "../contexts/SessionContext";
import {
  countOtherAttendees,
  findPendingAttendance,
} from "../offline/pendingMutations";
import { useOutbox } from "./useOutbox";
import { useStoreState } from "./useStoreState";

/** Returns the user's attendance of `event` and its count, both with a pending change applied. */
export function useEventAttendance(event) {
  const eventId = event.id;
  const outbox = useOutbox("mutations");
  const serverAttendance = useStoreState(
    useAccountState()?.serverAttendanceStore,
    ({ data }) => data?.find((attendance) => attendance.eventId === eventId),
  );
  const pendingItem = useStoreState(outbox?.store, (items) =>
    findPendingAttendance(items, eventId),
  );

  const hasServerAttendance = serverAttendance !== undefined;
  const isAttending = pendingItem?.payload.isAttending ?? hasServerAttendance;
  const otherAttendeeCount = countOtherAttendees(event, {
    hasServerAttendance,
    pendingItem,
  });

  function setAttendance(attendance) {
    return outbox.enqueue({
      type: "setAttendance",
      targetKey: `attendance/${eventId}`,
      payload: { eventId, isListed: true, ...attendance },
      baseline: { otherAttendeeCount, eventUpdatedAt: event.updatedAt },
    });
  }

  return {
    isAttending,
    isListed: (pendingItem?.payload ?? serverAttendance)?.isListed ?? true,
    attendeeCount: otherAttendeeCount + Number(isAttending),
    setAttendance,
  };
}

/** Returns the Set of the ids of the events that the user attends. */
export function useAttendedEventIds() {
  const eventIds = useStoreState(useAccountState()?.attendedEventIdsStore);
  return useMemo(() => new Set(eventIds), [eventIds]);
}

/** False until a signed-in user's attendance has come from the cache or the server. */
export function useIsAttendanceLoaded() {
  return (
    useStoreState(
      useAccountState()?.serverAttendanceStore,
      ({ data }) => data !== undefined,
    ) ?? true
  );
}
