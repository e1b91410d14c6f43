import { useEffect, useState } from "react";
import { listAttendees } from "../api/attendees";
import { useServices } from "../contexts/ServicesContext";
import { useBlocks } from "./useBlocks";
import { useIsOffline } from "./useIsOffline";

const INITIAL_STATE = {
  attendees: [],
  nextCursor: null,
  status: "loading",
  error: null,
};

/** Requests the page after `state.nextCursor`, and resolves to the next state. */
async function fetchNextState(firebase, eventId, state) {
  try {
    const { attendees, nextCursor } = await listAttendees(firebase, {
      eventId,
      cursor: state.nextCursor,
    });
    return {
      attendees: [...state.attendees, ...attendees],
      nextCursor,
      status: "loaded",
      error: null,
    };
  } catch (error) {
    return { ...state, status: "failed", error };
  }
}

/**
 * Returns the attendees of `eventId` whom the signed-in user can contact. `status` is "loading",
 * "loaded", "offline" or "failed". A page requested offline loads on reconnect. The caller must be
 * keyed by `eventId`.
 */
export function useAttendees(eventId) {
  const { firebase } = useServices();
  const { blockedUserIds } = useBlocks();
  const isOffline = useIsOffline();
  const [state, setState] = useState(INITIAL_STATE);

  function loadNextPage() {
    setState({ ...state, status: "loading" });
  }

  // A request can fail before the lost connection is detected. It then waits for the reconnect too.
  if (isOffline && state.status === "failed") {
    loadNextPage();
  }

  useEffect(() => {
    let isCurrentRequest = true;
    if (state.status === "loading" && !isOffline) {
      fetchNextState(firebase, eventId, state).then((nextState) => {
        if (isCurrentRequest) {
          setState(nextState);
        }
      });
    }
    return () => {
      isCurrentRequest = false;
    };
  }, [firebase, eventId, state, isOffline]);

  return {
    attendees: state.attendees.filter(
      (attendee) => !blockedUserIds.has(attendee.userId),
    ),
    status: isOffline && state.status === "loading" ? "offline" : state.status,
    error: state.error,
    hasMore: state.nextCursor !== null,
    loadNextPage,
  };
}
